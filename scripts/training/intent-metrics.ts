import type { IntentRanking } from "@/src/rewrite/intent-ranking/rank-intents";
import type { LabelledVent } from "./labelled-vents";

export type RankedVent = LabelledVent & IntentRanking;

const MAX_SHORT_TEXT_LENGTH = 80;

/** Reports aggregate figures only, so that the texts of a validation file stay unseen. */
export function formatIntentReport(vents: RankedVent[]): string {
	const shortVents = vents.filter(({ text }) => text.length <= MAX_SHORT_TEXT_LENGTH);
	return [
		formatSection("All vents", vents),
		formatSection(`Vents of at most ${MAX_SHORT_TEXT_LENGTH} characters`, shortVents),
	].join("\n\n");
}

function formatSection(title: string, vents: RankedVent[]): string {
	return [
		title,
		`Top-1 accuracy: ${formatRate(vents, (vent) => isCorrectWithinRank(vent, 1))}`,
		`Top-3 accuracy: ${formatRate(vents, (vent) => isCorrectWithinRank(vent, 3))}`,
		`Specific intent selected: ${formatRate(vents, hasSpecificSelection)}`,
		`Precision when selected: ${formatRate(vents.filter(hasSpecificSelection), isSelectionCorrect)}`,
	].join("\n");
}

function isCorrectWithinRank({ topIntents, intents }: RankedVent, rank: number): boolean {
	return topIntents.slice(0, rank).some((intent) => intents.includes(intent));
}

function hasSpecificSelection({ selectedIntent }: RankedVent): boolean {
	return selectedIntent !== "general";
}

function isSelectionCorrect({ selectedIntent, intents }: RankedVent): boolean {
	return intents.includes(selectedIntent);
}

function formatRate(vents: RankedVent[], predicate: (vent: RankedVent) => boolean): string {
	if (vents.length === 0) return "n/a";
	const count = vents.filter(predicate).length;
	return `${((100 * count) / vents.length).toFixed(1)}% (${count}/${vents.length})`;
}
