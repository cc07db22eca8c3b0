import {
	type ReminderState,
	selectReminderStates,
	updateNotificationId,
} from "@/src/database/seal-queries";
import type { ActionContext, ReminderStatus } from "./action-context";
import { getSettings, updateSettings } from "./settings";

const REMINDER_BODY = "A sealed message is ready when you are";
/** iOS keeps at most 64 pending notifications. */
const MAX_SCHEDULED_REMINDERS = 60;

function findUnreferencedIds(notificationIds: string[], seals: ReminderState[]): string[] {
	const referencedIds = new Set(seals.map((seal) => seal.notificationId));
	return notificationIds.filter((id) => !referencedIds.has(id));
}

/** Returns the outcome for each seal. One transaction stores the ids, as each commit syncs the disk. */
async function scheduleReminders(
	{ database, reminders }: ActionContext,
	seals: ReminderState[],
): Promise<PromiseSettledResult<ReminderState>[]> {
	if (seals.length === 0) return [];
	const results = await Promise.allSettled(
		seals.map(async (seal) => ({
			...seal,
			notificationId: await reminders.schedule(new Date(seal.recallAt), REMINDER_BODY, seal.id),
		})),
	);
	await database.write(async (session) => {
		for (const result of results) {
			if (result.status === "fulfilled") await updateNotificationId(session, result.value);
		}
	});
	return results;
}

async function synchronizeNotifications(context: ActionContext): Promise<ReminderStatus> {
	const { database, reminders } = context;
	const isPermitted = (await reminders.getPermission()) === "granted";
	const scheduledIds = await reminders.listScheduledIds();
	const deliveredIds = await reminders.listDeliveredIds();
	const seals = await database.read((session) =>
		selectReminderStates(session, context.getCurrentTime()),
	);

	const dueSeals = seals.filter((seal) => seal.state === "due");
	const nearestSeals = seals
		.filter((seal) => seal.state !== "due")
		.slice(0, MAX_SCHEDULED_REMINDERS);
	const obsoleteIds = [
		...findUnreferencedIds(scheduledIds, nearestSeals),
		...findUnreferencedIds(deliveredIds, dueSeals),
	];
	const unscheduledSeals = nearestSeals.filter(
		({ notificationId }) => notificationId === null || !scheduledIds.includes(notificationId),
	);

	const cancelResults = await Promise.allSettled(obsoleteIds.map((id) => reminders.cancel(id)));
	if (!isPermitted) return "permission_missing";
	const scheduleResults = await scheduleReminders(context, unscheduledSeals);
	const hasFailure = [...cancelResults, ...scheduleResults].some(
		(result) => result.status === "rejected",
	);
	return hasFailure ? "failed" : "scheduled";
}

/**
 * Makes the OS's notifications match the active seals. It is idempotent and never rejects: the
 * outcome goes to reminderStatusStore, and the next call repairs a failure.
 */
export function reconcileReminders(context: ActionContext): Promise<void> {
	return context.queues.reminders(async () => {
		const status = await synchronizeNotifications(context).catch((): ReminderStatus => "failed");
		context.reminderStatusStore.setState(status);
	});
}

async function requestReminderPermission(context: ActionContext): Promise<void> {
	await context.appLock.runSystemPrompt(() => context.reminders.requestPermission());
	await updateSettings(context, { notificationsAsked: true });
}

export async function requestReminderPermissionOnce(context: ActionContext): Promise<void> {
	const { notificationsAsked } = await getSettings(context);
	if (!notificationsAsked) await requestReminderPermission(context);
}

/** Shows the OS prompt if it is still available, and system settings otherwise. */
export async function enableReminders(context: ActionContext): Promise<void> {
	const permission = await context.reminders.getPermission();
	if (permission === "requestable") await requestReminderPermission(context);
	if (permission === "blocked") await context.openSystemSettings();
	await reconcileReminders(context);
}
