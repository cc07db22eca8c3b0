import { ignoreError } from "@/src/domain/ignore-error";
import type { SqlConnection } from "./database-file";

export async function runTransaction<Result>(
	connection: SqlConnection,
	task: () => Promise<Result>,
): Promise<Result> {
	await connection.execute("BEGIN");
	try {
		const result = await task();
		await connection.execute("COMMIT");
		return result;
	} catch (error) {
		// After errors such as SQLITE_FULL, SQLite has rolled back already and ROLLBACK rejects.
		await connection.execute("ROLLBACK").catch(ignoreError);
		throw error;
	}
}
