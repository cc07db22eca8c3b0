import type { VentInput } from "@/src/domain/vent-input";
import { createIntentRanker, type IntentRanker, type IntentRanking } from "./create-intent-ranker";
import model from "./intent-model.generated.json";

export type { IntentRanking };

let intentRanker: IntentRanker | undefined;

/** The first call indexes the model. */
export function rankIntents(vent: VentInput): IntentRanking {
	intentRanker ??= createIntentRanker(model);
	return intentRanker(vent);
}
