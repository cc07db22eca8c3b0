import { countOccurrences } from "@/src/classification/count-occurrences";
import { extractFeatures, type Feature } from "@/src/classification/extract-features";
import { createConceptMatcher } from "@/src/classification/lexicon";
import type { ClassifierDefinition, LinearModel } from "@/src/classification/text-classifier";
import { addNaiveBayesWeights } from "./naive-bayes";
import { quantizeMatrix } from "./quantize-matrix";
import { fitSoftmaxRegression } from "./softmax-regression";

/** classNames lists every acceptable class of text. */
export type TrainingExample<ClassName extends string> = { text: string; classNames: ClassName[] };

type EncodedExample = { features: Feature[]; targetProbabilities: number[] };

/** Deterministic. Fits all recurring features, then refits the maxFeatureCount largest ones. */
export function trainLinearModel<ClassName extends string>(
	{ classNames, lexicon }: ClassifierDefinition<ClassName>,
	examples: TrainingExample<ClassName>[],
	maxFeatureCount: number,
): LinearModel {
	const matchConcepts = createConceptMatcher(lexicon);
	const encodedExamples = examples.map((example) => ({
		features: extractFeatures(example.text, matchConcepts),
		targetProbabilities: classNames.map((className) =>
			example.classNames.includes(className) ? 1 / example.classNames.length : 0,
		),
	}));
	const candidateWeights = fitWeights(encodedExamples, selectRecurringFeatures(encodedExamples));
	const selectedNames = selectLargestFeatures(candidateWeights, maxFeatureCount);
	const weightsByFeature = fitWeights(encodedExamples, selectedNames);
	return {
		featureNames: [...weightsByFeature.keys()].join("\n"),
		weights: quantizeMatrix([...weightsByFeature.values()].map((weights) => [...weights])),
	};
}

function selectRecurringFeatures(examples: EncodedExample[]): Set<string> {
	const names = examples.flatMap(({ features }) => features.map(({ name }) => name));
	const entries = [...countOccurrences(names)].filter(([, count]) => count > 1);
	return new Set(entries.map(([name]) => name));
}

function fitWeights(
	examples: EncodedExample[],
	featureNames: Set<string>,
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
	fitSoftmaxRegression(samples);
	addNaiveBayesWeights(samples);
	return weightsByFeature;
}

function selectLargestFeatures(
	weightsByFeature: Map<string, Float64Array>,
	count: number,
): Set<string> {
	const names = [...weightsByFeature]
		.map(([name, weights]) => ({ name, norm: Math.hypot(...weights) }))
		.sort((first, second) => second.norm - first.norm)
		.map(({ name }) => name);
	return new Set(names.slice(0, count));
}
