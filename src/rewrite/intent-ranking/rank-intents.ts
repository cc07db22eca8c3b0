import { isNonEnglishText } from "@/src/classification/detect-non-english";
import { createTextClassifier, type TextClassifier } from "@/src/classification/text-classifier";
import type { Intent } from "@/src/domain/intent";
import type { VentInput } from "@/src/domain/vent-input";
import { INTENT_CLASSIFIER_DEFINITION } from "./intent-classifier-definition";
import model from "./intent-model.generated.json";

export type IntentRanking = {
	/** The three most probable intents, best first. */
	topIntents: Intent[];
	/** The most probable intent, or "general" if its probability is below the threshold. */
	selectedIntent: Intent;
};

let classifyText: TextClassifier<Intent> | undefined;

export function rankIntents({ text, label }: VentInput): IntentRanking {
	classifyText ??= createTextClassifier(INTENT_CLASSIFIER_DEFINITION, model);
	const predictions = classifyText(`${label ?? ""}\n${text}`);
	const [best] = predictions;
	const threshold = best?.className === "end_contact" ? 0.7 : 0.5;
	const isConfident = best && best.probability >= threshold && !isNonEnglishText(text);
	return {
		topIntents: predictions.slice(0, 3).map(({ className }) => className),
		selectedIntent: isConfident ? best.className : "general",
	};
}
