import type { Intent, Relationship } from "@/src/domain/intent";
import type { ReplySet } from "@/src/domain/tier";

export type RewriteOptions = {
	signal?: AbortSignal;
	/** The classifier's selection, or the user's if isIntentConfirmed is true. */
	intent?: Intent;
	/** Language models infer the intent from the text unless the user confirmed one. */
	isIntentConfirmed?: boolean;
	/** Derived from the raw text and label. Only the built-in engine reads it. */
	relationship?: Relationship;
	/** 1 for a vent's first replies, incremented for each later set. */
	generation?: number;
};

export interface RewriteService {
	/** Rejects with a RewriteError. The caller validates the returned texts. */
	rewrite(anonymizedText: string, options?: RewriteOptions): Promise<ReplySet>;
}
