import type { EngineId } from "./engine";
import type { Intent } from "./intent";
import { TIERS, type Tier } from "./tier";

export const INPUT_MODES = ["typed", "spoken"] as const;

export type InputMode = (typeof INPUT_MODES)[number];

/** All timestamps in the data model are ISO datetimes in UTC, so they sort as text. */
export type Vent = {
	id: string;
	rawText: string;
	label: string | null;
	inputMode: InputMode;
	createdAt: string;
	/** Null until the vent is saved to history. An unsaved vent is in no list, count or export. */
	savedAt: string | null;
};

export type Reply = {
	id: string;
	ventId: string;
	tier: Tier;
	text: string;
	editedText: string | null;
	generation: number;
	engine: EngineId;
	intent: Intent;
	createdAt: string;
};

export type VentWithReplies = { vent: Vent; replies: Reply[] };

export function getReplyText(reply: Pick<Reply, "text" | "editedText">): string {
	return reply.editedText ?? reply.text;
}

export function getLatestGeneration(replies: Reply[]): number {
	return Math.max(0, ...replies.map((reply) => reply.generation));
}

/** Returns the replies of one generation in tier order. */
export function filterByGeneration(replies: Reply[], generation: number): Reply[] {
	return replies
		.filter((reply) => reply.generation === generation)
		.sort((first, second) => TIERS.indexOf(first.tier) - TIERS.indexOf(second.tier));
}
