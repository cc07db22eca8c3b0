import { Platform } from "react-native";
import type { ReplySet } from "@/src/domain/tier";
import { buildPromptMessages, REPLY_SET_JSON_SCHEMA, SAMPLING } from "../model-prompt";
import { parseModelOutput } from "../parse-model-output";
import { RewriteError } from "../rewrite-error";
import type { RewriteOptions, RewriteService } from "../rewrite-service";

type AppleAvailability =
	"available" | "unsupported_platform" | "unsupported_os_version" | "unavailable";

export type AppleEngine = RewriteService & { getAvailability(): AppleAvailability };

type ApplePackage = typeof import("@react-native-ai/apple");
type AppleModel = ApplePackage["AppleFoundationModels"];

const MIN_IOS_VERSION = 26;
/** generateText cannot be cancelled, so this bounds the work that outlives an abort. */
const MAX_OUTPUT_TOKENS = 800;

export function createAppleEngine(): AppleEngine {
	return { getAvailability, rewrite: rewriteText };
}

function getAvailability(): AppleAvailability {
	if (Platform.OS !== "ios") return "unsupported_platform";
	if (Number.parseInt(Platform.Version, 10) < MIN_IOS_VERSION) return "unsupported_os_version";
	return loadModel()?.isAvailable() ? "available" : "unavailable";
}

async function rewriteText(
	anonymizedText: string,
	options: RewriteOptions = {},
): Promise<ReplySet> {
	const model = loadModel();
	if (!model?.isAvailable()) {
		throw new RewriteError("unreachable", "The Apple model is not available");
	}
	const parts = await model
		.generateText(buildPromptMessages(anonymizedText, options), {
			...SAMPLING,
			maxTokens: MAX_OUTPUT_TOKENS,
			schema: REPLY_SET_JSON_SCHEMA,
		})
		.catch(() => {
			// The native module reports a guardrail refusal and every other failure under one code.
			throw new RewriteError("refused", "The Apple model refused or failed to generate");
		});
	return parseModelOutput(parts.find((part) => part.type === "text")?.text ?? "");
}

/**
 * Importing the package throws on every platform but iOS. Metro folds the Platform.OS comparison
 * and drops the require from the other bundles, so the require must stay inside this branch.
 */
function loadModel(): AppleModel | null {
	if (Platform.OS === "ios") {
		const applePackage: ApplePackage = require("@react-native-ai/apple");
		return applePackage.AppleFoundationModels;
	}
	return null;
}
