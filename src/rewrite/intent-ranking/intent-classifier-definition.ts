import type { ClassifierDefinition } from "@/src/classification/text-classifier";
import { INTENTS, type Intent } from "@/src/domain/intent";
import type { VentInput } from "@/src/domain/vent-input";
import { INTENT_CUES } from "./intent-cues";
import { INTENT_TOPICS } from "./intent-topics";
import { ATTENTION_PATTERNS } from "./patterns/attention-patterns";
import { HOME_PATTERNS } from "./patterns/home-patterns";
import { OBLIGATION_PATTERNS } from "./patterns/obligation-patterns";
import { PLAN_PATTERNS } from "./patterns/plan-patterns";
import { RELATIONSHIP_PATTERNS } from "./patterns/relationship-patterns";
import { SPEECH_PATTERNS } from "./patterns/speech-patterns";
import { VENT_CONCEPTS } from "./vent-concepts";

export const INTENT_CLASSIFIER_DEFINITION: ClassifierDefinition<Intent> = {
	classNames: INTENTS,
	lexicon: {
		...INTENT_CUES,
		...INTENT_TOPICS,
		...VENT_CONCEPTS,
		...ATTENTION_PATTERNS,
		...HOME_PATTERNS,
		...OBLIGATION_PATTERNS,
		...PLAN_PATTERNS,
		...RELATIONSHIP_PATTERNS,
		...SPEECH_PATTERNS,
	},
	conceptScale: 1,
};

/** The label, such as "my boss", is classified as the first sentence of the vent. */
export function formatClassifierInput({ text, label }: VentInput): string {
	return `${label ?? ""}\n${text}`;
}
