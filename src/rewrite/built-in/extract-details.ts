import type { Intent } from "@/src/domain/intent";
import { CATALOG } from "./catalog/catalog";
import type { Situation } from "./catalog/catalog-entry";
import { extractDay } from "./extract-day";
import { findMentions, type Mention } from "./find-mentions";
import { normalizeVent } from "./match-patterns";

export type Details = {
	situation: Situation;
	/** The lexicon word or amount that the situation's cue captured, such as "drill" or "$200". */
	capture: string | null;
	/** An adverbial phrase, such as "on Saturday" or "tomorrow". */
	day: string | null;
};

function selectDetails(vent: string, mentions: Mention[]): Details | null {
	const [first] = mentions;
	if (!first) return null;
	const { situation, capture, sentence } = first;
	const isUnambiguous = mentions.every(
		(mention) => mention.situation === situation && mention.capture === capture,
	);
	return isUnambiguous ? { situation, capture, day: extractDay(vent, sentence) } : null;
}

/** Returns null unless text describes exactly one of the intent's situations. */
export function extractDetails(text: string, intent: Intent): Details | null {
	const vent = normalizeVent(text);
	const mentions = findMentions(vent, CATALOG[intent]);
	const specificMentions = mentions.filter(({ situation }) => !situation.isFallback);
	const fallbackMentions = mentions.filter(({ situation }) => situation.isFallback);
	return selectDetails(vent, specificMentions) ?? selectDetails(vent, fallbackMentions);
}
