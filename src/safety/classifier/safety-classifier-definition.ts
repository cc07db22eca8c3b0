import type { ClassifierDefinition } from "@/src/classification/text-classifier";
import { SAFETY_CONCERNS, type SafetyConcern } from "../safety-concern";
import { ABUSE_CUES } from "./abuse-cues";
import { CONTEXT_CUES } from "./context-cues";
import { SELF_HARM_CUES } from "./self-harm-cues";

export type SafetyClass = SafetyConcern | "none";

export const SAFETY_CLASSIFIER_DEFINITION: ClassifierDefinition<SafetyClass> = {
	classNames: [...SAFETY_CONCERNS, "none"],
	lexicon: { ...SELF_HARM_CUES, ...ABUSE_CUES, ...CONTEXT_CUES },
};
