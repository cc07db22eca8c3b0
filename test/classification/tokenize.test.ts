import { stemWord, tokenizeSentences, tokenizeWords } from "@/src/classification/tokenize";

describe("tokenizeWords", () => {
	test.each([
		["folds case and accents", "My FIANCÉ", ["my", "fiance"]],
		["expands a contraction with a curly apostrophe", "I don’t", ["i", "do", "not"]],
		["expands a contraction without an apostrophe", "cant", ["can", "not"]],
		["drops a possessive suffix", "sister's car", ["sister", "car"]],
		["replaces informal spellings", "ur bf", ["your", "boyfriend"]],
		["shortens an elongated letter", "stoppppp", ["stop"]],
		["generalizes an amount of money", "£1,200.50", ["$", "0"]],
		["ignores emoji and punctuation", "😡?!", []],
		["keeps a word that names an Object property", "constructor", ["constructor"]],
	])("%s", (_, text, expected) => {
		expect(tokenizeWords(text)).toEqual(expected);
	});
});

describe("stemWord", () => {
	test.each([
		["invite", "inviting"],
		["cancel", "cancelled"],
		["reply", "replies"],
		["boss", "bosses"],
		["owe", "owed"],
		["take", "took"],
	])("gives %s and %s one stem", (word, inflection) => {
		expect(stemWord(inflection)).toBe(stemWord(word));
	});

	test.each([
		["note", "not"],
		["evening", "even"],
		["borrowed", "borrow"],
	])("gives %s and %s different stems", (word, unrelatedWord) => {
		expect(stemWord(word)).not.toBe(stemWord(unrelatedWord));
	});
});

describe("tokenizeSentences", () => {
	test("splits at end punctuation and line breaks", () => {
		expect(tokenizeSentences("No!! Stop.\n\nnow")).toEqual([["no"], ["stop"], ["now"]]);
	});

	test("does not split at a decimal point", () => {
		expect(tokenizeSentences("pay 2.50 now")).toHaveLength(1);
	});
});
