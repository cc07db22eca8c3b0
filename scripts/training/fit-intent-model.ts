import type { LinearModel } from "@/src/classification/text-classifier";
import { INTENTS, type Intent } from "@/src/domain/intent";
import {
	formatClassifierInput,
	INTENT_CLASSIFIER_DEFINITION,
} from "@/src/rewrite/intent-ranking/intent-classifier-definition";
import { INTENT_CUES } from "@/src/rewrite/intent-ranking/intent-cues";
import type { LabelledVent } from "./labelled-vents";
import { type TrainingExample, type TrainingOptions, trainLinearModel } from "./train-linear-model";

const TRAINING_OPTIONS: TrainingOptions = {
	// Each feature adds about 37 bytes to the bundle.
	maxFeatureCount: 14_000,
	// meanMagnitude favors content words, which generalize across writing styles.
	scoreFeature: (weights, meanMagnitude) => Math.hypot(...weights) * meanMagnitude,
	epochCount: 20,
	initialLearningRate: 0.1,
	dropoutRate: 0.5,
};

export function fitIntentModel(vents: LabelledVent[]): LinearModel {
	const ventExamples = vents.map((vent) => ({
		text: formatClassifierInput(vent),
		classNames: vent.intents,
	}));
	const examples = [...ventExamples, ...INTENTS.flatMap(listCueExamples)];
	return trainLinearModel(INTENT_CLASSIFIER_DEFINITION, examples, TRAINING_OPTIONS);
}

/** Each cue phrase is also an example, which improves the ranking of very short vents. */
function listCueExamples(intent: Intent): TrainingExample<Intent>[] {
	if (intent === "general") return [];
	return INTENT_CUES[intent].split(",").map((text) => ({ text, classNames: [intent] }));
}
