import { addScaledVector, sumValues, sumVectors } from "@/src/classification/vector-math";
import type { Sample } from "./softmax-regression";

const NAIVE_BAYES_FACTOR = 0.5;
/** The number of pseudo-samples that pull a rare feature towards the class prior. */
const SMOOTHING_COUNT = 15;
const MAX_SAMPLE_FRACTION = 0.9;

/**
 * Adds each feature's naive Bayes log-likelihood ratios to its weights, in place. Regression gives
 * little weight to a rare word whose samples other features already explain; naive Bayes keeps it.
 */
export function addNaiveBayesWeights(samples: Sample[]): void {
	// Vector components and the bias occur in nearly every sample, so their presence is no evidence.
	const sparseFeatures = [...countClassesByFeature(samples)].filter(
		([, classCounts]) => sumValues(classCounts) < samples.length * MAX_SAMPLE_FRACTION,
	);
	const classTotals = sumVectors(sparseFeatures.map(([, classCounts]) => classCounts));
	const priors = classTotals.map((classTotal) => classTotal / sumValues(classTotals));
	for (const [weights, classCounts] of sparseFeatures) {
		const logRatios = classCounts.map((classCount, index) =>
			Math.log(classCount / (priors[index] || 1) + SMOOTHING_COUNT),
		);
		const mean = sumValues(logRatios) / logRatios.length;
		for (const [index, logRatio] of logRatios.entries()) {
			weights[index] = (weights[index] ?? 0) + NAIVE_BAYES_FACTOR * (logRatio - mean);
		}
	}
}

function countClassesByFeature(samples: Sample[]): Map<Float64Array, number[]> {
	const classCountsByWeights = new Map<Float64Array, number[]>();
	for (const { features, targetProbabilities } of samples) {
		for (const { weights } of features) {
			const classCounts = classCountsByWeights.get(weights) ?? targetProbabilities.map(() => 0);
			addScaledVector(classCounts, targetProbabilities, 1);
			classCountsByWeights.set(weights, classCounts);
		}
	}
	return classCountsByWeights;
}
