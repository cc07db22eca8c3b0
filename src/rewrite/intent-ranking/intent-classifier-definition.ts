import type { ClassifierDefinition } from "@/src/classification/text-classifier";
import { INTENTS, type Intent } from "@/src/domain/intent";

export const INTENT_CLASSIFIER_DEFINITION: ClassifierDefinition<Intent> = {
	classNames: INTENTS,
	lexicon: {},
};
