import { selectDraft, upsertDraft } from "@/src/database/draft-queries";
import { incrementUsageCount } from "@/src/database/usage-queries";
import { deleteUnsavedVents, insertVentReplies } from "@/src/database/vent-queries";
import { ActionError } from "@/src/domain/action-error";
import { getVentInput } from "@/src/domain/draft";
import type { EngineId } from "@/src/domain/engine";
import type { Intent } from "@/src/domain/intent";
import { FREE_INTENT_CHANGE_LIMIT, getRemainingRewriteCount } from "@/src/domain/plan";
import { TIERS } from "@/src/domain/tier";
import { getLatestGeneration, type Reply, type Vent } from "@/src/domain/vent";
import { findVentInputError } from "@/src/domain/vent-input";
import { generateReplies } from "@/src/rewrite/generate-replies";
import { RewriteError } from "@/src/rewrite/rewrite-error";
import type { ActionContext } from "./action-context";
import { getDraftReplies } from "./draft";
import { getEngineStatus, loadEngine } from "./engines";
import { getPlan } from "./plan";

type RequestOptions = {
	/** Overrides the selected engine for this request. */
	engineId?: EngineId;
	signal?: AbortSignal;
};

type GenerationRequest = RequestOptions & {
	vent: Vent;
	generation: number;
	confirmedIntent: Intent | null;
	/** False only for a free intent change. */
	isCounted: boolean;
};

async function requestReplies(
	context: ActionContext,
	request: GenerationRequest,
): Promise<Reply[]> {
	const { vent, generation, confirmedIntent, signal } = request;
	const engineId = request.engineId ?? (await getEngineStatus(context)).selectedEngineId;
	if (engineId === "server" && !(await context.connectivity.isOnline())) {
		throw new ActionError("offline", 'Engine "server" requires a network connection');
	}
	const result = await generateReplies({
		text: vent.rawText,
		label: vent.label,
		region: context.getRegion(),
		engine: await loadEngine(context, engineId),
		confirmedIntent: confirmedIntent ?? undefined,
		generation,
		signal,
	});
	return TIERS.map((tier) => ({
		id: context.generateId(),
		ventId: vent.id,
		tier,
		text: result.replies[tier],
		editedText: null,
		generation,
		engine: result.engineId,
		intent: result.intent,
		createdAt: context.getCurrentTime().toISOString(),
	}));
}

/** Checks the quota, requests replies, and commits them together with the usage count. */
async function createGeneration(context: ActionContext, request: GenerationRequest): Promise<void> {
	const { vent, generation, confirmedIntent, isCounted, signal } = request;
	const plan = await getPlan(context);
	if (isCounted && getRemainingRewriteCount(plan) === 0) {
		throw new ActionError("limit_reached", `glazeCount reached dailyLimit ${plan.dailyLimit}`);
	}
	const replies = await requestReplies(context, request);

	await context.database.write(async (session) => {
		if (signal?.aborted) throw new RewriteError("aborted", "signal aborted before the commit");
		const { ventId, intentChangeCount } = await selectDraft(session);
		if (generation > 1 && ventId !== vent.id) {
			throw new ActionError("not_found", `draft.ventId changed from ${vent.id} during the request`);
		}
		if (generation === 1) await deleteUnsavedVents(session);
		await insertVentReplies(session, { vent, replies });
		await upsertDraft(session, {
			ventId: vent.id,
			confirmedIntent,
			intentChangeCount: isCounted ? 0 : intentChangeCount + 1,
		});
		if (isCounted) await incrementUsageCount(session, context.getCurrentTime());
	});
}

async function getNextGeneration(
	context: ActionContext,
): Promise<{ vent: Vent; generation: number }> {
	const draftReplies = await getDraftReplies(context);
	if (!draftReplies) throw new ActionError("not_found", "draft.ventId is null");
	return { vent: draftReplies.vent, generation: getLatestGeneration(draftReplies.replies) + 1 };
}

/** Turns the draft into a new unsaved vent with its first replies, replacing any earlier one. */
export async function rewriteVent(
	context: ActionContext,
	options: RequestOptions = {},
): Promise<void> {
	const draft = context.draftStore.getState();
	const input = getVentInput(draft);
	const inputError = findVentInputError(input);
	if (inputError) throw new ActionError(inputError, `The draft is invalid: ${inputError}`);

	const vent: Vent = {
		id: context.generateId(),
		rawText: input.text,
		label: input.label,
		inputMode: draft.inputMode,
		createdAt: context.getCurrentTime().toISOString(),
		savedAt: null,
	};
	await createGeneration(context, {
		...options,
		vent,
		generation: 1,
		confirmedIntent: null,
		isCounted: true,
	});
}

export async function regenerateReplies(
	context: ActionContext,
	options: RequestOptions = {},
): Promise<void> {
	const { confirmedIntent } = await context.database.read(selectDraft);
	const nextGeneration = await getNextGeneration(context);
	await createGeneration(context, {
		...options,
		...nextGeneration,
		confirmedIntent,
		isCounted: true,
	});
}

/** Adds a built-in generation for the intent that the user chose. */
export async function changeIntent(
	context: ActionContext,
	{ intent, signal }: { intent: Intent; signal?: AbortSignal },
): Promise<void> {
	const { intentChangeCount } = await context.database.read(selectDraft);
	const nextGeneration = await getNextGeneration(context);
	await createGeneration(context, {
		...nextGeneration,
		engineId: "built-in",
		signal,
		confirmedIntent: intent,
		isCounted: intentChangeCount >= FREE_INTENT_CHANGE_LIMIT,
	});
}
