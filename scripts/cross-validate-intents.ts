import { createIntentRanker } from "@/src/rewrite/intent-ranking/create-intent-ranker";
import { fitIntentModel } from "./training/fit-intent-model";
import { formatIntentReport, type RankedVent } from "./training/intent-metrics";
import { readTrainingVents } from "./training/labelled-vents";

const FOLD_COUNT = 4;

const vents = readTrainingVents();

function rankHeldOutFold(fold: number): RankedVent[] {
	const trainingVents = vents.filter((_, index) => index % FOLD_COUNT !== fold);
	const heldOutVents = vents.filter((_, index) => index % FOLD_COUNT === fold);
	const rankIntents = createIntentRanker(fitIntentModel(trainingVents));
	return heldOutVents.map((vent) => ({ ...vent, ...rankIntents(vent) }));
}

const rankedFolds = Array.from({ length: FOLD_COUNT }, (_, fold) => rankHeldOutFold(fold));
console.log(formatIntentReport(rankedFolds.flat()));
