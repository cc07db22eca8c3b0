import { createPlaceholderPattern, PLACEHOLDER_KINDS } from "@/src/anonymization/placeholder";
import { normalizeText } from "@/src/domain/text";
import type { Patterns } from "./catalog/catalog-entry";

const PLACEHOLDER = createPlaceholderPattern(PLACEHOLDER_KINDS);
const ABBREVIATIONS = new Map([
	["u", "you"],
	["ur", "your"],
	["bday", "birthday"],
	["xmas", "christmas"],
	["tmrw", "tomorrow"],
	["tonite", "tonight"],
	["wanna", "want to"],
	["gonna", "going to"],
	["wknd", "weekend"],
	["ppl", "people"],
	["abt", "about"],
	["bc", "because"],
	["cuz", "because"],
]);
const INTENSIFIER = /\b(?:fucking|fuckin|effing|freaking|goddamn|damn|bloody) /g;
const ABBREVIATION_PATTERNS = [...ABBREVIATIONS.keys()];

const regExpCache = new Map<Patterns, RegExp>();

/** Compiles on first use, so that loading the catalog adds no work to app launch. */
function getRegExp(patterns: Patterns): RegExp {
	const regExp = regExpCache.get(patterns) ?? new RegExp(`\\b(?:${patterns.join("|")})\\b`, "g");
	regExpCache.set(patterns, regExp);
	return regExp;
}

/**
 * Returns lowercase text without apostrophes or hyphens, so that one pattern matches "won’t" and
 * "wont", or "co-sign" and "co sign". Swear words between the words of a cue are removed, and each
 * placeholder becomes the word "person".
 */
export function normalizeVent(text: string): string {
	return normalizeText(text.replace(PLACEHOLDER, "person"))
		.replace(/['"*]/g, "")
		.replace(/ -+ |[–—()]/g, ", ")
		.replace(/[-\t\r ]+/g, " ")
		.replace(INTENSIFIER, "")
		.replace(getRegExp(ABBREVIATION_PATTERNS), (word) => ABBREVIATIONS.get(word) ?? word);
}

export function hasMatch(text: string, patterns: Patterns): boolean {
	return text.search(getRegExp(patterns)) !== -1;
}

export function findMatches(text: string, patterns: Patterns): RegExpExecArray[] {
	return [...text.matchAll(getRegExp(patterns))];
}
