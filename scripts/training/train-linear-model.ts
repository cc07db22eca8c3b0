import { BIAS_FEATURE, extractFeatures, type Feature } from "@/src/classification/extract-features";
import { createConceptMatcher } from "@/src/classification/lexicon";
import type { ClassifierDefinition, LinearModel } from "@/src/classification/text-classifier";
import { addNaiveBayesWeights } from "./naive-bayes";
import { quantizeMatrix } from "./quantize-matrix";
import { fitSoftmaxRegression, type RegressionOptions } from "./softmax-regression";

/** classNames lists every acceptable class of text. */
export type TrainingExample<ClassName extends string> = { text: string; classNames: ClassName[] };

export type TrainingOptions = RegressionOptions & {
	maxFeatureCount: number;
	/** Ranks features for selection. meanMagnitude is the mean absolute value where one occurs. */
	scoreFeature: (weights: Float64Array, meanMagnitude: number) => number;
};

type EncodedExample = { features: Feature[]; targetProbabilities: number[] };

/** Deterministic. Fits all recurring features, then refits the maxFeatureCount best ones. */
export function trainLinearModel<ClassName extends string>(
	{ classNames, lexicon, conceptScale }: ClassifierDefinition<ClassName>,
	examples: TrainingExample<ClassName>[],
	options: TrainingOptions,
): LinearModel {
	const matchConcepts = createConceptMatcher(lexicon);
	const encodedExamples = examples.map((example) => ({
		features: extractFeatures(example.text, matchConcepts, conceptScale),
		targetProbabilities: classNames.map((className) =>
			example.classNames.includes(className) ? 1 / example.classNames.length : 0,
		),
	}));
	const selectedNames = selectFeatures(encodedExamples, options);
	const weightsByFeature = fitWeights(encodedExamples, selectedNames, options);
	return {
		featureNames: [...weightsByFeature.keys()].join("\n"),
		weights: quantizeMatrix([...weightsByFeature.values()].map((weights) => [...weights])),
	};
}

/** Returns the mean absolute value of each feature that occurs in more than one example. */
function computeMeanMagnitudes(examples: EncodedExample[]): Map<string, number> {
	const totalsByFeature = new Map<string, { sum: number; count: number }>();
	for (const { name, value } of examples.flatMap(({ features }) => features)) {
		const { sum, count } = totalsByFeature.get(name) ?? { sum: 0, count: 0 };
		totalsByFeature.set(name, { sum: sum + Math.abs(value), count: count + 1 });
	}
	const recurringTotals = [...totalsByFeature].filter(([, { count }]) => count > 1);
	return new Map(recurringTotals.map(([name, { sum, count }]) => [name, sum / count]));
}

function fitWeights(
	examples: EncodedExample[],
	featureNames: Set<string>,
	options: RegressionOptions,
): Map<string, Float64Array> {
	const weightsByFeature = new Map<string, Float64Array>();
	const samples = examples.map(({ features, targetProbabilities }) => ({
		features: features
			.filter(({ name }) => featureNames.has(name))
			.map(({ name, value }) => {
				const weights = weightsByFeature.get(name) ?? new Float64Array(targetProbabilities.length);
				weightsByFeature.set(name, weights);
				return { weights, value };
			}),
		targetProbabilities,
	}));
	fitSoftmaxRegression(samples, options);
	addNaiveBayesWeights(samples);
	return weightsByFeature;
}

function selectFeatures(examples: EncodedExample[], options: TrainingOptions): Set<string> {
	const magnitudeByFeature = computeMeanMagnitudes(examples);
	const names = [...fitWeights(examples, new Set(magnitudeByFeature.keys()), options)]
		.filter(([name]) => name !== BIAS_FEATURE.name)
		.map(([name, weights]) => ({
			name,
			score: options.scoreFeature(weights, magnitudeByFeature.get(name) ?? 0),
		}))
		.sort((first, second) => second.score - first.score)
		.map(({ name }) => name);
	// The bias is always selected, since it alone ranks a text that has no known word.
	return new Set([BIAS_FEATURE.name, ...names.slice(0, options.maxFeatureCount - 1)]);
}
