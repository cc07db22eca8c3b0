import type { SqlConnection } from "@/src/database/database-file";
import { createSqliteFile } from "@/src/services/sqlite-file";

const file = createSqliteFile("test.db");
let connection: SqlConnection;

beforeEach(async () => {
	connection = await file.open();
	await connection.execute("CREATE TABLE items (id INTEGER PRIMARY KEY, name TEXT)");
});

afterEach(async () => {
	await connection.close();
	await file.delete();
});

test("a query without matches returns no rows", async () => {
	expect(await connection.execute("SELECT * FROM items")).toEqual([]);
});

test("RETURNING yields every row as an array of values", async () => {
	const statement = "INSERT INTO items VALUES (?, ?), (?, ?) RETURNING *";
	expect(await connection.execute(statement, [1, "first", 2, null])).toEqual([
		[1, "first"],
		[2, null],
	]);
});
