import { findMatches, hasMatch } from "./match-patterns";
import { restoreCapitalization } from "./restore-capitalization";

const WEEKDAY = "(?:mon|tues|wednes|thurs|fri|satur|sun)day";
const LEADING_WEEKDAY = new RegExp(`^${WEEKDAY}`);
const WHOLE_WEEKEND = "(?:all|(?:for|over) the|(?:for )?the (?:whole|entire)) weekend";
const WHOLE_WEEKEND_PHRASE = new RegExp(WHOLE_WEEKEND);
const DAY_PATTERNS = [
	`(?:this |next )?${WEEKDAY}(?: morning| afternoon| evening| night)?`,
	"tomorrow(?: morning| afternoon| evening| night)?",
	"tonight|today|this (?:afternoon|evening)|(?:this|next) weekend|next week|next month",
	WHOLE_WEEKEND,
];
/** The words that may stand between a request and its day, as in "… at her place on". */
const DAY_CONNECTOR =
	/^(?: thing| home)?(?: (?:to|at|for|with|from|in) (?:(?:the|her|his|their|your|my|aunt|uncle) )?\w+){0,2}(?: again| is| overnight)?(?: all day| on)? $/;
const RANGE_SUFFIX = /^(?: (?:to|through|thru|until|till|or|week|after|before|onwards?|of)\b|\/)/;
const PAST_REQUEST_PATTERNS = [
	"made me|had (?:me|to)|forced|dragged|expected|wanted|ended up|went|was|were(?! supposed| meant)|didnt|(?<!why )did|spent",
];

export type CueSentence = { prefix: string; suffix: string };

function formatDay(day: string): string {
	// "I can’t babysit all weekend" would offer a part of it.
	if (WHOLE_WEEKEND_PHRASE.test(day)) return "over the weekend";
	return restoreCapitalization(LEADING_WEEKDAY.test(day) ? `on ${day}` : day);
}

/**
 * Returns a phrase such as "on Saturday" if the normalized vent names one day only and that day
 * directly follows the cue of a request that is not in the past. Otherwise returns null.
 */
export function extractDay(vent: string, { prefix, suffix }: CueSentence): string | null {
	const [match] = findMatches(suffix, DAY_PATTERNS);
	if (!match || !DAY_CONNECTOR.test(suffix.slice(0, match.index))) return null;
	if (RANGE_SUFFIX.test(suffix.slice(match.index + match[0].length))) return null;
	if (hasMatch(prefix + suffix, PAST_REQUEST_PATTERNS)) return null;
	const days = new Set(findMatches(vent, DAY_PATTERNS).map(([day]) => day));
	return [...days].every((day) => match[0].includes(day)) ? formatDay(match[0]) : null;
}
