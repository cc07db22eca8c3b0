import type { ClassifierDefinition } from "@/src/classification/text-classifier";
import { INTENTS, type Intent } from "@/src/domain/intent";
import type { VentInput } from "@/src/domain/vent-input";
import { INTENT_CUES } from "./intent-cues";
import { INTENT_TOPICS } from "./intent-topics";
import { VENT_CONCEPTS } from "./vent-concepts";

export const INTENT_CLASSIFIER_DEFINITION: ClassifierDefinition<Intent> = {
	classNames: INTENTS,
	lexicon: { ...INTENT_CUES, ...INTENT_TOPICS, ...VENT_CONCEPTS },
};

/** The label, such as "my boss", is classified as the first sentence of the vent. */
export function formatClassifierInput({ text, label }: VentInput): string {
	return `${label ?? ""}\n${text}`;
}
