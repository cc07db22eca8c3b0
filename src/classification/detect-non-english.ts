import { normalizeText } from "@/src/domain/text";
import {
	ADDITIONAL_ENGLISH_WORDS,
	AMBIGUOUS_WORDS,
	NON_ENGLISH_WORDS_BY_LANGUAGE,
} from "./language-markers";
import { tokenizeStems } from "./tokenize";
import { hasWordVector } from "./word-vectors";

type WordCategory = "english" | "non_english" | "ambiguous" | "unknown";

const PLACEHOLDER_OR_ADDRESS = /\[[A-Z_\d]+\]|https?:\S+|[\w.]*@\S+/g;
const NON_LATIN_LETTER = /[^\P{L}a-z\u00DF-\u02FF]/gu;
const LATIN_LETTER = /[a-z]/g;
const LATIN_WORD = /[a-z\u00DF-\u024F]+(?:'[a-z]+)?/g;
const MAX_SAMPLED_WORD_COUNT = 80;
const MIN_UNKNOWN_WORD_COUNT = 4;

const nonEnglishWords = createWordSet(Object.values(NON_ENGLISH_WORDS_BY_LANGUAGE).join(" "));
const ambiguousWords = createWordSet(AMBIGUOUS_WORDS);
const additionalEnglishWords = createWordSet(ADDITIONAL_ENGLISH_WORDS);

/** Text with too little evidence, such as emoji or one misspelled word, counts as English. */
export function isNonEnglishText(text: string): boolean {
	const normalizedText = normalizeText(text.replace(PLACEHOLDER_OR_ADDRESS, " "));
	return hasMostlyNonLatinLetters(normalizedText) || hasMostlyNonEnglishWords(normalizedText);
}

function hasMostlyNonLatinLetters(text: string): boolean {
	const nonLatinCount = text.match(NON_LATIN_LETTER)?.length ?? 0;
	const latinCount = text.match(LATIN_LETTER)?.length ?? 0;
	// A single letter can be part of an emoticon. Most scripts need fewer letters a word than Latin.
	return nonLatinCount > 1 && nonLatinCount > latinCount / 2;
}

function hasMostlyNonEnglishWords(text: string): boolean {
	const words = [...new Set(text.match(LATIN_WORD))].slice(0, MAX_SAMPLED_WORD_COUNT);
	const counts = { english: 0, non_english: 0, ambiguous: 0, unknown: 0 };
	for (const word of words) counts[categorizeWord(word)]++;

	// An unknown word can be a typo or a name, so it is weaker evidence than a listed word.
	if (counts.non_english > 0) return counts.non_english + counts.unknown / 2 > counts.english;
	return (
		counts.unknown >= MIN_UNKNOWN_WORD_COUNT && counts.unknown > 2 * (words.length - counts.unknown)
	);
}

function categorizeWord(word: string): WordCategory {
	if (ambiguousWords.has(word)) return "ambiguous";
	if (nonEnglishWords.has(word)) return "non_english";
	if (/[^a-z']/.test(word)) return "non_english";
	if (additionalEnglishWords.has(word) || tokenizeStems(word).every(hasWordVector))
		return "english";
	return "unknown";
}

function createWordSet(words: string): Set<string> {
	return new Set(words.split(/\s+/));
}
