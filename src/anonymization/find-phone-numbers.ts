import { type FoldedText, getSourceRange } from "./fold-text";
import { getMinDigitCount } from "./min-digit-count";
import { isLikelyQuantity, maskQuantities } from "./quantities";
import { getMatchRange, isMatchAt, type TextRange } from "./text-match";

const MIN_DIGIT_COUNT_AFTER_CUE = 5;

const SEPARATOR = String.raw`(?: ?[/-]\s?|--|[.,_*~·•ー・]| [.·•] |[ \t]{1,3})`;
const AREA_CODE = String.raw`\( ?\+?\d[\d -]{0,6}\)${SEPARATOR}?`;
const EXTENSION = String.raw`,? ?(?:x|ext\.?|extension) ?\d{1,6}(?!${SEPARATOR}?\d)`;
const DIGIT_SEQUENCE = new RegExp(
	String.raw`(?:\+ ?)?(?:${AREA_CODE})?\d+(?:(?:${SEPARATOR}?${AREA_CODE}|${SEPARATOR})\d+)*(?:${EXTENSION})?`,
	"g",
);
const SEPARATOR_BETWEEN_NUMBERS =
	/(?=[ ,/])(?<=(?:\d[.-]?){7})(?: [/-] |[ ,/])(?=(?:[ ().-]{0,2}\d){7})/g;
const AFTER_CUE =
	/(?<=\b(?:call|text|ring|dial|phone|tel|mobile|cell|landline|whatsapp|fax|number)(?: me| us| him| her| them)?(?: is| at| on)?[:.]? ?)/y;
const NON_DIGIT = /\D/g;

const DIGIT_WORD =
	"(?:(?:double |triple )?(?:zero|oh|one|two|three|four|five|six|seven|eight|nine))";
const OTHER_FORMATS = [
	// Groups of 3, 3 and 4 digits, with any punctuation or line break between them.
	/(?<!\d)\d{3}[^\w#]{1,3}\d{3}[^\w#]{1,3}\d{4}(?!\d)/g,
	// Toll-free numbers spelled with letters.
	/\b(?:1-)?8(?:00|33|44|55|66|77|88)-(?:[a-z\d]-?){6,9}[a-z\d]\b/g,
	// Dictated digits.
	new RegExp(String.raw`\b${DIGIT_WORD}(?:[ ,-]{1,2}${DIGIT_WORD}){6,}\b`, "g"),
];

/** These outrank any quantity, so they are matched before masking. */
const PRIORITY_FORMATS = [
	// (415) 630-1045, +1 415 630 1045, 4156301045
	/(?<!\d[.-]?)(?:\+?1[ .-]?)?(?:\(\d{3}\)|[2-9]\d\d)[ .-]?\d{3}[ .-]?\d{4}(?!\d)/g,
	// her cell is 12-10-24
	/(?=\d)(?<=\b(?:number|cell|mobile|phone|landline|tel|fax|whatsapp)(?: is |'s |: ?))\d(?:[./-]?\d){4,}/g,
	// calling from 650-1200, but not calling from 930-1030pm
	/(?=\d)(?<=\b(?:call|text|ring|rang|dial|phon|messag|reach)[a-z]{0,3}(?: me| us| him| her| them)?(?: from| at| on)? )\d{3}-\d{4}(?![./-]?\d|[ap]m)/g,
];

/**
 * Returns the source ranges of phone numbers; ranges can overlap. Matches by shape, because
 * libphonenumber's search skips invalid numbers and the local numbers of other regions.
 */
export function findPhoneNumbers(foldedText: FoldedText, region: string | null): TextRange[] {
	const text = maskQuantities(foldedText.text).replace(SEPARATOR_BETWEEN_NUMBERS, (separator) =>
		"#".repeat(separator.length),
	);
	const minDigitCount = getMinDigitCount(region);
	const matches = [
		...PRIORITY_FORMATS.flatMap((pattern) => [...foldedText.text.matchAll(pattern)]),
		...[...text.matchAll(DIGIT_SEQUENCE)].filter((match) => isPhoneNumber(match, minDigitCount)),
		...OTHER_FORMATS.flatMap((pattern) => [...text.matchAll(pattern)]),
	];
	return matches.map((match) => getSourceRange(foldedText, getMatchRange(match)));
}

function isPhoneNumber(match: RegExpExecArray, minDigitCount: number): boolean {
	const digitCount = match[0].replace(NON_DIGIT, "").length;
	if (digitCount >= minDigitCount && !isLikelyQuantity(match[0])) return true;
	return digitCount >= MIN_DIGIT_COUNT_AFTER_CUE && isMatchAt(AFTER_CUE, match.input, match.index);
}
