import { readTrainingVents } from "@/scripts/training/labelled-vents";
import { INTENTS } from "@/src/domain/intent";

const trainingVents = readTrainingVents();
const trainingTexts = new Set(trainingVents.map(({ text }) => text.toLowerCase()));

test.each(INTENTS)("%s has at least 100 training vents", (intent) => {
	const ventCount = trainingVents.filter(({ intents }) => intents[0] === intent).length;

	expect(ventCount).toBeGreaterThanOrEqual(100);
});

test("no training vent is repeated", () => {
	expect(trainingTexts.size).toBe(trainingVents.length);
});
