import type { ActionContext } from "@/src/actions/action-context";
import { insertVentReplies } from "@/src/database/vent-queries";
import { type ReplySet, TIERS } from "@/src/domain/tier";
import type { Reply, Vent } from "@/src/domain/vent";

const DEFAULT_REPLY_TEXTS: ReplySet = {
	cold: "I won't be there.",
	neutral: "Thanks for asking. I won't be there.",
	warm: "It's kind of you to ask. I won't be there, and I hope it goes well.",
};

/** Stores a vent with one generation of replies. It is saved unless savedAt is null. */
export async function insertVent(
	context: ActionContext,
	{ replyTexts, ...fields }: Partial<Vent> & { replyTexts?: Partial<ReplySet> } = {},
) {
	const createdAt = fields.createdAt ?? context.getCurrentTime().toISOString();
	const vent: Vent = {
		id: context.generateId(),
		rawText: "They invited me to dinner again and I would rather stay home.",
		label: null,
		inputMode: "typed",
		createdAt,
		savedAt: createdAt,
		...fields,
	};
	const replies = TIERS.map(
		(tier): Reply => ({
			id: context.generateId(),
			ventId: vent.id,
			tier,
			text: replyTexts?.[tier] ?? DEFAULT_REPLY_TEXTS[tier],
			editedText: null,
			generation: 1,
			engine: "built-in",
			intent: "decline_invitation",
			createdAt,
		}),
	);
	await context.database.write((session) => insertVentReplies(session, { vent, replies }));
	return { vent, replies };
}
