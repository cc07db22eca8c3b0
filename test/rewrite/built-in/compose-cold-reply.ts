import type { Intent } from "@/src/domain/intent";
import { composeReplies } from "@/src/rewrite/built-in/compose-replies";
import { extractDetails } from "@/src/rewrite/built-in/extract-details";

export function composeColdReply(intent: Intent, text: string): string {
	const details = extractDetails(text, intent);
	return composeReplies({ intent, relationship: "personal", details, variantIndex: 0 }).cold;
}
