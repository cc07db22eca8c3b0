import { type AnonymizationInput, anonymizeText } from "@/src/anonymization/anonymize-text";
import type { Placeholders } from "@/src/anonymization/placeholder";
import type { EngineId } from "@/src/domain/engine";
import type { Intent } from "@/src/domain/intent";
import type { ReplySet } from "@/src/domain/tier";
import { createBuiltInEngine } from "./built-in/create-built-in-engine";
import { detectRelationship } from "./built-in/detect-relationship";
import { rankIntents } from "./intent-ranking/rank-intents";
import { RewriteError } from "./rewrite-error";
import type { RewriteOptions, RewriteService } from "./rewrite-service";
import { runWithTimeout } from "./run-with-timeout";
import { parseReplySet, restoreReplies } from "./validate-replies";

/** Covers an attempt and its retry together. */
const TIMEOUT_MS = 20_000;

export type Engine = { id: EngineId; service: RewriteService };

type GenerationRequest = AnonymizationInput & {
	engine: Engine;
	/** The intent that the user chose. It overrides the classifier's selection. */
	confirmedIntent?: Intent;
	generation: number;
	signal?: AbortSignal;
};

type EngineRequest = {
	anonymizedText: string;
	placeholders: Placeholders;
	options: RewriteOptions;
};

type EngineResult = {
	/** The engine that wrote replies, which after a fallback is not the requested one. */
	engineId: EngineId;
	replies: ReplySet;
};

type GenerationResult = EngineResult & {
	anonymizedText: string;
	topIntents: Intent[];
	intent: Intent;
};

/**
 * Turns a vent that passed findVentInputError into three validated replies. The engine receives
 * only the anonymized text. Rejects only with a RewriteError.
 */
export async function generateReplies(request: GenerationRequest): Promise<GenerationResult> {
	const { text, label, region, engine, confirmedIntent, generation, signal } = request;
	try {
		const { topIntents, selectedIntent } = rankIntents({ text, label });
		const intent = confirmedIntent ?? selectedIntent;
		const { anonymizedText, placeholders } = anonymizeText({ text, label, region });
		const options: RewriteOptions = {
			signal,
			intent,
			isIntentConfirmed: confirmedIntent !== undefined,
			relationship: detectRelationship({ text, label }),
			generation,
		};
		const result = await runEngineWithFallback(engine, { anonymizedText, placeholders, options });
		return { anonymizedText, topIntents, intent, ...result };
	} catch (error) {
		throw convertToRewriteError(error);
	}
}

async function runEngineWithFallback(
	engine: Engine,
	request: EngineRequest,
): Promise<EngineResult> {
	try {
		return await runEngine(engine, request);
	} catch (error) {
		if (engine.id !== "apple" || request.options.signal?.aborted) throw error;
		return runEngine({ id: "built-in", service: createBuiltInEngine() }, request);
	}
}

async function runEngine({ id, service }: Engine, request: EngineRequest): Promise<EngineResult> {
	const { options } = request;
	const replies = await runWithTimeout(
		(signal) => requestRepliesWithRetry(service, { ...request, options: { ...options, signal } }),
		TIMEOUT_MS,
		options.signal,
	);
	return { engineId: id, replies };
}

async function requestRepliesWithRetry(
	service: RewriteService,
	request: EngineRequest,
): Promise<ReplySet> {
	try {
		return await requestReplies(service, request);
	} catch (error) {
		const isMalformed = error instanceof RewriteError && error.kind === "malformed";
		if (!isMalformed || request.options.signal?.aborted) throw error;
		return requestReplies(service, request);
	}
}

async function requestReplies(
	service: RewriteService,
	{ anonymizedText, placeholders, options }: EngineRequest,
): Promise<ReplySet> {
	const output = await service.rewrite(anonymizedText, options);
	return restoreReplies(parseReplySet(output), placeholders);
}

/** Drops the message of an unexpected error, since it can quote the vent. */
function convertToRewriteError(error: unknown): RewriteError {
	if (error instanceof RewriteError) return error;
	const errorName = error instanceof Error ? error.name : typeof error;
	return new RewriteError("server_error", `The rewrite failed with an unexpected ${errorName}`);
}
