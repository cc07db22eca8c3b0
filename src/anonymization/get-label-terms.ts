import { foldText } from "./fold-text";
import { UNSPACED_SCRIPT } from "./unspaced-script";

const LOCATION_WORDS = createWordSet(`
	door upstairs downstairs work office job school college uni class gym home team club group chat
`);

/** With LOCATION_WORDS, these give the context of a name, as in "Ms Dana from my work". */
const STOP_WORDS = createWordSet(`
	my our your his her their the that this an and or from at of in on to for with who about
	mr mrs ms miss dr prof sir jr sr
`);

const ROLE_WORDS = createWordSet(`
	mom mum mother dad father parents sister brother daughter aunt auntie uncle cousin niece nephew
	grandma grandpa grandmother grandfather family wife husband partner girlfriend boyfriend ex
	friend friends boss manager supervisor coworker colleague client coach teacher landlord
	neighbor neighbour roommate flatmate housemate roomie landlady son sis bro kid kids hubby spouse
	fiance fiancee bf gf bff bestie mate stepmom stepmum stepdad stepmother stepfather doctor dentist
	therapist lawyer tutor trainer professor tenant assistant employee customer
`);

/** Stop words and qualifiers that are also names, as in "An Nguyen" and "Little John". */
const AMBIGUOUS_WORDS = createWordSet("an my to in on or job old new big little best book");
/** Stop words that are names only at the end of a label, as in "Mai Her". */
const AMBIGUOUS_LAST_WORDS = createWordSet("her the that");

/** Matched in context, because "Best", "Little" and "Law" are surnames at the end of a label. */
const QUALIFIER =
	/(?<!\S)(?:old|older|younger|new|big|little|best|former|other|half|step|next|book)[ -]|\bin[ -]laws?\b/g;
const POSSESSIVE_ENDING = /'s\b/g;
const COMPOUND_WORD = /[\p{L}\p{M}]+(?:['.-][\p{L}\p{M}]+)+/gu;
const SIMPLE_WORD = /[\p{L}\p{M}]+/gu;
const PHRASE_SEPARATOR = /[(),/]| - |\b(?:(?:my|the|her) )?in[ -]laws?\b/i;
const CAPITALIZED = /^\p{Lu}/u;
const INITIAL = new RegExp(`^(?!${UNSPACED_SCRIPT}).$`, "u");

/**
 * Returns the folded terms that stand for the labelled person: the whole label and each name in
 * it. In a label without a name, such as "my boss", the role takes the place of the name.
 */
export function getLabelTerms(label: string): string[] {
	const foldedLabel = foldText(label).text.trim();
	if (foldedLabel === "") return [];
	const baseLabel = foldedLabel.replace(QUALIFIER, " ").replace(POSSESSIVE_ENDING, "");
	const words = [COMPOUND_WORD, SIMPLE_WORD]
		.flatMap((pattern) => baseLabel.match(pattern) ?? [])
		.filter((word) => !STOP_WORDS.has(word) && !LOCATION_WORDS.has(word) && !INITIAL.test(word));
	const names = words.filter((word) => !ROLE_WORDS.has(word));
	return [...new Set([foldedLabel, ...(names.length > 0 ? names : words)])];
}

/** Returns the folded words that label capitalizes as names, although they are also common words. */
export function getAmbiguousNames(label: string): string[] {
	return label.split(PHRASE_SEPARATOR).flatMap((phrase) => {
		const sourceWords: string[] = phrase.match(SIMPLE_WORD) ?? [];
		const words = sourceWords.map((word) => foldText(word).text);
		return words.filter(
			(word, index) =>
				isCapitalized(sourceWords[index] ?? "") && isAmbiguousName(word, words.slice(index + 1)),
		);
	});
}

export function isCapitalized(word: string): boolean {
	return CAPITALIZED.test(word);
}

/** A word that modifies a role or location is no name: "Little Sister", "My Awful Boss". */
function isAmbiguousName(word: string, followingWords: string[]): boolean {
	if (AMBIGUOUS_LAST_WORDS.has(word)) return followingWords.length === 0;
	if (!AMBIGUOUS_WORDS.has(word)) return false;
	if (word === "my" && followingWords.some((other) => ROLE_WORDS.has(other))) return false;
	const headWord =
		followingWords.find(
			(other) => !AMBIGUOUS_WORDS.has(other) && !AMBIGUOUS_LAST_WORDS.has(other),
		) ?? "";
	return !ROLE_WORDS.has(headWord) && !LOCATION_WORDS.has(headWord);
}

function createWordSet(words: string): Set<string> {
	return new Set(words.trim().split(/\s+/));
}
