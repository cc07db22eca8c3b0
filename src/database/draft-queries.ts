import { type Draft, EMPTY_DRAFT, getDraftContent } from "@/src/domain/draft";
import type { Vent } from "@/src/domain/vent";
import type { Session } from "./open-database";
import { draftTable, SINGLETON_ID } from "./schema";

export async function selectDraft(session: Session): Promise<Draft> {
	const [draft] = await session.select().from(draftTable);
	return draft ?? EMPTY_DRAFT;
}

export async function upsertDraft(session: Session, changes: Partial<Draft>): Promise<void> {
	await session
		.insert(draftTable)
		.values({ ...EMPTY_DRAFT, ...changes, id: SINGLETON_ID })
		.onConflictDoUpdate({ target: draftTable.id, set: changes });
}

/** Resets the draft if it created vent. Text edited since then is kept, as history lacks it. */
export async function resetDraftOfVent(session: Session, vent: Vent): Promise<void> {
	const draft = await selectDraft(session);
	if (draft.ventId !== vent.id) return;
	const isEdited = draft.text !== vent.rawText;
	await upsertDraft(
		session,
		isEdited ? { ...EMPTY_DRAFT, ...getDraftContent(draft) } : EMPTY_DRAFT,
	);
}
