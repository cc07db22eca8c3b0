import { selectDraft, upsertDraft } from "@/src/database/draft-queries";
import type { Session } from "@/src/database/open-database";
import {
	deleteUnsavedVents,
	hasVent,
	insertVentReplies,
	selectVentWithReplies,
} from "@/src/database/vent-queries";
import {
	appendText,
	type Draft,
	type DraftContent,
	EMPTY_DRAFT,
	getDraftContent,
} from "@/src/domain/draft";
import type { VentWithReplies } from "@/src/domain/vent";
import type { ActionContext } from "./action-context";
import { writeLatestEdit } from "./write-latest-edit";

export type ClearedDraft = { draft: Draft; unsavedVent: VentWithReplies | null };

/** Updates the composer at once and stores it. */
export function updateDraft(context: ActionContext, changes: Partial<DraftContent>): Promise<void> {
	const { draftStore } = context;
	draftStore.setState(changes);
	return writeLatestEdit(context, "draft", (session) =>
		upsertDraft(session, draftStore.getState()),
	);
}

/** Runs a transaction that reads or changes the draft row, keeping it in step with draftStore. */
export function writeWithDraft<Result>(
	{ database, draftStore, queues }: ActionContext,
	task: (session: Session) => Promise<Result>,
): Promise<Result> {
	return queues.edits(async () => {
		const initialContent = draftStore.getState();
		const { result, draft } = await database.write(async (session) => {
			await upsertDraft(session, initialContent);
			return { result: await task(session), draft: await selectDraft(session) };
		});
		// A keystroke during the transaction wins, and has queued its own write.
		if (draftStore.getState() === initialContent) draftStore.setState(getDraftContent(draft));
		return result;
	});
}

/** Returns the vent and replies from the draft's last successful rewrite. */
export function getDraftReplies({ database }: ActionContext): Promise<VentWithReplies | null> {
	return database.read(async (session) => {
		const { ventId } = await selectDraft(session);
		return ventId === null ? null : selectVentWithReplies(session, ventId);
	});
}

/** Deletes the draft and its unsaved replies, and returns them for restoreDraft. */
export function clearDraft(context: ActionContext): Promise<ClearedDraft> {
	return writeWithDraft(context, async (session) => {
		const draft = await selectDraft(session);
		const draftVent =
			draft.ventId === null ? null : await selectVentWithReplies(session, draft.ventId);
		await deleteUnsavedVents(session);
		await upsertDraft(session, EMPTY_DRAFT);
		return { draft, unsavedVent: draftVent?.vent.savedAt === null ? draftVent : null };
	});
}

/** Undoes clearDraft. Text typed since then is kept after the restored text. */
export function restoreDraft(
	context: ActionContext,
	{ draft, unsavedVent }: ClearedDraft,
): Promise<void> {
	return writeWithDraft(context, async (session) => {
		const { text, label } = await selectDraft(session);
		await deleteUnsavedVents(session);
		if (unsavedVent) await insertVentReplies(session, unsavedVent);
		// A saved vent may have been deleted from history since clearDraft.
		const isVentStored = draft.ventId !== null && (await hasVent(session, draft.ventId));
		await upsertDraft(session, {
			...draft,
			text: appendText(draft.text, text),
			label: label || draft.label,
			ventId: isVentStored ? draft.ventId : null,
		});
	});
}
