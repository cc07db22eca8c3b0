import { computeSoftmax } from "@/src/classification/vector-math";

export type Sample = {
	/** weights is the feature's row of the model: one value for each class, shared by samples. */
	features: { weights: Float64Array; value: number }[];
	targetProbabilities: number[];
};

const EPOCH_COUNT = 8;
const INITIAL_LEARNING_RATE = 1;

/**
 * Minimizes cross-entropy by stochastic gradient descent, updating the weights in place. The small
 * EPOCH_COUNT is the only regularization.
 */
export function fitSoftmaxRegression(samples: Sample[]): void {
	const getRandom = createSeededRandom();
	const epochs = Array.from({ length: EPOCH_COUNT }, () => shuffleSamples(samples, getRandom));
	const steps = epochs.flat();
	for (const [stepIndex, sample] of steps.entries()) {
		applyGradientStep(sample, INITIAL_LEARNING_RATE * (1 - stepIndex / steps.length));
	}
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
