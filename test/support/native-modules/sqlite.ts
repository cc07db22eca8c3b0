import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createNodeSqlCipherFile } from "@/scripts/node-database-file";
import type { SqlConnection, SqlParameter } from "@/src/database/database-file";

class NativeDatabase {
	connection: Promise<SqlConnection>;

	constructor(databasePath: string) {
		this.connection = createNodeSqlCipherFile(databasePath).open();
	}

	async initAsync() {
		await this.connection;
	}

	async prepareAsync(statement: NativeStatement, source: string) {
		statement.source = source;
	}

	async closeAsync() {
		await (await this.connection).close();
	}
}

/** As on a device, runAsync returns the first row or [], and getAllAsync returns the other rows. */
class NativeStatement {
	source = "";
	rows: unknown[][] = [];

	async runAsync(database: NativeDatabase, parameters: Record<number, SqlParameter>) {
		this.rows = await (await database.connection).execute(this.source, Object.values(parameters));
		return { firstRowValues: this.rows[0] ?? [] };
	}

	async getAllAsync() {
		return this.rows.slice(1);
	}

	async getColumnNamesAsync() {
		return [];
	}

	async finalizeAsync() {}
}

/** expo-sqlite's native module, over a real encrypted SQLite file. */
export const sqliteModule = {
	NativeDatabase,
	NativeStatement,
	defaultDatabaseDirectory: mkdtempSync(join(tmpdir(), "leeway-test-")),
	async ensureDatabasePathExistsAsync() {},
	deleteDatabaseAsync: async (databasePath: string) => rmSync(databasePath),
};

afterAll(() => rmSync(sqliteModule.defaultDatabaseDirectory, { recursive: true }));
