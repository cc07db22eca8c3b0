import { trainLinearModel } from "@/scripts/training/train-linear-model";
import { createTextClassifier } from "@/src/classification/text-classifier";

const definition = {
	classNames: ["food", "travel"],
	lexicon: { vehicle: "train, bus, zorbcraft" },
	conceptScale: 1,
};
const examples = [
	{ text: "fresh bread", classNames: ["food"] },
	{ text: "cheese soup", classNames: ["food"] },
	{ text: "train ticket", classNames: ["travel"] },
	{ text: "airport bus", classNames: ["travel"] },
];
const options = {
	maxFeatureCount: 200,
	scoreFeature: (weights) => Math.max(...weights),
	epochCount: 8,
	initialLearningRate: 1,
	dropoutRate: 0.2,
};
const model = trainLinearModel(definition, examples, options);
const classifyText = createTextClassifier(definition, model);

test("training twice gives the same model", () => {
	expect(trainLinearModel(definition, examples, options)).toEqual(model);
});

test("the model has at most maxFeatureCount features", () => {
	const { featureNames } = trainLinearModel(definition, examples, {
		...options,
		maxFeatureCount: 10,
	});

	expect(featureNames.split("\n")).toHaveLength(10);
});

test("feature selection keeps the bias", () => {
	const { featureNames } = trainLinearModel(definition, examples, {
		...options,
		maxFeatureCount: 1,
	});

	expect(featureNames).toBe("bias");
});

test("an unseen word is classified by its word vector", () => {
	expect(classifyText("flight")[0].className).toBe("travel");
});

test("an unseen word without a vector is classified by its concept", () => {
	expect(classifyText("zorbcraft")[0].className).toBe("travel");
});

test("the probabilities of all classes sum to 1", () => {
	const [first, second] = classifyText("butter");

	expect(first.probability + second.probability).toBeCloseTo(1);
});
