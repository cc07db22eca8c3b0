import type { ConceptMatcher } from "./lexicon";
import { stemWord, tokenizeSentences } from "./tokenize";
import { findWordVector, WORD_VECTOR_LENGTH } from "./word-vectors";

export type Feature = { name: string; value: number };

export function extractFeatures(text: string, matchConcepts: ConceptMatcher): Feature[] {
	const sentences = tokenizeSentences(text);
	const stemmedSentences = sentences.map((words) => words.map(stemWord));
	return [
		...encodeTerms("w", stemmedSentences.flat()),
		...encodeTerms("b", stemmedSentences.flatMap(listBigrams)),
		...encodeTerms("c", stemmedSentences.flatMap(matchConcepts)),
		...encodeMeanVector(sentences.flat()),
	];
}

function listBigrams(terms: string[]): string[] {
	return terms.slice(1).map((term, index) => `${terms[index]} ${term}`);
}

function encodeTerms(prefix: string, terms: string[]): Feature[] {
	const uniqueTerms = [...new Set(terms)];
	const value = 1 / Math.sqrt(uniqueTerms.length);
	return uniqueTerms.map((term) => ({ name: `${prefix}:${term}`, value }));
}

function encodeMeanVector(words: string[]): Feature[] {
	const vectors = words.map(findWordVector).filter((vector) => vector !== null);
	if (vectors.length === 0) return [];
	const sum = Array.from({ length: WORD_VECTOR_LENGTH }, (_, index) =>
		vectors.reduce((total, vector) => total + (vector[index] ?? 0), 0),
	);
	const norm = Math.hypot(...sum);
	return sum.map((value, index) => ({ name: `v:${index}`, value: value / norm }));
}
