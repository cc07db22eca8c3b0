import { ActionError } from "./action-error";

export const ACTIVE_SEAL_STATES = ["sealed", "due", "snoozed"] as const;
export const SEAL_STATES = [...ACTIVE_SEAL_STATES, "sent", "released"] as const;

export type SealState = (typeof SEAL_STATES)[number];

export type Seal = {
	id: string;
	ventId: string;
	replyId: string;
	heldText: string;
	label: string | null;
	recallAt: string;
	/** The notification last scheduled for recallAt. The OS may have dropped it since. */
	notificationId: string | null;
	state: SealState;
	createdAt: string;
	updatedAt: string;
};

export type SealEvent =
	| { type: "edit"; heldText: string }
	| { type: "snooze"; recallAt: Date }
	| { type: "mark_sent" }
	| { type: "release" };

export function isFinalSealState(state: SealState): boolean {
	return state === "sent" || state === "released";
}

/** Due is derived from recallAt on every read, so it is also correct after the clock moves back. */
export function getSealState(seal: Pick<Seal, "state" | "recallAt">, now: Date): SealState {
	if (isFinalSealState(seal.state)) return seal.state;
	if (Date.parse(seal.recallAt) <= now.getTime()) return "due";
	return seal.state === "due" ? "sealed" : seal.state;
}

export function transitionSeal(seal: Seal, event: SealEvent, now: Date): Seal {
	if (isFinalSealState(seal.state)) {
		throw new ActionError("not_found", `Event ${event.type} is invalid in state ${seal.state}`);
	}
	const updatedSeal = { ...seal, updatedAt: now.toISOString() };
	switch (event.type) {
		case "edit":
			return { ...updatedSeal, heldText: event.heldText };
		case "snooze":
			return {
				...updatedSeal,
				state: "snoozed",
				recallAt: event.recallAt.toISOString(),
				notificationId: null,
			};
		case "mark_sent":
			return { ...updatedSeal, state: "sent", notificationId: null };
		case "release":
			return { ...updatedSeal, state: "released", notificationId: null };
	}
}

/** Returns the elapsed fraction of the interval from createdAt to recallAt, in [0, 1]. */
export function getSealProgress(seal: Pick<Seal, "createdAt" | "recallAt">, now: Date): number {
	const remainingMs = Date.parse(seal.recallAt) - now.getTime();
	const elapsedMs = Math.max(0, now.getTime() - Date.parse(seal.createdAt));
	return remainingMs <= 0 ? 1 : elapsedMs / (elapsedMs + remainingMs);
}
