import type { SqlConnection } from "./database-file";
import { runTransaction } from "./run-transaction";

/** migrations[n] holds the statements that upgrade user_version n to n + 1. */
export async function applyMigrations(
	connection: SqlConnection,
	migrations: string[][],
): Promise<void> {
	const [versionRow] = await connection.execute("PRAGMA user_version");
	const version = Number(versionRow?.[0]);
	if (version > migrations.length) {
		throw new Error(`user_version ${version} exceeds the supported version ${migrations.length}`);
	}
	if (version === migrations.length) return;

	await runTransaction(connection, async () => {
		for (const statement of migrations.slice(version).flat()) {
			await connection.execute(statement);
		}
		await connection.execute(`PRAGMA user_version = ${migrations.length}`);
	});
}
