import model from "./classifier/safety-model.generated.json";
import { type ConcernScorer, createConcernScorer } from "./classifier/score-concern";
import { matchSafetyPhrase } from "./phrases/match-safety-phrase";
import type { SafetyConcern } from "./safety-concern";

export type { SafetyConcern };

let scoreConcern: ConcernScorer | undefined;

export function detectSafetyConcern(text: string): SafetyConcern | null {
	return matchSafetyPhrase(text) ?? classifyConcern(text);
}

function classifyConcern(text: string): SafetyConcern | null {
	scoreConcern ??= createConcernScorer(model);
	const { concern, probability } = scoreConcern(text);
	return probability > model.threshold ? concern : null;
}
