import type { DatabaseFile } from "@/src/database/database-file";
import { insertMissingRecords } from "@/src/database/import-queries";
import { openDatabase } from "@/src/database/open-database";
import { createSqliteFile } from "@/src/services/sqlite-file";
import { fakeStore, launchStore } from "./dev-stores";
import { buildSampleData } from "./sample-data/sample-data";

/** Unencrypted: neither Expo Go nor the browser build of SQLite includes SQLCipher. */
const sqliteFile = createSqliteFile("leeway-dev.db");

async function insertPendingSampleData(): Promise<void> {
	const { pendingSampleData } = launchStore.getState();
	if (pendingSampleData === null) return;
	launchStore.setState({ pendingSampleData: null });

	const vents = await buildSampleData(
		pendingSampleData,
		Date.now() + fakeStore.getState().clockOffsetMs,
	);
	const database = await openDatabase(sqliteFile);
	await database.write((session) => insertMissingRecords(session, vents));
	await database.close();
}

export const devDatabaseFile: DatabaseFile = {
	async open() {
		if (launchStore.getState().databaseMode === "open_fails")
			throw new Error('databaseMode is "open_fails"');
		await insertPendingSampleData();
		const connection = await sqliteFile.open();
		return {
			...connection,
			async execute(statement, parameters) {
				if (launchStore.getState().databaseMode === "queries_fail")
					throw new Error('databaseMode is "queries_fail"');
				return connection.execute(statement, parameters);
			},
		};
	},
	async delete() {
		launchStore.setState({ databaseMode: "working" });
		await sqliteFile.delete();
	},
};
