import { normalizeText } from "@/src/domain/text";
import type { TextRange } from "./text-match";

/** A canonical spelling of source to search in, with the mapping back to source. */
export type FoldedText = {
	source: string;
	text: string;
	/** For each UTF-16 index of text, the index in source of the character that produced it. */
	sourceIndexes: number[];
};

/** Format characters, emoji selectors, and the optional marks of Hebrew and Arabic. */
const IGNORED_CHARACTER =
	/\p{Cf}|\u0640|[\uFE00-\uFE0F\u20E3\u0591-\u05BD\u05C1\u05C2\u064B-\u065F]/gu;
const DASH = /[\p{Pd}\u2212]/gu;
const DIGIT = /\p{Nd}/gu;
/** Bounds the folded length: one Arabic ligature normalizes to 18 characters. */
const MAX_EXPANSION_LENGTH = 3;

/** Letters that Unicode normalization does not decompose. */
const BASE_LETTERS: Record<string, string> = {
	æ: "ae",
	ð: "d",
	đ: "d",
	ħ: "h",
	ı: "i",
	ł: "l",
	ø: "o",
	œ: "oe",
	ß: "ss",
	ς: "σ",
};

/** Folds case, accents, character width, dashes and digits, and drops invisible characters. */
export function foldText(source: string): FoldedText {
	const foldedCharacters = new Map<string, string>();
	const sourceIndexes: number[] = [];
	let text = "";
	let sourceIndex = 0;
	for (const character of source) {
		const foldedCharacter = foldedCharacters.get(character) ?? foldCharacter(character);
		foldedCharacters.set(character, foldedCharacter);
		text += foldedCharacter;
		while (sourceIndexes.length < text.length) sourceIndexes.push(sourceIndex);
		sourceIndex += character.length;
	}
	return { source, text, sourceIndexes };
}

/** Maps a range of the folded text to its source, including any accents on its last letter. */
export function getSourceRange({ source, sourceIndexes }: FoldedText, range: TextRange): TextRange {
	return {
		start: sourceIndexes[range.start] ?? source.length,
		end: sourceIndexes[range.end] ?? source.length,
	};
}

/** Whether range covers only a part of a source character, such as a Hangul syllable. */
export function hasPartialCharacter({ sourceIndexes }: FoldedText, range: TextRange): boolean {
	return [range.start, range.end].some(
		(index) => sourceIndexes[index] === sourceIndexes[index - 1],
	);
}

function foldCharacter(character: string): string {
	const normalized = normalizeText(character)
		.replace(IGNORED_CHARACTER, "")
		.replace(DASH, "-")
		.replace(DIGIT, convertToAsciiDigit);
	if (normalized.length > MAX_EXPANSION_LENGTH) return character;
	return BASE_LETTERS[normalized] ?? normalized;
}

/** A script's zero is at U+xxx0, except in the Indic blocks, where it is at U+xxx6. */
function convertToAsciiDigit(digit: string): string {
	const codePoint = digit.codePointAt(0) ?? 0;
	const isIndic = codePoint >= 0x0966 && codePoint <= 0x0def;
	return String((codePoint - (isIndic ? 6 : 0)) % 16);
}
