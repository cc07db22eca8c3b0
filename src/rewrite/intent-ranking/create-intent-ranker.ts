import { isNonEnglishText } from "@/src/classification/detect-non-english";
import {
	createTextClassifier,
	type LinearModel,
	type Prediction,
} from "@/src/classification/text-classifier";
import { stemWord, tokenizeWords } from "@/src/classification/tokenize";
import { hasWordVector } from "@/src/classification/word-vectors";
import type { Intent } from "@/src/domain/intent";
import type { VentInput } from "@/src/domain/vent-input";
import {
	formatClassifierInput,
	INTENT_CLASSIFIER_DEFINITION,
} from "./intent-classifier-definition";

export type IntentRanking = {
	/** The three most probable intents, best first. */
	topIntents: Intent[];
	/** The most probable intent, or "general" if its probability is below the threshold. */
	selectedIntent: Intent;
};

export type IntentRanker = (vent: VentInput) => IntentRanking;

const TOP_INTENT_COUNT = 3;
const SELECTION_THRESHOLD = 0.55;
/** A wrong end_contact reply does more harm than any other wrong reply. */
const END_CONTACT_THRESHOLD = 0.85;

export function createIntentRanker(model: LinearModel): IntentRanker {
	const classifyText = createTextClassifier(INTENT_CLASSIFIER_DEFINITION, model);
	return (vent) => {
		const predictions = classifyText(formatClassifierInput(vent));
		const [best] = predictions;
		return {
			topIntents: predictions.slice(0, TOP_INTENT_COUNT).map(({ className }) => className),
			selectedIntent:
				best && meetsThreshold(best) && isClassifiableText(vent.text) ? best.className : "general",
		};
	};
}

function meetsThreshold({ className, probability }: Prediction<Intent>): boolean {
	return probability >= (className === "end_contact" ? END_CONTACT_THRESHOLD : SELECTION_THRESHOLD);
}

/** Keeps the label, or a few chance matches in another language, from selecting an intent. */
function isClassifiableText(text: string): boolean {
	const hasKnownWord = tokenizeWords(text).some((word) => hasWordVector(stemWord(word)));
	return hasKnownWord && !isNonEnglishText(text);
}
