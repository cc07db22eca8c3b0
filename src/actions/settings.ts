import { selectSettings, upsertSettings } from "@/src/database/settings-queries";
import type { Settings } from "@/src/domain/settings";
import type { ActionContext } from "./action-context";

export function getSettings({ database }: ActionContext): Promise<Settings> {
	return database.read(selectSettings);
}

export function updateSettings(
	{ database }: ActionContext,
	changes: Partial<Settings>,
): Promise<void> {
	return database.write((session) => upsertSettings(session, changes));
}
