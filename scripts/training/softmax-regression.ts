import { computeSoftmax } from "@/src/classification/vector-math";

export type Sample = {
	/** weights is the feature's row of the model: one value for each class, shared by samples. */
	features: { weights: Float64Array; value: number }[];
	targetProbabilities: number[];
};

export type RegressionOptions = {
	epochCount: number;
	/** Decays linearly to 0. */
	initialLearningRate: number;
	/** The probability that a gradient step ignores a feature. */
	dropoutRate: number;
};

/** Minimizes cross-entropy by stochastic gradient descent, updating the weights in place. */
export function fitSoftmaxRegression(
	samples: Sample[],
	{ epochCount, initialLearningRate, dropoutRate }: RegressionOptions,
): void {
	const getRandom = createSeededRandom();
	const epochs = Array.from({ length: epochCount }, () => shuffleSamples(samples, getRandom));
	const steps = epochs.flat();
	for (const [stepIndex, sample] of steps.entries()) {
		const learningRate = initialLearningRate * (1 - stepIndex / steps.length);
		applyGradientStep(applyDropout(sample, dropoutRate, getRandom), learningRate);
	}
}

function applyDropout(
	{ features, targetProbabilities }: Sample,
	dropoutRate: number,
	getRandom: () => number,
): Sample {
	return {
		features: features
			.filter(() => getRandom() >= dropoutRate)
			.map(({ weights, value }) => ({ weights, value: value / (1 - dropoutRate) })),
		targetProbabilities,
	};
}

function applyGradientStep({ features, targetProbabilities }: Sample, learningRate: number): void {
	const logits = new Float64Array(targetProbabilities.length);
	for (const { weights, value } of features) {
		for (let index = 0; index < weights.length; index++) {
			logits[index] = (logits[index] ?? 0) + value * (weights[index] ?? 0);
		}
	}
	const errors = new Float64Array(computeSoftmax([...logits])).map(
		(probability, index) => probability - (targetProbabilities[index] ?? 0),
	);
	for (const { weights, value } of features) {
		for (let index = 0; index < weights.length; index++) {
			weights[index] = (weights[index] ?? 0) - learningRate * value * (errors[index] ?? 0);
		}
	}
}

function shuffleSamples(samples: Sample[], getRandom: () => number): Sample[] {
	return samples
		.map((sample) => ({ sample, sortKey: getRandom() }))
		.sort((first, second) => first.sortKey - second.sortKey)
		.map(({ sample }) => sample);
}

/** The Park-Miller generator. Math.random has no seed, and training must be reproducible. */
function createSeededRandom(): () => number {
	const modulus = 2 ** 31 - 1;
	let state = 1;
	return () => {
		state = (state * 48271) % modulus;
		return state / modulus;
	};
}
