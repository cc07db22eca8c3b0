import type { ReplySet } from "@/src/domain/tier";
import type { RewriteOptions, RewriteService } from "@/src/rewrite/rewrite-service";
import { composeReplies } from "./compose-replies";
import { extractDetails } from "./extract-details";

const HASH_MULTIPLIER = 31;
const HASH_MODULUS = 1_000_003;

function hashText(text: string): number {
	let hash = 0;
	for (let index = 0; index < text.length; index++) {
		hash = (hash * HASH_MULTIPLIER + text.charCodeAt(index)) % HASH_MODULUS;
	}
	return hash;
}

/** The text's hash selects the first variant, and each later generation takes the next one. */
export function createBuiltInEngine(): RewriteService {
	return {
		async rewrite(anonymizedText: string, options: RewriteOptions = {}): Promise<ReplySet> {
			const { intent = "general", relationship = "personal", generation = 1 } = options;
			return composeReplies({
				intent,
				relationship,
				details: extractDetails(anonymizedText, intent),
				variantIndex: hashText(anonymizedText) + generation,
			});
		},
	};
}
