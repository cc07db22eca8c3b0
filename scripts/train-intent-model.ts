import { writeFileSync } from "node:fs";
import { INTENT_CLASSIFIER_DEFINITION } from "@/src/rewrite/intent-ranking/intent-classifier-definition";
import { readTrainingVents } from "./training/labelled-vents";
import { trainLinearModel } from "./training/train-linear-model";

const OUTPUT_PATH = "src/rewrite/intent-ranking/intent-model.generated.json";
const MAX_FEATURE_COUNT = 9000;

const examples = readTrainingVents().map(({ text, label, intents }) => ({
	text: `${label ?? ""}\n${text}`,
	classNames: intents,
}));
const model = trainLinearModel(INTENT_CLASSIFIER_DEFINITION, examples, MAX_FEATURE_COUNT);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(model)}\n`);
console.log(`Trained on ${examples.length} vents and wrote ${OUTPUT_PATH}`);
