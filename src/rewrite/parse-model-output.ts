import type { ReplySet } from "@/src/domain/tier";
import { RewriteError } from "./rewrite-error";
import { parseReplySet } from "./validate-replies";

const REFUSAL =
	/^[^{]{0,80}\b(?:can['’]?t|cannot|won['’]t|unable to|not able to) (?:help|assist|comply|fulfill|provide|write|generate|create)\b/i;

/** Parses the text that a language model generated. Throws a "refused" or "malformed" error. */
export function parseModelOutput(output: string): ReplySet {
	assertNotRefusal(output);
	const replies = parseReplySet(parseJson(output, "The model output"));
	// A schema forces a refusal into every tier. In one tier, "I can't help" is a valid boundary.
	if (replies.cold === replies.neutral && replies.cold === replies.warm) {
		assertNotRefusal(replies.cold);
	}
	return replies;
}

/** Replaces the SyntaxError, whose message quotes json, with an error that names description. */
export function parseJson(json: string, description: string): unknown {
	try {
		return JSON.parse(json);
	} catch {
		throw new RewriteError("malformed", `${description} is not valid JSON`);
	}
}

function assertNotRefusal(text: string): void {
	if (REFUSAL.test(text)) throw new RewriteError("refused", "The model output is a refusal");
}
