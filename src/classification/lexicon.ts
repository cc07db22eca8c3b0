import { tokenizeStems } from "./tokenize";

/** Concept names, each with its comma-separated phrases. A phrase matches its inflections too. */
export type Lexicon = Record<string, string>;

/** Returns the concept of every phrase that occurs in stems, in the order of occurrence. */
export type ConceptMatcher = (stems: string[]) => string[];

type TrieNode = { concepts: Set<string>; children: Map<string, TrieNode> };

export function createConceptMatcher(lexicon: Lexicon): ConceptMatcher {
	const root = createTrieNode();
	for (const [concept, phrases] of Object.entries(lexicon)) {
		for (const phrase of phrases.split(",")) insertPhrase(root, phrase).concepts.add(concept);
	}
	return (stems) => stems.flatMap((_, index) => matchPrefixes(root, stems.slice(index)));
}

function createTrieNode(): TrieNode {
	return { concepts: new Set(), children: new Map() };
}

function insertPhrase(root: TrieNode, phrase: string): TrieNode {
	let node = root;
	for (const stem of tokenizeStems(phrase)) {
		const child = node.children.get(stem) ?? createTrieNode();
		node.children.set(stem, child);
		node = child;
	}
	return node;
}

function matchPrefixes(root: TrieNode, stems: string[]): string[] {
	const concepts: string[] = [];
	let node: TrieNode | undefined = root;
	for (const stem of stems) {
		node = node.children.get(stem);
		if (!node) break;
		concepts.push(...node.concepts);
	}
	return concepts;
}
