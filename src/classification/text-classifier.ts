import { extractFeatures } from "./extract-features";
import { createConceptMatcher, type Lexicon } from "./lexicon";
import { addMatrixRow, indexRowKeys, type QuantizedMatrix } from "./quantized-matrix";
import { computeSoftmax } from "./vector-math";

/** What training and inference share. A change to any field requires retraining. */
export type ClassifierDefinition<ClassName extends string> = {
	classNames: readonly ClassName[];
	lexicon: Lexicon;
	/** The scale of the lexicon's features, relative to the stem features. */
	conceptScale: number;
};

/** weights has a row for each line of featureNames and a column for each class. */
export type LinearModel = { featureNames: string; weights: QuantizedMatrix };

export type Prediction<ClassName extends string> = { className: ClassName; probability: number };

/** Returns a prediction for every class, most probable first. */
export type TextClassifier<ClassName extends string> = (text: string) => Prediction<ClassName>[];

/** Indexes the model and the lexicon, so call it once and on first use. */
export function createTextClassifier<ClassName extends string>(
	{ classNames, lexicon, conceptScale }: ClassifierDefinition<ClassName>,
	model: LinearModel,
): TextClassifier<ClassName> {
	const matchConcepts = createConceptMatcher(lexicon);
	const rowIndexByFeature = indexRowKeys(model.featureNames);

	return (text) => {
		const logits = classNames.map(() => 0);
		for (const { name, value } of extractFeatures(text, matchConcepts, conceptScale)) {
			const rowIndex = rowIndexByFeature.get(name);
			if (rowIndex === undefined) continue;
			addMatrixRow(logits, model.weights, { rowIndex, factor: value });
		}
		const probabilities = computeSoftmax(logits);
		return classNames
			.map((className, index) => ({ className, probability: probabilities[index] ?? 0 }))
			.sort((first, second) => second.probability - first.probability);
	};
}
