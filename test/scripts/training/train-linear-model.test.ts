import { trainLinearModel } from "@/scripts/training/train-linear-model";
import { createTextClassifier } from "@/src/classification/text-classifier";

const definition = {
	classNames: ["food", "travel"],
	lexicon: { vehicle: "train, bus, zorbcraft" },
};
const examples = [
	{ text: "fresh bread", classNames: ["food"] },
	{ text: "cheese soup", classNames: ["food"] },
	{ text: "train ticket", classNames: ["travel"] },
	{ text: "airport bus", classNames: ["travel"] },
];
const model = trainLinearModel(definition, examples, 200);
const classifyText = createTextClassifier(definition, model);

test("training twice gives the same model", () => {
	expect(trainLinearModel(definition, examples, 200)).toEqual(model);
});

test("the model has at most maxFeatureCount features", () => {
	expect(trainLinearModel(definition, examples, 10).featureNames.split("\n")).toHaveLength(10);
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
