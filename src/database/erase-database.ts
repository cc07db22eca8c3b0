import { sql } from "drizzle-orm";
import type { Database } from "./open-database";
import { draftTable, settingsTable, usageDayTable, ventTable } from "./schema";
import { selectSettings, upsertSettings } from "./settings-queries";

/** Deletes every row. Only the Pro cache remains, so that a subscriber stays Pro while offline. */
export async function eraseDatabase(database: Database): Promise<void> {
	await database.write(async (session) => {
		const { proCached, proCheckedAt, proExpiresAt } = await selectSettings(session);
		for (const table of [draftTable, ventTable, usageDayTable, settingsTable]) {
			await session.delete(table);
		}
		await upsertSettings(session, { proCached, proCheckedAt, proExpiresAt });
	});
	// VACUUM cannot run inside a transaction.
	await database.read((session) => session.run(sql`vacuum`));
}
