import type { Intent } from "@/src/domain/intent";
import { CATALOG } from "./catalog/catalog";
import type { CatalogEntry, Situation } from "./catalog/catalog-entry";
import { COMPLAINT_CONTEXTS } from "./catalog/lexicons/contexts";
import { extractDay } from "./extract-day";
import { findMentions, hasContext, type Mention } from "./find-mentions";
import { normalizeVent } from "./match-patterns";
import { restoreCapitalization } from "./restore-capitalization";

const MIN_LONG_VENT_LENGTH = 300;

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

/** A long vent has passing mentions, so context is required. In a short vent it only breaks ties. */
function filterByContext(vent: string, mentions: Mention[], entry: CatalogEntry): Mention[] {
	if (vent.length >= MIN_LONG_VENT_LENGTH) {
		return mentions.filter((mention) => hasContext(mention, entry.contexts ?? COMPLAINT_CONTEXTS));
	}
	const mentionsInContext = mentions.filter((mention) => hasContext(mention, entry.contexts));
	return mentionsInContext.length > 0 ? mentionsInContext : mentions;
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
	const entry = CATALOG[intent];
	const mentions = findMentions(vent, entry);
	const specificMentions = mentions.filter(({ situation }) => !situation.isFallback);
	const fallbackMentions = mentions.filter(({ situation }) => situation.isFallback);
	return (
		selectDetails(vent, filterByContext(vent, specificMentions, entry)) ??
		selectDetails(vent, filterByContext(vent, fallbackMentions, entry))
	);
}
