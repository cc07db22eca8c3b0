import { quantizeMatrix } from "@/scripts/training/quantize-matrix";
import { INTENTS } from "@/src/domain/intent";
import { createIntentRanker } from "@/src/rewrite/intent-ranking/create-intent-ranker";

/** Ranks "stop" with a one-feature model that gives intent the stated probability. */
function rankWithProbability(intent, probability) {
	const logit = Math.log((probability * (INTENTS.length - 1)) / (1 - probability));
	const weights = quantizeMatrix([INTENTS.map((name) => (name === intent ? logit : 0))]);
	return createIntentRanker({ featureNames: "s:stop", weights })({ text: "stop", label: null });
}

test("an intent above the threshold is selected", () => {
	expect(rankWithProbability("decline_loan", 0.8).selectedIntent).toBe("decline_loan");
});

test("an intent below the threshold is ranked first but not selected", () => {
	const { topIntents, selectedIntent } = rankWithProbability("decline_loan", 0.4);

	expect([topIntents[0], selectedIntent]).toEqual(["decline_loan", "general"]);
});

test("end_contact is not selected at a probability that suffices for other intents", () => {
	expect(rankWithProbability("end_contact", 0.8).selectedIntent).toBe("general");
});

test("end_contact is selected above its own threshold", () => {
	expect(rankWithProbability("end_contact", 0.9).selectedIntent).toBe("end_contact");
});
