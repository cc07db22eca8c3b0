import { createConceptMatcher } from "@/src/classification/lexicon";
import { tokenizeStems } from "@/src/classification/tokenize";

const matchConcepts = createConceptMatcher({
	money: "pay, cash",
	repayment: "pay me back",
	refusal: "won't",
});

test.each([
	["matches an inflection", "paying", ["money"]],
	["matches overlapping phrases", "pay me back", ["money", "repayment"]],
	["matches a contraction in its long form", "I will not", ["refusal"]],
	["reports each occurrence", "cash, more cash", ["money", "money"]],
	["ignores part of a phrase", "call me back", []],
	["ignores part of a word", "cashew", []],
])("%s", (_, text, expected) => {
	expect(matchConcepts(tokenizeStems(text))).toEqual(expected);
});
