import { and, eq, isNull } from "drizzle-orm";
import { ActionError } from "@/src/domain/action-error";
import { buildSearchText } from "@/src/domain/search";
import type { Reply, Vent, VentWithReplies } from "@/src/domain/vent";
import type { Session } from "./open-database";
import { replyTable, ventSearchTable, ventTable } from "./schema";

export async function selectVent(session: Session, ventId: string): Promise<Vent> {
	const [vent] = await session.select().from(ventTable).where(eq(ventTable.id, ventId));
	if (!vent) throw new ActionError("not_found", `No vent has id ${ventId}`);
	return vent;
}

export async function hasVent(session: Session, ventId: string): Promise<boolean> {
	return (await session.$count(ventTable, eq(ventTable.id, ventId))) > 0;
}

export async function selectReply(session: Session, replyId: string): Promise<Reply> {
	const [reply] = await session.select().from(replyTable).where(eq(replyTable.id, replyId));
	if (!reply) throw new ActionError("not_found", `No reply has id ${replyId}`);
	return reply;
}

export async function selectVentWithReplies(
	session: Session,
	ventId: string,
): Promise<VentWithReplies> {
	return {
		vent: await selectVent(session, ventId),
		replies: await session.select().from(replyTable).where(eq(replyTable.ventId, ventId)),
	};
}

export async function rebuildSearchText(session: Session, ventId: string): Promise<void> {
	const { vent, replies } = await selectVentWithReplies(session, ventId);
	const searchText = buildSearchText(vent, replies);
	await session
		.insert(ventSearchTable)
		.values({ ventId, searchText })
		.onConflictDoUpdate({ target: ventSearchTable.ventId, set: { searchText } });
}

/** Inserts replies, and vent too if it is new. */
export async function insertVentReplies(
	session: Session,
	{ vent, replies }: VentWithReplies,
): Promise<void> {
	await session.insert(ventTable).values(vent).onConflictDoNothing();
	await session.insert(replyTable).values(replies);
	await rebuildSearchText(session, vent.id);
}

export async function updateEditedText(
	session: Session,
	reply: Reply,
	editedText: string | null,
): Promise<void> {
	await session.update(replyTable).set({ editedText }).where(eq(replyTable.id, reply.id));
	await rebuildSearchText(session, reply.ventId);
}

export async function markVentSaved(session: Session, ventId: string, now: Date): Promise<void> {
	await session
		.update(ventTable)
		.set({ savedAt: now.toISOString() })
		.where(and(eq(ventTable.id, ventId), isNull(ventTable.savedAt)));
}

/** Cascades to the vent's replies and seals. */
export async function deleteVentRow(session: Session, ventId: string): Promise<void> {
	await session.delete(ventTable).where(eq(ventTable.id, ventId));
}

export async function deleteUnsavedVents(session: Session): Promise<void> {
	await session.delete(ventTable).where(isNull(ventTable.savedAt));
}
