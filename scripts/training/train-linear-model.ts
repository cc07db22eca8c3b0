import { extractFeatures } from "@/src/classification/extract-features";
import { createConceptMatcher } from "@/src/classification/lexicon";
import type { ClassifierDefinition, LinearModel } from "@/src/classification/text-classifier";
import { quantizeMatrix } from "./quantize-matrix";
import { fitSoftmaxRegression } from "./softmax-regression";

/** classNames lists every acceptable class of text. */
export type TrainingExample<ClassName extends string> = { text: string; classNames: ClassName[] };

/** Deterministic. The model keeps the maxFeatureCount features with the largest weights. */
export function trainLinearModel<ClassName extends string>(
	{ classNames, lexicon }: ClassifierDefinition<ClassName>,
	examples: TrainingExample<ClassName>[],
	maxFeatureCount: number,
): LinearModel {
	const matchConcepts = createConceptMatcher(lexicon);
	const weightsByFeature = new Map<string, Float64Array>();
	const samples = examples.map((example) => ({
		features: extractFeatures(example.text, matchConcepts).map(({ name, value }) => {
			const weights = weightsByFeature.get(name) ?? new Float64Array(classNames.length);
			weightsByFeature.set(name, weights);
			return { weights, value };
		}),
		targetProbabilities: classNames.map((className) =>
			example.classNames.includes(className) ? 1 / example.classNames.length : 0,
		),
	}));
	fitSoftmaxRegression(samples);

	const rows = [...weightsByFeature]
		.map(([name, weights]) => ({ name, weights: [...weights], norm: Math.hypot(...weights) }))
		.sort((first, second) => second.norm - first.norm)
		.slice(0, maxFeatureCount);
	return {
		featureNames: rows.map(({ name }) => name).join("\n"),
		weights: quantizeMatrix(rows.map(({ weights }) => weights)),
	};
}
