import { rmSync } from "node:fs";
import Sqlite from "better-sqlite3-multiple-ciphers";
import type { DatabaseFile } from "@/src/database/database-file";

/** An unencrypted SQLite file for Node. */
export function createNodeDatabaseFile(filePath: string): DatabaseFile {
	return {
		async open() {
			const database = new Sqlite(filePath);
			// Restores SQLite's own default, which expo-sqlite keeps and better-sqlite3 overrides.
			database.pragma("foreign_keys = OFF");
			return {
				async execute(statement, parameters = []) {
					const preparedStatement = database.prepare<unknown[], unknown[]>(statement);
					if (preparedStatement.reader) return preparedStatement.raw().all(parameters);
					preparedStatement.run(parameters);
					return [];
				},
				async close() {
					database.close();
				},
			};
		},
		delete: async () => rmSync(filePath),
	};
}

/** A file for createEncryptedDatabaseFile: SQLite3 Multiple Ciphers, in SQLCipher 4's format. */
export function createNodeSqlCipherFile(filePath: string): DatabaseFile {
	const file = createNodeDatabaseFile(filePath);
	return {
		...file,
		async open() {
			const connection = await file.open();
			await connection.execute("PRAGMA cipher = 'sqlcipher'");
			await connection.execute("PRAGMA legacy = 4");
			return {
				...connection,
				execute: (statement, parameters) =>
					connection.execute(
						statement === "PRAGMA cipher_version" ? "SELECT sqlite3mc_version()" : statement,
						parameters,
					),
			};
		},
	};
}
