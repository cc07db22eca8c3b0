import { createPlaceholderPattern } from "@/src/anonymization/placeholder";
import type { ReplySet } from "@/src/domain/tier";
import { createBuiltInEngine } from "@/src/rewrite/built-in/create-built-in-engine";
import { RewriteError } from "@/src/rewrite/rewrite-error";
import type { RewriteOptions, RewriteService } from "@/src/rewrite/rewrite-service";
import { waitForever } from "./fake-state";

export const FAKE_REWRITE_MODES = ["composed", "fixed", "fail", "malformed", "hang"] as const;

export type FakeRewriteMode = (typeof FAKE_REWRITE_MODES)[number];

type FakeRewriteControls = {
	getMode: () => FakeRewriteMode;
	/** Called for each attempt, in every mode. */
	onRequest: (anonymizedText: string) => void;
};

const FIXED_REPLIES: ReplySet = {
	cold: "I’m not available for this.",
	neutral: "Thanks for letting me know. I’m not available for this.",
	warm: "I can tell this matters to you, and I’m glad you told me. I’m not available for this, but I hope it goes well.",
};

const CONTACT_PLACEHOLDER = createPlaceholderPattern(["EMAIL", "PHONE"]);
/** Keeps the replies within the length limit when a vent lists many contacts. */
const MAX_ECHOED_PLACEHOLDERS = 4;

export function createFakeRewriteService({
	getMode,
	onRequest,
}: FakeRewriteControls): RewriteService {
	const builtInEngine = createBuiltInEngine();
	return {
		async rewrite(anonymizedText: string, options?: RewriteOptions): Promise<ReplySet> {
			onRequest(anonymizedText);
			switch (getMode()) {
				case "composed":
					return echoPlaceholders(
						await builtInEngine.rewrite(anonymizedText, options),
						anonymizedText,
					);
				case "fixed":
					return echoPlaceholders(FIXED_REPLIES, anonymizedText);
				case "fail":
					throw new RewriteError("server_error", 'The fake rewrite service is in mode "fail"');
				case "malformed":
					return { ...FIXED_REPLIES, warm: "" };
				case "hang":
					return waitForever();
			}
		},
	};
}

function echoPlaceholders(replies: ReplySet, anonymizedText: string): ReplySet {
	const placeholders = [...new Set(anonymizedText.match(CONTACT_PLACEHOLDER))];
	if (placeholders.length === 0) return replies;
	const sentence = `That goes for ${placeholders.slice(0, MAX_ECHOED_PLACEHOLDERS).join(" and ")} too.`;
	return {
		cold: `${replies.cold} ${sentence}`,
		neutral: `${replies.neutral} ${sentence}`,
		warm: `${replies.warm} ${sentence}`,
	};
}
