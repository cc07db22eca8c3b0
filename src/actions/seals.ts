import { resetDraftOfVent } from "@/src/database/draft-queries";
import type { DatabaseTask } from "@/src/database/open-database";
import {
	deleteSealRow,
	insertSeal,
	type SealWithTier,
	selectActiveSeals,
	selectSeal,
	updateSeal,
} from "@/src/database/seal-queries";
import { markVentSaved, selectReply, selectVent } from "@/src/database/vent-queries";
import { ActionError } from "@/src/domain/action-error";
import { ignoreError } from "@/src/domain/ignore-error";
import {
	findRecallError,
	getPresetRecallTime,
	getSnoozedRecallTime,
	type Recall,
	truncateToMinute,
} from "@/src/domain/recall";
import { isFinalSealState, type SealEvent, transitionSeal } from "@/src/domain/seal";
import { getReplyText, type Vent } from "@/src/domain/vent";
import type { ActionContext } from "./action-context";
import { writeWithDraft } from "./draft";
import { isProUser } from "./plan";
import { reconcileReminders, requestReminderPermissionOnce } from "./reminders";
import { writeLatestEdit } from "./write-latest-edit";

type SealRequest = {
	/** Chosen by the caller, so that a repeated request creates one seal. */
	sealId: string;
	replyId: string;
	recall: Recall;
};

export function listActiveSeals(context: ActionContext): Promise<SealWithTier[]> {
	return context.database.read((session) => selectActiveSeals(session, context.getCurrentTime()));
}

/** An active seal's vent is readable even if history locks it. */
export function getSealedVent(context: ActionContext, sealId: string): Promise<Vent> {
	return context.database.read(async (session) => {
		const seal = await selectSeal(session, sealId);
		if (isFinalSealState(seal.state))
			throw new ActionError("not_found", `Seal ${sealId} is in final state ${seal.state}`);
		return selectVent(session, seal.ventId);
	});
}

async function validateCustomRecallTime(context: ActionContext, recallAt: Date): Promise<Date> {
	if (!(await isProUser(context)))
		throw new ActionError("pro_required", "A custom recallAt requires Pro");
	const recallError = findRecallError(recallAt, context.getCurrentTime());
	if (recallError)
		throw new ActionError(recallError, `recallAt ${recallAt.toISOString()} is out of bounds`);
	return truncateToMinute(recallAt);
}

/** Seals a reply, saves its vent to history and resets the draft. */
export async function createSeal(
	context: ActionContext,
	{ sealId, replyId, recall }: SealRequest,
): Promise<void> {
	const now = context.getCurrentTime();
	const recallAt =
		typeof recall === "number"
			? getPresetRecallTime(recall, now)
			: await validateCustomRecallTime(context, recall);

	await writeWithDraft(context, async (session) => {
		const reply = await selectReply(session, replyId);
		const vent = await selectVent(session, reply.ventId);
		await markVentSaved(session, vent.id, now);
		await resetDraftOfVent(session, vent);
		await insertSeal(session, {
			id: sealId,
			ventId: vent.id,
			replyId,
			heldText: getReplyText(reply),
			label: vent.label,
			recallAt: recallAt.toISOString(),
			notificationId: null,
			state: "sealed",
			createdAt: now.toISOString(),
			updatedAt: now.toISOString(),
		});
	});
	// The seal is stored, so a failed prompt is not an error: reconcileReminders reports the status.
	await requestReminderPermissionOnce(context).catch(ignoreError);
	await reconcileReminders(context);
}

function createTransitionTask(
	context: ActionContext,
	sealId: string,
	event: SealEvent,
): DatabaseTask<void> {
	return async (session) => {
		const seal = await selectSeal(session, sealId);
		await updateSeal(session, transitionSeal(seal, event, context.getCurrentTime()));
	};
}

/** Queued behind pending edits, which a final state would otherwise reject. */
async function applySealEvent(
	context: ActionContext,
	sealId: string,
	event: SealEvent,
): Promise<void> {
	await context.queues.edits(() =>
		context.database.write(createTransitionTask(context, sealId, event)),
	);
	await reconcileReminders(context);
}

export function editHeldText(
	context: ActionContext,
	{ sealId, heldText }: { sealId: string; heldText: string },
): Promise<void> {
	return writeLatestEdit(
		context,
		sealId,
		createTransitionTask(context, sealId, { type: "edit", heldText }),
	);
}

/** Snoozes by 24 hours, or until customRecallAt. */
export async function snoozeSeal(
	context: ActionContext,
	{ sealId, customRecallAt }: { sealId: string; customRecallAt?: Date },
): Promise<void> {
	const seal = await context.database.read((session) => selectSeal(session, sealId));
	const recallAt = customRecallAt
		? await validateCustomRecallTime(context, customRecallAt)
		: getSnoozedRecallTime(new Date(seal.recallAt), context.getCurrentTime());
	await applySealEvent(context, sealId, { type: "snooze", recallAt });
}

export async function markSealSent(context: ActionContext, sealId: string): Promise<void> {
	await applySealEvent(context, sealId, { type: "mark_sent" });
}

export async function releaseSeal(context: ActionContext, sealId: string): Promise<void> {
	await applySealEvent(context, sealId, { type: "release" });
}

/** Keeps the vent and its replies. */
export async function deleteSeal(context: ActionContext, sealId: string): Promise<void> {
	await context.database.write((session) => deleteSealRow(session, sealId));
	await reconcileReminders(context);
}
