import { type ConceptMatcher, createConceptMatcher } from "@/src/classification/lexicon";
import { createTextClassifier, type LinearModel } from "@/src/classification/text-classifier";
import { tokenizeStems } from "@/src/classification/tokenize";
import type { SafetyConcern } from "../safety-concern";
import { RISK_CUES, SAFETY_CLASSIFIER_DEFINITION } from "./safety-classifier-definition";
import { splitIntoWindows } from "./split-into-windows";

type ConcernScore = { concern: SafetyConcern | null; probability: number };

/** Returns the most probable concern in any classified window of text. */
export type ConcernScorer = (text: string) => ConcernScore;

/** Bounds the latency, and the false positives that each further window adds. */
const MAX_WINDOW_COUNT = 4;

export function createConcernScorer(model: LinearModel): ConcernScorer {
	const classifyText = createTextClassifier(SAFETY_CLASSIFIER_DEFINITION, model);
	const matchRiskCues = createConceptMatcher(RISK_CUES);
	return (text) => {
		const predictions = selectWindows(text, matchRiskCues).flatMap(classifyText);
		let bestScore: ConcernScore = { concern: null, probability: 0 };
		for (const { className, probability } of predictions) {
			if (className !== "none" && probability > bestScore.probability) {
				bestScore = { concern: className, probability };
			}
		}
		return bestScore;
	};
}

function selectWindows(text: string, matchRiskCues: ConceptMatcher): string[] {
	return splitIntoWindows(text)
		.map((windowText) => ({
			windowText,
			cueCount: matchRiskCues(tokenizeStems(windowText)).length,
		}))
		.sort((first, second) => second.cueCount - first.cueCount)
		.slice(0, MAX_WINDOW_COUNT)
		.map(({ windowText }) => windowText);
}
