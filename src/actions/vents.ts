import { resetDraftOfVent } from "@/src/database/draft-queries";
import {
	deleteVentRow,
	markVentSaved,
	selectReply,
	selectVent,
	updateEditedText,
} from "@/src/database/vent-queries";
import type { ActionContext } from "./action-context";
import { writeWithDraft } from "./draft";
import { reconcileReminders } from "./reminders";
import { writeLatestEdit } from "./write-latest-edit";

/** Adds the vent to history and keeps the draft. */
export function saveVentKeepingDraft(context: ActionContext, ventId: string): Promise<void> {
	return context.database.write((session) =>
		markVentSaved(session, ventId, context.getCurrentTime()),
	);
}

/** Adds the vent to history and resets the draft. */
export function saveVent(context: ActionContext, ventId: string): Promise<void> {
	return writeWithDraft(context, async (session) => {
		await markVentSaved(session, ventId, context.getCurrentTime());
		await resetDraftOfVent(session, await selectVent(session, ventId));
	});
}

/** Also adds the vent to history, so that the next rewrite does not replace the edit. */
export function editReply(
	context: ActionContext,
	{ replyId, text }: { replyId: string; text: string },
): Promise<void> {
	return writeLatestEdit(context, replyId, async (session) => {
		const reply = await selectReply(session, replyId);
		await updateEditedText(session, reply, text === reply.text ? null : text);
		await markVentSaved(session, reply.ventId, context.getCurrentTime());
	});
}

/** Deletes the vent with its replies, seals and reminders, and its copy in the composer. */
export async function deleteVent(context: ActionContext, ventId: string): Promise<void> {
	await writeWithDraft(context, async (session) => {
		await resetDraftOfVent(session, await selectVent(session, ventId));
		await deleteVentRow(session, ventId);
	});
	await reconcileReminders(context);
}
