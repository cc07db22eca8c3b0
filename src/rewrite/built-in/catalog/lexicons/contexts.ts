import type { Patterns } from "../catalog-entry";

const CLAUSE_STARTS =
	"but|because|when|while|so|after|since|though|until|unless|now|and (?:i|then)";

/** Returns a pattern for up to maxWordCount words, each after a space, within one clause. */
export function createGapPattern(maxWordCount: number): string {
	return `(?: (?!(?:${CLAUSE_STARTS})\\b)[\\w$£€]+){0,${maxWordCount}}`;
}

const REQUEST_VERBS = [
	"ask(?:s|ed|ing)?|want(?:s|ing)?|expect(?:s|ing)?|needs?|beg(?:s|ged|ging)|demand(?:s|ing)",
	"assum(?:es?|ed|ing)|guilt\\w*|pressur\\w+|push(?:es|ing)|nag(?:s|ging)|pester\\w*|insist\\w*",
	"(?:volunteered|told|tells|telling|signed|roped|roping|get|making|hit|hitting|bugging) (?:me|us)",
	"(?:can|could|will|would) (?:i|you)|(?:thinks?|decided|says) (?:i|im|ill)|im supposed to",
].join("|");
const REFUSALS = [
	"(?:im|i am) not|i (?:really |just )?(?:wont|will not|cant|cannot|refuse to)",
	"(?:dont|do not) want to|(?:sick|tired) of|(?:im|i am|so) done|no way|no more|(?<=^|, )not|(?:someone|somebody) else (?:to|can)",
].join("|");

/** The cue is what the other person asks for, or what the user refuses. */
export const REQUEST_CONTEXTS: Patterns = [
	`(?<!\\bi )(?:${REQUEST_VERBS})${createGapPattern(6)} CUE`,
	"^(?:(?:a|an|another|the|more|\\d+ ?[ap]m) )?CUE|you cant CUE",
	`(?:${REFUSALS})${createGapPattern(4)} CUE`,
];

export const PAST_CONTEXTS: Patterns = [
	`CUE${createGapPattern(3)} (?:last (?!minute|second)\\w+|yesterday|ago)`,
	`(?:last (?:year|month|week|weekend|time)|already),?${createGapPattern(2)} CUE`,
	`last (?:year|month|time),?${createGapPattern(7)} CUE`,
];

/** The cue is in the past, the user's own activity, or the other person's reason for asking. */
export const NON_REQUEST_CONTEXTS: Patterns = [
	...PAST_CONTEXTS,
	"(?<!(?:thinks?|decided|says|assum\\w+|apparently|like|am|should|do|can|could) )(?:i|im|i am|ive|ill(?! be))(?: (?:need|have to|was|been|did|do|already|still|busy|just))?(?: the)? CUE",
	"(?:from|gave me|got me|lost it all|never|has an?|hire an?|(?:he|she|they) (?:could|can|should)) CUE",
	"CUE (?:my own|(?:to )?myself)",
	"(?:so|while|because) (?:she|he|they|you|shes|hes|theyre|youre)(?: \\w+){0,3} CUE",
];

/** The cue is a habit or something that the user wants changed. */
export const COMPLAINT_CONTEXTS: Patterns = [
	`(?:keeps?|always|constantly|stop|quit|please|needs?|wants?|never|sick of|tired of|every \\w+|has|hes|shes|youre|youve)${createGapPattern(5)} CUE`,
	`CUE${createGapPattern(5)} (?:every|again|all (?:day|night|the time)|constantly|without)`,
	"(?:^(?:i|you|he|she|they|person)|is|are) CUE|^CUE",
];

/** The user says that the cue is not what the vent is about. */
export const NEGATED_CONTEXTS: Patterns = [
	"(?:i (?:dont|do not|wouldnt) mind|i dont care about|never mind)(?: \\w+){0,3} CUE",
	"(?:im|i am|id be) (?:fine|ok|okay|happy|glad) (?:with|to)(?: \\w+){0,3} CUE",
	"(?:its not|it is not|it isnt|this isnt|not about)(?: even| about| the| a| an){0,3} CUE",
	"CUE (?:is|are|would be) (?:fine|ok|okay|one thing|not the (?:problem|issue))",
	"(?:id|would) rather(?: (?!than|not)\\w+){0,3} CUE",
	"CUE (?:isnt|arent) the (?:problem|issue)",
	"(?:not|isnt|didnt|never) (?:even )?(?:asking|ask|asked) (?:me to|for)(?: \\w+)? CUE",
];
