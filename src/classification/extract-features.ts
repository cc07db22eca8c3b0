import { countOccurrences } from "./count-occurrences";
import type { ConceptMatcher } from "./lexicon";
import { tokenizeSentences } from "./tokenize";
import { scaleToNorm, sumVectors } from "./vector-math";
import { findWordVector } from "./word-vectors";

export type Feature = { name: string; value: number };

// The relative scales of the feature groups, chosen by cross-validation.
const STEM_SCALE = 1;
const STEM_PAIR_SCALE = 1.7;
const CONCEPT_SCALE = 0.7;
const WORD_VECTOR_SCALE = 0.7;
const BIAS_FEATURE: Feature = { name: "bias", value: 0.3 };

const MAX_PAIR_DISTANCE = 2;
/** Added to the stem count, so that one concept does not dominate a text of two or three words. */
const LENGTH_SMOOTHING = 4;

export function extractFeatures(text: string, matchConcepts: ConceptMatcher): Feature[] {
	const sentences = tokenizeSentences(text);
	// The GloVe source lacks "i", "a" and "0", which would otherwise be weighted as rare words.
	const uniqueStems = [...new Set(sentences.flat())].filter((stem) => stem.length > 1);
	const vectors = uniqueStems.map(findWordVector);
	return [
		BIAS_FEATURE,
		...encodeStems(uniqueStems, vectors),
		...encodeStemPairs(sentences),
		...encodeConcepts(sentences.flatMap(matchConcepts), uniqueStems.length),
		...encodeWordVectors(vectors),
	];
}

function encodeStems(stems: string[], vectors: (number[] | null)[]): Feature[] {
	const idfs = vectors.map((vector) => (vector ? Math.hypot(...vector) : 1));
	return scaleToNorm(idfs, STEM_SCALE).map((value, index) => ({
		name: `s:${stems[index]}`,
		value,
	}));
}

/** Pairs are ordered, which separates "you owe" from "owe you". */
function encodeStemPairs(sentences: string[][]): Feature[] {
	const pairs = [...new Set(sentences.flatMap(listStemPairs))];
	return pairs.map((name) => ({ name, value: STEM_PAIR_SCALE / Math.sqrt(pairs.length) }));
}

function listStemPairs(stems: string[]): string[] {
	return stems.flatMap((stem, index) =>
		stems.slice(index + 1, index + 1 + MAX_PAIR_DISTANCE).map((nextStem) => `${stem} ${nextStem}`),
	);
}

/** A concept counts for less in a long text, where it is more often incidental. */
function encodeConcepts(concepts: string[], stemCount: number): Feature[] {
	return [...countOccurrences(concepts)].map(([concept, matchCount]) => ({
		name: `c:${concept}`,
		value: CONCEPT_SCALE * Math.sqrt(matchCount / (stemCount + LENGTH_SMOOTHING)),
	}));
}

function encodeWordVectors(vectors: (number[] | null)[]): Feature[] {
	const sum = sumVectors(vectors.filter((vector) => vector !== null));
	return scaleToNorm(sum, WORD_VECTOR_SCALE).map((value, index) => ({ name: `v:${index}`, value }));
}
