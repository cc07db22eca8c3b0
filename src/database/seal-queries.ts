import { and, eq, getTableColumns, inArray, type SQL } from "drizzle-orm";
import { ActionError } from "@/src/domain/action-error";
import { ACTIVE_SEAL_STATES, getSealState, type Seal } from "@/src/domain/seal";
import type { Tier } from "@/src/domain/tier";
import type { Session } from "./open-database";
import { replyTable, sealTable } from "./schema";

export type SealWithTier = Seal & { tier: Tier };

export type ReminderState = Pick<Seal, "id" | "recallAt" | "notificationId" | "state">;

async function selectSeals(session: Session, condition: SQL, now: Date): Promise<SealWithTier[]> {
	const seals = await session
		.select({ ...getTableColumns(sealTable), tier: replyTable.tier })
		.from(sealTable)
		.innerJoin(replyTable, eq(replyTable.id, sealTable.replyId))
		.where(condition)
		.orderBy(sealTable.recallAt, sealTable.id);
	return seals.map((seal) => ({ ...seal, state: getSealState(seal, now) }));
}

export function selectActiveSeals(session: Session, now: Date): Promise<SealWithTier[]> {
	return selectSeals(session, inArray(sealTable.state, ACTIVE_SEAL_STATES), now);
}

/** Like selectActiveSeals, without the texts and the join, as it runs after every change. */
export async function selectReminderStates(session: Session, now: Date): Promise<ReminderState[]> {
	const { id, recallAt, notificationId, state } = sealTable;
	const seals = await session
		.select({ id, recallAt, notificationId, state })
		.from(sealTable)
		.where(inArray(state, ACTIVE_SEAL_STATES))
		.orderBy(recallAt, id);
	return seals.map((seal) => ({ ...seal, state: getSealState(seal, now) }));
}

export function selectSealsOfVent(
	session: Session,
	ventId: string,
	now: Date,
): Promise<SealWithTier[]> {
	return selectSeals(session, eq(sealTable.ventId, ventId), now);
}

export async function selectSeal(session: Session, sealId: string): Promise<Seal> {
	const [seal] = await session.select().from(sealTable).where(eq(sealTable.id, sealId));
	if (!seal) throw new ActionError("not_found", `No seal has id ${sealId}`);
	return seal;
}

/** Does nothing if seal.id exists. */
export async function insertSeal(session: Session, seal: Seal): Promise<void> {
	await session.insert(sealTable).values(seal).onConflictDoNothing();
}

export async function updateSeal(session: Session, seal: Seal): Promise<void> {
	const { heldText, recallAt, notificationId, state, updatedAt } = seal;
	await session
		.update(sealTable)
		.set({ heldText, recallAt, notificationId, state, updatedAt })
		.where(eq(sealTable.id, seal.id));
}

/** Does nothing if the seal was snoozed or finished while its notification was being scheduled. */
export async function updateNotificationId(session: Session, seal: ReminderState): Promise<void> {
	await session
		.update(sealTable)
		.set({ notificationId: seal.notificationId })
		.where(
			and(
				eq(sealTable.id, seal.id),
				eq(sealTable.recallAt, seal.recallAt),
				inArray(sealTable.state, ACTIVE_SEAL_STATES),
			),
		);
}

export async function deleteSealRow(session: Session, sealId: string): Promise<void> {
	await session.delete(sealTable).where(eq(sealTable.id, sealId));
}
