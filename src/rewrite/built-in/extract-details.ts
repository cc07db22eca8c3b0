import type { Intent } from "@/src/domain/intent";
import { CATALOG } from "./catalog/catalog";
import type { Situation } from "./catalog/catalog-entry";
import { extractDay } from "./extract-day";
import { findMentions, type Mention } from "./find-mentions";
import { normalizeVent } from "./match-patterns";
import { restoreCapitalization } from "./restore-capitalization";

export type Details = {
	situation: Situation;
	/** The word or amount that the cue captured, such as "drill" or "$200", or an empty string. */
	capture: string;
	/** An adverbial phrase, such as "on Saturday" or "tomorrow". */
	day: string | null;
};

/** A later mention may shorten the first: "the birthday party", then "the party". */
function isRepetition(first: Mention, later: Mention): boolean {
	return later.situation === first.situation && first.capture.endsWith(later.capture);
}

function selectDetails(vent: string, mentions: Mention[]): Details | null {
	const [first, ...laterMentions] = mentions;
	if (!first || !laterMentions.every((later) => isRepetition(first, later))) return null;
	const days = mentions.map(({ sentence }) => extractDay(vent, sentence));
	return {
		situation: first.situation,
		capture: restoreCapitalization(first.capture),
		day: days.find((day) => day !== null) ?? null,
	};
}

/** Returns null unless text describes exactly one of the intent's situations. */
export function extractDetails(text: string, intent: Intent): Details | null {
	const vent = normalizeVent(text);
	const mentions = findMentions(vent, CATALOG[intent]);
	const specificMentions = mentions.filter(({ situation }) => !situation.isFallback);
	const fallbackMentions = mentions.filter(({ situation }) => situation.isFallback);
	return selectDetails(vent, specificMentions) ?? selectDetails(vent, fallbackMentions);
}
