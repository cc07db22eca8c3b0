import { normalizeText } from "@/src/domain/text";
import { INFORMAL_SPELLINGS } from "./informal-spellings";

const SENTENCE_BOUNDARY = /[.!?]+(?:\s|$)|\n/;
const TOKEN = /[a-z]+(?:'[a-z]+)?|\d+(?:[.,:]\d+)*|\p{Sc}/gu;
const LETTER = /[a-z]/;
const DIGIT = /\d/;
const ELONGATED_LETTER = /([a-z])\1{2,}/g;
const CONTRACTION = /^([a-z]+?)(n't|'[a-z]+)$/;
const INFLECTION = /(?<=[a-z]{3})(?:ing|(?<!e)ed|(?<![su])s)$/;
const FINAL_E = /(?<=[a-z]{3})e$/;
const DOUBLED_FINAL_LETTER = /(?<=[a-z]{2}([a-z]))\1$/;
const FINAL_I = /(?<=[a-z]{2})i$/;

/**
 * Words that the suffix rules would miss ("told"), or merge with a word that means something else:
 * "note" and "not", or "borrowed" (a debt) and "borrow" (a request).
 */
const IRREGULAR_STEMS = new Map([
	["note", "note"],
	["notes", "note"],
	["news", "news"],
	["evening", "evening"],
	["evenings", "evening"],
	["parenting", "parenting"],
	["outing", "outing"],
	["outed", "outed"],
	["here", "here"],
	["care", "care"],
	["cares", "care"],
	["feelings", "feelings"],
	["going", "go"],
	["goes", "go"],
	["doing", "do"],
	["using", "use"],
	["used", "use"],
	["owed", "owe"],
	["borrowed", "borrowed"],
	["loaned", "loaned"],
	["went", "go"],
	["told", "tell"],
	["took", "tak"],
	["taken", "tak"],
	["gave", "giv"],
	["given", "giv"],
	["came", "com"],
	["ate", "eat"],
	["eaten", "eat"],
	["wore", "wear"],
	["stole", "steal"],
	["stolen", "steal"],
	["drank", "drink"],
	["drove", "driv"],
	["brought", "bring"],
	["bought", "buy"],
	["kept", "keep"],
	["made", "mak"],
	["sent", "send"],
	["spent", "spend"],
	["felt", "feel"],
	["slept", "sleep"],
	["spoke", "speak"],
	["children", "kid"],
	["child", "kid"],
	["mother", "mom"],
	["father", "dad"],
]);

const WORD_BY_CONTRACTION_SUFFIX = new Map([
	["n't", "not"],
	["'m", "am"],
	["'re", "are"],
	["'ve", "have"],
	["'ll", "will"],
	["'d", "would"],
]);

const WORDS_BY_INFORMAL_SPELLING = new Map(
	Object.entries(INFORMAL_SPELLINGS).flatMap(([standardSpelling, informalSpellings]) =>
		informalSpellings.split(" ").map((spelling) => [spelling, standardSpelling.split(" ")]),
	),
);

/** Returns lowercase Latin words. Every number becomes "0", and every currency symbol "$". */
export function tokenizeWords(text: string): string[] {
	const tokens = normalizeText(text).replace(ELONGATED_LETTER, "$1").match(TOKEN) ?? [];
	return tokens.flatMap(expandToken);
}

export function tokenizeStems(text: string): string[] {
	return tokenizeWords(text).map(stemWord);
}

/** Returns the stems of each sentence that has any. */
export function tokenizeSentences(text: string): string[][] {
	return text
		.split(SENTENCE_BOUNDARY)
		.map(tokenizeStems)
		.filter((stems) => stems.length > 0);
}

/** Gives the regular inflections of a word one stem: "invite", "invited" and "inviting". */
export function stemWord(word: string): string {
	return (
		IRREGULAR_STEMS.get(word) ??
		word
			.replace(INFLECTION, "")
			.replace(FINAL_E, "")
			.replace(DOUBLED_FINAL_LETTER, "")
			.replace(FINAL_I, "y")
	);
}

/** Returns the standard words for one lowercase token: "don't" gives "do" and "not". */
export function expandToken(token: string): string[] {
	if (!LETTER.test(token)) return [DIGIT.test(token) ? "0" : "$"];
	return WORDS_BY_INFORMAL_SPELLING.get(token) ?? expandContraction(token);
}

function expandContraction(token: string): string[] {
	if (!token.includes("'")) return [token];
	const [, baseWord = token, suffix = ""] = CONTRACTION.exec(token) ?? [];
	const suffixWord = WORD_BY_CONTRACTION_SUFFIX.get(suffix);
	return suffixWord ? [baseWord, suffixWord] : [baseWord];
}
