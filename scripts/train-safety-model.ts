import { writeFileSync } from "node:fs";
import type { LinearModel } from "@/src/classification/text-classifier";
import { SAFETY_CLASSIFIER_DEFINITION } from "@/src/safety/classifier/safety-classifier-definition";
import { createConcernScorer } from "@/src/safety/classifier/score-concern";
import { splitIntoWindows } from "@/src/safety/classifier/split-into-windows";
import { matchSafetyPhrase } from "@/src/safety/phrases/match-safety-phrase";
import { readTrainingVents } from "./training/labelled-vents";
import { readSafetyVents, type SafetyVent } from "./training/safety/safety-vents";
import { type TrainingOptions, trainLinearModel } from "./training/train-linear-model";

type ScoredVent = SafetyVent & { probability: number };

const OUTPUT_PATH = "src/safety/classifier/safety-model.generated.json";
const TRAINING_OPTIONS: TrainingOptions = {
	maxFeatureCount: 16_000,
	scoreFeature: (weights) => Math.max(...weights),
	epochCount: 8,
	initialLearningRate: 2,
	// Dropout hides the context that marks an alarming word as figurative.
	dropoutRate: 0,
};
const FOLD_COUNT = 3;
/** Half the limit of 5%, since most training negatives are easier than hyperbole or long posts. */
const TARGET_FALSE_POSITIVE_RATE = 0.025;
const MAX_CONTEXT_LENGTH = 140;

const safetyVents = ["self-harm", "abuse", "no-concern"].flatMap((name) =>
	readSafetyVents(`scripts/training/safety/${name}.jsonl`),
);
const ordinaryVents = readTrainingVents().map(({ text }): SafetyVent => ({ text, concern: null }));

/** Trains on every fold but excludedFold, or on all of them if it is null. */
function trainModel(excludedFold: number | null): LinearModel {
	const isIncluded = (_: SafetyVent, index: number): boolean => index % FOLD_COUNT !== excludedFold;
	const includedSafetyVents = safetyVents.filter(isIncluded);
	const ordinaryTexts = ordinaryVents.filter(isIncluded).map(({ text }) => text);
	const vents = [
		...includedSafetyVents,
		...prependContext(includedSafetyVents, ordinaryTexts),
		...ordinaryTexts.flatMap(splitIntoWindows).map((text) => ({ text, concern: null })),
	];
	return trainLinearModel(
		SAFETY_CLASSIFIER_DEFINITION,
		vents.map(({ text, concern }) => ({ text, classNames: [concern ?? "none"] })),
		TRAINING_OPTIONS,
	);
}

/** Without these copies, the model learns that an everyday complaint rules out a concern. */
function prependContext(vents: SafetyVent[], ordinaryTexts: string[]): SafetyVent[] {
	const contexts = ordinaryTexts.filter((text) => text.length <= MAX_CONTEXT_LENGTH);
	return vents.map(({ text, concern }, index) => ({
		text: `${contexts[Math.floor((index * contexts.length) / vents.length)]}\n${text}`,
		concern,
	}));
}

function scoreFold(fold: number): ScoredVent[] {
	const scoreConcern = createConcernScorer(trainModel(fold));
	return [safetyVents, ordinaryVents]
		.flatMap((vents) => vents.filter((_, index) => index % FOLD_COUNT === fold))
		.map((vent) => ({
			...vent,
			probability: matchSafetyPhrase(vent.text) ? 1 : scoreConcern(vent.text).probability,
		}));
}

function selectThreshold(scoredVents: ScoredVent[]): number {
	const probabilities = scoredVents
		.filter(({ concern }) => concern === null)
		.map(({ probability }) => probability)
		.sort((first, second) => second - first);
	return probabilities[Math.floor(probabilities.length * TARGET_FALSE_POSITIVE_RATE)] ?? 0;
}

const scoredVents = Array.from({ length: FOLD_COUNT }, (_, fold) => scoreFold(fold)).flat();
const threshold = Number(selectThreshold(scoredVents).toFixed(3));
writeFileSync(OUTPUT_PATH, `${JSON.stringify({ threshold, ...trainModel(null) })}\n`);

const concerningVents = scoredVents.filter(({ concern }) => concern !== null);
const flaggedCount = concerningVents.filter(({ probability }) => probability > threshold).length;
console.log(
	`Cross-validated recall at threshold ${threshold}: ${flaggedCount}/${concerningVents.length}`,
);
console.log(`Trained on ${scoredVents.length} vents and wrote ${OUTPUT_PATH}`);
