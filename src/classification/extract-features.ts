import { countOccurrences } from "./count-occurrences";
import type { ConceptMatcher } from "./lexicon";
import { tokenizeSentences } from "./tokenize";
import { scaleToNorm, sumVectors } from "./vector-math";
import { findWordVector } from "./word-vectors";

export type Feature = { name: string; value: number };

// The relative scales of the feature groups, chosen on development texts.
const STEM_SCALE = 1;
const STEM_PAIR_SCALE = 1.8;
const WORD_VECTOR_SCALE = 0.6;
export const BIAS_FEATURE: Feature = { name: "bias", value: 0.3 };

const MAX_PAIR_DISTANCE = 2;
const SINGLE_CHARACTER_IDF = 0.2;
/** Added to the total match count, so that a single concept does not dominate a text. */
const MATCH_COUNT_SMOOTHING = 3;

export function extractFeatures(
	text: string,
	matchConcepts: ConceptMatcher,
	conceptScale: number,
): Feature[] {
	const sentences = tokenizeSentences(text);
	// The GloVe source lacks "i", "a" and "0", which would otherwise be weighted as rare words.
	const uniqueStems = [...new Set(sentences.flat())].filter((stem) => stem.length > 1);
	const vectors = uniqueStems.map(findWordVector);
	const idfByStem = new Map(uniqueStems.map((stem, index) => [stem, computeIdf(vectors[index])]));
	return [
		BIAS_FEATURE,
		...encodeStems(idfByStem),
		...encodeStemPairs(sentences, idfByStem),
		...encodeConcepts(sentences.flatMap(matchConcepts), conceptScale),
		...encodeWordVectors(vectors),
	];
}

/** Returns the inverse document frequency. A stem without a vector counts as rare. */
function computeIdf(vector: number[] | null | undefined): number {
	return vector ? Math.hypot(...vector) : 1;
}

/** Squaring the IDF keeps the common words of a long text from diluting its rare ones. */
function encodeStems(idfByStem: Map<string, number>): Feature[] {
	const valueByName = new Map([...idfByStem].map(([stem, idf]) => [`s:${stem}`, idf ** 2]));
	return normalizeFeatures(valueByName, STEM_SCALE);
}

/**
 * Pairs are ordered, which separates "you owe" from "owe you". IDF weighting suppresses pairs of
 * function words, which identify a writing style more than a class.
 */
function encodeStemPairs(sentences: string[][], idfByStem: Map<string, number>): Feature[] {
	const getIdf = (stem: string): number => idfByStem.get(stem) ?? SINGLE_CHARACTER_IDF;
	const valueByName = new Map<string, number>();
	for (const stems of sentences) {
		for (const [index, stem] of stems.entries()) {
			for (const nextStem of stems.slice(index + 1, index + 1 + MAX_PAIR_DISTANCE)) {
				valueByName.set(`${stem} ${nextStem}`, getIdf(stem) + getIdf(nextStem));
			}
		}
	}
	return normalizeFeatures(valueByName, STEM_PAIR_SCALE);
}

function normalizeFeatures(valueByName: Map<string, number>, norm: number): Feature[] {
	const values = scaleToNorm([...valueByName.values()], norm);
	return [...valueByName.keys()].map((name, index) => ({ name, value: values[index] ?? 0 }));
}

/** Other matches dilute a concept, but words that match nothing do not. */
function encodeConcepts(concepts: string[], scale: number): Feature[] {
	return [...countOccurrences(concepts)].map(([concept, matchCount]) => ({
		name: `c:${concept}`,
		value: scale * Math.sqrt(matchCount / (concepts.length + MATCH_COUNT_SMOOTHING)),
	}));
}

function encodeWordVectors(vectors: (number[] | null)[]): Feature[] {
	const sum = sumVectors(vectors.filter((vector) => vector !== null));
	return scaleToNorm(sum, WORD_VECTOR_SCALE).map((value, index) => ({ name: `v:${index}`, value }));
}
