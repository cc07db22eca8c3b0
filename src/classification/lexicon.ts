import { expandToken, stemWord } from "./tokenize";

/**
 * Concept names, each with its comma-separated, lowercase phrases. In a phrase, a word matches its
 * inflections too, "lend|loan" matches either word, and "..." matches 0 to 3 arbitrary words.
 */
export type Lexicon = Record<string, string>;

/** Returns a concept once for each index of stems at which one of its phrases starts. */
export type ConceptMatcher = (stems: string[]) => string[];

/** tokens is the part of the phrase that is still unmatched. */
type Phrase = { concept: string; tokens: string[] };

/** Most nodes are never visited, so each is indexed on its first visit. */
type TrieNode = { phrases: Phrase[]; index?: NodeIndex };
type NodeIndex = {
	concepts: string[];
	childrenByStem: Map<string, TrieNode[]>;
	gapChild?: TrieNode;
};

const GAP_TOKEN = "...";
const MAX_GAP_LENGTH = 3;

export function createConceptMatcher(lexicon: Lexicon): ConceptMatcher {
	const phrases = Object.entries(lexicon).flatMap(([concept, texts]) =>
		texts.split(",").map((text) => ({ concept, tokens: text.trim().split(/\s+/) })),
	);
	const root: TrieNode = { phrases };
	return (stems) => stems.flatMap((_, startIndex) => matchPhrases(root, stems, startIndex));
}

function matchPhrases(root: TrieNode, stems: string[], startIndex: number): string[] {
	const matchedConcepts = new Set<string>();
	function visitNode(node: TrieNode, stemIndex: number): void {
		node.index ??= indexPhrases(node.phrases);
		const { concepts, childrenByStem, gapChild } = node.index;
		for (const concept of concepts) matchedConcepts.add(concept);
		for (const child of childrenByStem.get(stems[stemIndex] ?? "") ?? []) {
			visitNode(child, stemIndex + 1);
		}
		if (!gapChild) return;
		for (let length = 0; length <= MAX_GAP_LENGTH; length++) {
			visitNode(gapChild, stemIndex + length);
		}
	}
	visitNode(root, startIndex);
	return [...matchedConcepts];
}

function indexPhrases(phrases: Phrase[]): NodeIndex {
	const index: NodeIndex = { concepts: [], childrenByStem: new Map() };
	const phrasesByToken = new Map<string, Phrase[]>();
	for (const phrase of phrases) {
		const token = phrase.tokens[0];
		if (token === undefined) index.concepts.push(phrase.concept);
		else appendValue(phrasesByToken, token, phrase);
	}
	for (const [token, tokenPhrases] of phrasesByToken) {
		if (token === GAP_TOKEN) index.gapChild = createChild(tokenPhrases, []);
		else addWordChild(index, token, tokenPhrases);
	}
	return index;
}

function addWordChild({ childrenByStem }: NodeIndex, token: string, phrases: Phrase[]): void {
	// A contraction expands to several words, and the child matches those after the first.
	const [alternatives = token, ...pendingWords] = expandToken(token);
	const child = createChild(phrases, pendingWords);
	for (const word of alternatives.split("|")) appendValue(childrenByStem, stemWord(word), child);
}

function createChild(phrases: Phrase[], pendingWords: string[]): TrieNode {
	return {
		phrases: phrases.map(({ concept, tokens }) => ({
			concept,
			tokens: pendingWords.concat(tokens.slice(1)),
		})),
	};
}

function appendValue<Value>(valuesByKey: Map<string, Value[]>, key: string, value: Value): void {
	const values = valuesByKey.get(key);
	if (values) values.push(value);
	else valuesByKey.set(key, [value]);
}
