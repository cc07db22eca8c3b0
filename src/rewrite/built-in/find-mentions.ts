import type { CatalogEntry, Patterns, Situation } from "./catalog/catalog-entry";
import { NEGATED_CONTEXTS } from "./catalog/lexicons/contexts";
import type { CueSentence } from "./extract-day";
import { findMatches, hasMatch } from "./match-patterns";

/** Bounds the context on each side of a cue, since a dictated vent can be one long sentence. */
const MAX_CONTEXT_LENGTH = 90;
/** Bounds the work for a vent that repeats a cue hundreds of times. */
const MAX_MATCHES_PER_SITUATION = 12;
const SENTENCE_BOUNDARY = /[!?;\n]|\.(?!\d)/;

export type Mention = { situation: Situation; capture: string; sentence: CueSentence };

function getEndIndex(match: RegExpExecArray): number {
	return match.index + match[0].length;
}

function areOverlapping(first: RegExpExecArray, second: RegExpExecArray): boolean {
	return first.index < getEndIndex(second) && second.index < getEndIndex(first);
}

function getCueSentence(vent: string, match: RegExpExecArray): CueSentence {
	const endIndex = getEndIndex(match);
	const before = vent.slice(Math.max(0, match.index - MAX_CONTEXT_LENGTH), match.index);
	const after = vent.slice(endIndex, endIndex + MAX_CONTEXT_LENGTH);
	return {
		prefix: before.split(SENTENCE_BOUNDARY).at(-1)?.trimStart() ?? "",
		suffix: after.split(SENTENCE_BOUNDARY)[0] ?? "",
	};
}

export function hasContext({ sentence }: Mention, contexts: Patterns | undefined): boolean {
	return contexts !== undefined && hasMatch(`${sentence.prefix}CUE${sentence.suffix}`, contexts);
}

/** Returns the occurrences of entry's situations in the normalized vent that are neither negated nor excluded. */
export function findMentions(vent: string, entry: CatalogEntry): Mention[] {
	const earlierMatches: RegExpExecArray[] = [];
	const mentions: Mention[] = [];
	for (const situation of entry.situations ?? []) {
		const matches = findMatches(vent, situation.cues)
			.slice(0, MAX_MATCHES_PER_SITUATION)
			.filter((match) => !earlierMatches.some((earlier) => areOverlapping(earlier, match)));
		if (matches.length === 0) continue;
		if (situation.exclusions && hasMatch(vent, situation.exclusions)) continue;
		earlierMatches.push(...matches);
		for (const match of matches) {
			const sentence = getCueSentence(vent, match);
			const capture = match.slice(1).find((group) => group !== undefined) ?? "";
			mentions.push({ situation, capture, sentence });
		}
	}
	return mentions.filter(
		(mention) =>
			!hasContext(mention, entry.excludedContexts) && !hasContext(mention, NEGATED_CONTEXTS),
	);
}
