import * as z from "zod/v4";
import type { Placeholders } from "@/src/anonymization/placeholder";
import {
	hasUnknownPlaceholder,
	restorePlaceholders,
} from "@/src/anonymization/restore-placeholders";
import { countCodePoints } from "@/src/domain/text";
import { MAX_REPLY_LENGTH, type ReplySet, TIERS } from "@/src/domain/tier";
import { RewriteError } from "./rewrite-error";

const replySchema = z.string().trim().min(1);
const replySetSchema = z.strictObject({
	cold: replySchema,
	neutral: replySchema,
	warm: replySchema,
});

/** Returns the trimmed replies. Throws unless output has exactly the three non-empty tiers. */
export function parseReplySet(output: unknown): ReplySet {
	const result = replySetSchema.safeParse(output);
	if (!result.success) {
		throw new RewriteError(
			"malformed",
			`Engine output must have exactly the keys ${TIERS.join(", ")}, each a non-empty string`,
		);
	}
	return result.data;
}

/** Throws if a reply has a placeholder that was never issued, or is too long once restored. */
export function restoreReplies(replies: ReplySet, placeholders: Placeholders): ReplySet {
	const restoredReplies = { ...replies };
	for (const tier of TIERS) {
		if (hasUnknownPlaceholder(replies[tier], placeholders)) {
			throw new RewriteError(
				"malformed",
				`The ${tier} reply has a placeholder that was not issued`,
			);
		}
		restoredReplies[tier] = restorePlaceholders(replies[tier], placeholders);
		if (countCodePoints(restoredReplies[tier]) > MAX_REPLY_LENGTH) {
			throw new RewriteError(
				"malformed",
				`The ${tier} reply exceeds ${MAX_REPLY_LENGTH} code points`,
			);
		}
	}
	return restoredReplies;
}
