import type { CatalogEntry, Patterns, Situation } from "../catalog-entry";
import { createGapPattern, PAST_CONTEXTS } from "./contexts";
import { FUNERAL } from "./funeral";

const OCCASIONS = [
	"birthday|christmas|holiday|halloween|engagement|graduation|retirement|anniversary|leaving",
	"farewell|housewarming|bachelorette|bachelor|hen|stag|rehearsal|dinner|family|team|office|work",
].join("|");
const HOLIDAYS = "christmas eve|christmas|thanksgiving|easter|hanukkah|passover|eid|diwali";
const ATTENDANCE_VERBS = [
	"invit\\w+|come|coming|go|going|attend\\w*|be (?:at|there)|show up|turn up|join|rsvp\\w*",
	"fly|flying|drive|driving|travel|make it|drag\\w*|spend|spending|sit through|dreading|visit",
	"(?:expects?|wants?|asked|asking|pressuring|guilting|nagging) (?:me|us)|wants? to|mandatory",
	"said (?:yes|id)|agreed|promised|committed|signed up|(?:back|backing|pull|get|drop) out",
	"bail\\w*|cancel\\w*|skip\\w*|(?:cant|cannot) (?:do|face|afford)|not doing",
].join("|");

function createEvent(cues: Patterns, wish: string, name = "the {capture}"): Situation {
	return { cues, slots: { atEvent: `at ${name}`, toEvent: `to ${name}`, wish } };
}

/** For an event that takes "for" and no article: "I can’t make it for dinner". */
function createOccasion(cues: Patterns, wish: string, name = "{capture}"): Situation {
	return { cues, slots: { atEvent: `there for ${name}`, toEvent: `for ${name}`, wish } };
}

export const EVENTS: readonly Situation[] = [
	FUNERAL,
	{
		cues: [`(?:(?:${OCCASIONS}) )?((?:camping |ski |road |fishing )?trip|cruise|vacation|hike)`],
		slots: {
			atEvent: "joining you on the {capture}",
			toEvent: "on the {capture}",
			wish: "you have a great time",
		},
	},
	createEvent(
		[
			`((?:(?:${OCCASIONS}) )?party|(?:hen|stag|leaving) (?:do|night|weekend)|bachelorette)`,
			"((?:birthday|anniversary|rehearsal|leaving|family|team) (?:dinner|lunch|brunch|drinks))",
			"(housewarming|barbecue|bbq|cookout|potluck|picnic|reunion|get together|gathering)",
			"(concert|gig|festival|sleepover|pub quiz)",
		],
		"everyone has a great time",
	),
	createEvent(
		[
			"((?:baby|bridal|wedding) shower|gender reveal|wedding|vow renewal)",
			"(christening|baptism|ba[rt] mitzvah|graduation)",
		],
		"it’s a beautiful day",
	),
	createEvent(
		["(conference|retreat|offsite|away day|fundraiser|gala|recital|workshop|meeting)"],
		"it goes well",
	),
	createOccasion(
		["((?:game|movie|quiz|trivia|poker) night|happy hour|karaoke|book club)"],
		"it’s a fun one",
	),
	createEvent(["(?<=to )(church)(?! (?:group|picnic|retreat|event))"], "it goes well", "church"),
	createOccasion(
		[`(${HOLIDAYS}|the holidays)(?: dinner| lunch| brunch| day)?`],
		"you have a lovely time",
	),
	createOccasion(["new years(?: eve)?|nye"], "you have a great night", "New Year’s"),
	createEvent(["birthday"], "it’s a lovely day", "the birthday celebration"),
	{
		...createOccasion(["(dinner|lunch|brunch|breakfast|drinks|coffee)"], "you have a lovely week"),
		// The meal is probably one part of a larger event.
		exclusions: ["cruise|trip|wedding|retreat|conference|a(?: \\w+)? weekend"],
	},
	{
		cues: [
			"com(?:e|ing)(?: over| out| round| along)?|go(?:ing)?(?: out)?(?! to)|hang out|meet up|catch up",
			"plans|yes to|cancel|bail",
		],
		isFallback: true,
	},
];

/** Detects the event that the user was invited to. */
export const EVENT_LEXICON: Omit<CatalogEntry, "templates"> = {
	slots: { atEvent: "there", toEvent: "", wish: "you have a good time" },
	situations: EVENTS,
	isShortVentExempt: true,
	requiredContexts: [
		`(?:${ATTENDANCE_VERBS})${createGapPattern(7)} CUE`,
		`(?:having|throwing|hosting|planning|planned|organi[sz]\\w+|booked)${createGapPattern(3)} CUE`,
		"CUE (?:is )?(?:on \\w+day|this \\w+|next \\w+|tomorrow|tonight|coming up)",
	],
	excludedContexts: [
		...PAST_CONTEXTS,
		// "My 30th birthday" is the user's own event; "my sisters wedding" has a possessive.
		"(?:my|our)(?: \\w*[^s\\W]| sons| daughters| kids| childs)? CUE",
		"(?:i (?:already )?have|ive got|(?:im|i am) (?:having|throwing|hosting|at|on)|ill be (?:at|on))(?: an?(?: \\w+)?)? CUE",
		"(?:im|i am|were|we are) (?:already )?going (?:to|on|for)(?: \\w+){0,2} CUE",
		"(?:after|before|during|instead of|because of|since|last|miss\\w*|ruined|skipped|forgot|from|as)(?: \\w+){0,2} CUE",
		"(?:yes|agreed|said|promised|(?:told|asked|invited) \\w+) (?:at|over)(?: \\w+)? CUE",
		"(?:day|night|morning|week|weekend) of(?: \\w+){0,2} CUE",
		"(?:went|came|was|were|been|didnt \\w+(?: me)?) (?:to|at|on|for)(?: \\w+){0,2} CUE",
		"(?:make|making|cook|cooking|bring|buy|pay for)(?: \\w+)? CUE",
		"(?:then|afterwards)(?: \\w+){0,3} CUE|CUE (?:afterwards|after)",
		"CUE (?:was|days|dress|planning|gifts?|presents?|photos|shopping|venue|market|cake|shop|break)",
		"CUE (?:to (?:come|go|be|attend)|so (?:i|we) can)",
	],
};
