import { DEFAULT_SETTINGS, type Settings } from "@/src/domain/settings";
import type { Session } from "./open-database";
import { SINGLETON_ID, settingsTable } from "./schema";

export async function selectSettings(session: Session): Promise<Settings> {
	const [settings] = await session.select().from(settingsTable);
	return settings ?? DEFAULT_SETTINGS;
}

export async function upsertSettings(session: Session, changes: Partial<Settings>): Promise<void> {
	await session
		.insert(settingsTable)
		.values({ ...DEFAULT_SETTINGS, ...changes, id: SINGLETON_ID })
		.onConflictDoUpdate({ target: settingsTable.id, set: changes });
}
