import pLimit, { type LimitFunction } from "p-limit";
import { createStore, type StoreApi } from "zustand/vanilla";
import { type AppLock, createAppLock } from "@/src/app-lock/create-app-lock";
import { selectDraft } from "@/src/database/draft-queries";
import { type Database, type DatabaseTask, openDatabase } from "@/src/database/open-database";
import { type DraftContent, getDraftContent } from "@/src/domain/draft";
import type { Services } from "@/src/services/services";

export type ReminderStatus = "scheduled" | "permission_missing" | "failed";

/** Receives the completed fraction of a long action, in [0, 1]. */
export type ProgressListener = (fraction: number) => void;

/** The first parameter of every action: the services, the open database and in-memory state. */
export type ActionContext = Services & {
	database: Database;
	appLock: AppLock;
	/** The composer's fields. It is synchronous, as a controlled text input requires. */
	draftStore: StoreApi<DraftContent>;
	/** The outcome of the last reconcileReminders. */
	reminderStatusStore: StoreApi<ReminderStatus>;
	/** Incremented by deleteAllData, so that work which began earlier can discard its result. */
	deletionCount: number;
	/** The newest unwritten edit of each text field. */
	latestEdits: Map<string, DatabaseTask<void>>;
	/** Each queue runs one task at a time, so that an older result never overwrites a newer one. */
	queues: Record<"edits" | "entitlement" | "reminders", LimitFunction>;
};

export async function openActionContext(services: Services): Promise<ActionContext> {
	const database = await openDatabase(services.databaseFile);
	const draft = await database.read(selectDraft).catch(async (error: unknown) => {
		await database.close();
		throw error;
	});
	return {
		...services,
		database,
		appLock: createAppLock(services),
		draftStore: createStore(() => getDraftContent(draft)),
		reminderStatusStore: createStore<ReminderStatus>(() => "scheduled"),
		deletionCount: 0,
		latestEdits: new Map(),
		queues: { edits: pLimit(1), entitlement: pLimit(1), reminders: pLimit(1) },
	};
}

export async function closeActionContext({ appLock, database }: ActionContext): Promise<void> {
	appLock.stopListening();
	await database.close();
}
