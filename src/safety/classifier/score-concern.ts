import { createTextClassifier, type LinearModel } from "@/src/classification/text-classifier";
import type { SafetyConcern } from "../safety-concern";
import { SAFETY_CLASSIFIER_DEFINITION } from "./safety-classifier-definition";
import { splitIntoWindows } from "./split-into-windows";

type ConcernScore = { concern: SafetyConcern | null; probability: number };

/** Returns the most probable concern in any window of text. */
export type ConcernScorer = (text: string) => ConcernScore;

export function createConcernScorer(model: LinearModel): ConcernScorer {
	const classifyText = createTextClassifier(SAFETY_CLASSIFIER_DEFINITION, model);
	return (text) => {
		let bestScore: ConcernScore = { concern: null, probability: 0 };
		for (const { className, probability } of splitIntoWindows(text).flatMap((textWindow) =>
			classifyText(textWindow),
		)) {
			if (className !== "none" && probability > bestScore.probability) {
				bestScore = { concern: className, probability };
			}
		}
		return bestScore;
	};
}
