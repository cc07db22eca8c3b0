import { INTENTS } from "@/src/domain/intent";
import { buildPromptMessages } from "@/src/rewrite/model-prompt";

function countDistinctPrompts(isIntentConfirmed) {
	const prompts = INTENTS.map(
		(intent) => buildPromptMessages("No.", { intent, isIntentConfirmed })[0].content,
	);
	return new Set(prompts).size;
}

test("an unconfirmed intent does not change the prompt", () => {
	expect(countDistinctPrompts(false)).toBe(1);
});

test("each confirmed intent has its own prompt", () => {
	expect(countDistinctPrompts(true)).toBe(INTENTS.length);
});

test("the relationship and the generation do not change the prompt", () => {
	expect(buildPromptMessages("No.", { relationship: "work", generation: 4 })).toEqual(
		buildPromptMessages("No.", {}),
	);
});
