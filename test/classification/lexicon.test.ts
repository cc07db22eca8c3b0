import { createConceptMatcher } from "@/src/classification/lexicon";
import { tokenizeStems } from "@/src/classification/tokenize";

const matchConcepts = createConceptMatcher({
	money: "pay, cash",
	repayment: "pay me back",
	refusal: "won't",
	borrowing: "use|wear my coat",
	relocation: "help ... move, help her move",
});

test.each([
	["matches an inflection", "paying", ["money"]],
	["matches overlapping phrases", "pay me back", ["money", "repayment"]],
	["matches a contraction in its long form", "I will not", ["refusal"]],
	["reports each occurrence", "cash, more cash", ["money", "money"]],
	["matches an inflection of any alternative", "wearing my coat", ["borrowing"]],
	["matches a gap of no words", "help move", ["relocation"]],
	["matches a gap of three words", "help my little sister move", ["relocation"]],
	["ignores a gap of four words", "help my lazy little sister move", []],
	["reports a concept once for phrases with one start index", "help her move", ["relocation"]],
	["ignores part of a phrase", "call me back", []],
	["ignores part of a word", "cashew", []],
])("%s", (_, text, expected) => {
	expect(matchConcepts(tokenizeStems(text))).toEqual(expected);
});
