import type { Lexicon } from "@/src/classification/lexicon";
import type { ClassifierDefinition } from "@/src/classification/text-classifier";
import { SAFETY_CONCERNS, type SafetyConcern } from "../safety-concern";
import { ABUSE_CUES } from "./abuse-cues";
import { CONTEXT_CUES } from "./context-cues";
import { SELF_HARM_CUES } from "./self-harm-cues";

/** These unions give weight to a cue whose own concept has few training examples. */
export const RISK_CUES: Lexicon = {
	anySelfHarmCue: Object.values(SELF_HARM_CUES).join(","),
	anyAbuseCue: Object.values(ABUSE_CUES).join(","),
};

export const SAFETY_CLASSIFIER_DEFINITION: ClassifierDefinition<SafetyConcern | "none"> = {
	classNames: [...SAFETY_CONCERNS, "none"],
	lexicon: { ...SELF_HARM_CUES, ...ABUSE_CUES, ...RISK_CUES, ...CONTEXT_CUES },
	conceptScale: 0.35,
};
