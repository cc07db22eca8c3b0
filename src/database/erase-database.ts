import { sql } from "drizzle-orm";
import type { Database, Session } from "./open-database";
import { draftTable, settingsTable, usageDayTable, ventTable } from "./schema";
import { selectSettings, upsertSettings } from "./settings-queries";

/** Only the Pro cache remains, so that a subscriber stays Pro while offline. */
export async function deleteAllRows(session: Session): Promise<void> {
	const { proCached, proCheckedAt, proExpiresAt } = await selectSettings(session);
	for (const table of [draftTable, ventTable, usageDayTable, settingsTable]) {
		await session.delete(table);
	}
	await upsertSettings(session, { proCached, proCheckedAt, proExpiresAt });
}

/** Rebuilds the file without its free pages. */
export async function vacuumDatabase(database: Database): Promise<void> {
	// VACUUM cannot run inside a transaction.
	await database.read((session) => session.run(sql`vacuum`));
}
