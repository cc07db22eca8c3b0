import { readFileSync } from "node:fs";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { createNodeDatabaseFile } from "@/scripts/node-database-file";
import { applyMigrations } from "@/src/database/apply-migrations";
import type { SqlConnection } from "@/src/database/database-file";
import bundledMigrations from "@/src/database/migrations.generated.json";
import { createDatabasePath } from "@/test/support/create-test-services";

const CREATE_TABLE = ["CREATE TABLE notes (text)", "INSERT INTO notes VALUES ('first')"];
const ADD_COLUMN = ["ALTER TABLE notes ADD COLUMN label"];

let filePath: string;
let connection: SqlConnection;

beforeEach(async () => {
	filePath = createDatabasePath();
	connection = await createNodeDatabaseFile(filePath).open();
	await applyMigrations(connection, [CREATE_TABLE]);
});

afterEach(() => connection.close());

test("an upgrade runs only the new migrations and keeps the rows", async () => {
	await applyMigrations(connection, [CREATE_TABLE, ADD_COLUMN]);
	expect(await connection.execute("SELECT text, label FROM notes")).toEqual([["first", null]]);
});

test("a failed migration leaves the file unchanged", async () => {
	const initialBytes = readFileSync(filePath, "latin1");
	const migrations = [CREATE_TABLE, ADD_COLUMN, ["DELETE FROM notes", "DROP TABLE missing"]];
	await expect(applyMigrations(connection, migrations)).rejects.toMatchObject({
		message: "no such table: missing",
	});
	expect(readFileSync(filePath, "latin1")).toBe(initialBytes);
});

test("a database from a newer version is refused and left unchanged", async () => {
	await applyMigrations(connection, [CREATE_TABLE, ADD_COLUMN]);
	const initialBytes = readFileSync(filePath, "latin1");
	await expect(applyMigrations(connection, [CREATE_TABLE])).rejects.toThrow("user_version 2");
	expect(readFileSync(filePath, "latin1")).toBe(initialBytes);
});

test("migrations.generated.json matches the SQL files", () => {
	const migrations = readMigrationFiles({ migrationsFolder: "src/database/migrations" });
	expect(bundledMigrations).toEqual(migrations.map((migration) => migration.sql));
});
