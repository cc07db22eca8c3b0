import { writeFileSync } from "node:fs";
import { fitIntentModel } from "./training/fit-intent-model";
import { readTrainingVents } from "./training/labelled-vents";

const OUTPUT_PATH = "src/rewrite/intent-ranking/intent-model.generated.json";

const vents = readTrainingVents();
writeFileSync(OUTPUT_PATH, `${JSON.stringify(fitIntentModel(vents))}\n`);
console.log(`Trained on ${vents.length} vents and wrote ${OUTPUT_PATH}`);
