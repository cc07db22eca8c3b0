import { type FoldedText, getSourceRange, hasPartialCharacter } from "./fold-text";
import { getAmbiguousNames, getLabelTerms, isCapitalized } from "./get-label-terms";
import { getMatchRange, isMatchAt, type TextRange } from "./text-match";
import { UNSPACED_SCRIPT } from "./unspaced-script";

// Modifier letters (Lm) are left out because one of them, "ʼ", is typed as an apostrophe.
const LETTER = String.raw`(?!${UNSPACED_SCRIPT})[\p{Lu}\p{Ll}\p{Lo}]`;
const INSIDE_WORD = new RegExp(String.raw`(?=${LETTER}|\p{M})(?<=${LETTER}\p{M}*)|(?<=\d)\d`, "uy");
/** Hebrew and Arabic attach one-letter prepositions and conjunctions to a name. */
const AFTER_ATTACHED_PREFIX = /(?<=(?<!\p{L})(?:[ובכלמשה]{1,3}|[وفبكل]{1,2}))/uy;
const BARE_POSSESSIVE = new RegExp(`[sS](?!${LETTER})`, "uy");

const NAME_SEPARATOR = /(?<=\p{L})[\s'.-]+(?=\p{L})/u;
const REGEX_SYNTAX_CHARACTER = /[\\^$.*+?()[\]{}|]/g;

/** Returns the source ranges of label and of each name in it; ranges can overlap. */
export function findLabel(foldedText: FoldedText, label: string): TextRange[] {
	const capitalizedRanges = findTerms(foldedText, getAmbiguousNames(label)).filter(
		({ start, end }) => isCapitalized(foldedText.source.slice(start, end)),
	);
	return [...findTerms(foldedText, getLabelTerms(label)), ...capitalizedRanges];
}

function findTerms(foldedText: FoldedText, terms: string[]): TextRange[] {
	const { source, text } = foldedText;
	return terms
		.flatMap((term) => [...text.matchAll(createTermPattern(term))])
		.map(getMatchRange)
		.filter((range) => !hasPartialCharacter(foldedText, range))
		.map((range) => getSourceRange(foldedText, range))
		.filter((range) => hasWordStart(source, range) && hasWordEnd(source, range));
}

/** Separators are interchangeable and optional: "mary-jane" matches "mary jane" and "maryjane". */
function createTermPattern(term: string): RegExp {
	const parts = term
		.split(NAME_SEPARATOR)
		.map((part) => part.replace(REGEX_SYNTAX_CHARACTER, "\\$&"));
	return new RegExp(parts.join(String.raw`[\s'.-]{0,3}`), "gu");
}

function hasWordStart(source: string, { start }: TextRange): boolean {
	return !isMatchAt(INSIDE_WORD, source, start) || isMatchAt(AFTER_ATTACHED_PREFIX, source, start);
}

function hasWordEnd(source: string, { start, end }: TextRange): boolean {
	if (!isMatchAt(INSIDE_WORD, source, end)) return true;
	// An initial has no bare possessive, or the label "A" would match "as".
	return end - start > 1 && isMatchAt(BARE_POSSESSIVE, source, end);
}
