import type { CatalogEntry, Patterns, Situation, Slots } from "../catalog-entry";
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

const PARTY_SLOTS = { empathy: "a lot goes into planning it", wish: "everyone has a great time" };
const BIRTHDAY_SLOTS = { empathy: "it’s a special day", wish: "it’s a really happy one" };
const OUTING_SLOTS = { empathy: "you’re looking forward to it", wish: "it’s a fun one" };

function createEvent(cues: Patterns, slots: Slots, name = "the {capture}"): Situation {
	return { cues, slots: { ...slots, atEvent: `at ${name}`, toEvent: `to ${name}` } };
}

/** For an event that takes "for" and no article: "I can’t make it for dinner". */
function createOccasion(cues: Patterns, slots: Slots, name = "{capture}"): Situation {
	return { cues, slots: { ...slots, atEvent: `there for ${name}`, toEvent: `for ${name}` } };
}

export const EVENTS: readonly Situation[] = [
	FUNERAL,
	{
		cues: [`(?:(?:${OCCASIONS}) )?((?:camping |ski |road |fishing )?trip|cruise|vacation|hike)`],
		slots: {
			atEvent: "going on the {capture}",
			toEvent: "on the {capture}",
			empathy: "a lot of planning goes into it",
			wish: "you have a great time",
		},
	},
	createEvent(
		[
			`((?:(?:${OCCASIONS}) )?party|(?:hen|stag|leaving) (?:do|night|weekend)|bachelorette)`,
			"((?:birthday|anniversary|rehearsal|leaving|family|team) (?:dinner|lunch|brunch)|(?:birthday|leaving) drinks)",
			"(housewarming|barbecue|bbq|cookout|potluck|picnic|reunion|get together|gathering)",
		],
		PARTY_SLOTS,
	),
	createEvent(
		[
			"(concert|gig|festival|sleepover|pub quiz|movie(?! night))",
			"(?<=(?:to|at|for) (?:the|a|his|her|their|your) )(game|match|show|play|pub|bar|beach)(?! night)",
		],
		OUTING_SLOTS,
	),
	createEvent(
		[
			"((?:baby|bridal|wedding) shower|gender reveal|wedding|vow renewal)",
			"(christening|baptism|ba[rt] mitzvah|graduation)",
		],
		{ empathy: "it’s a big day", wish: "it all goes beautifully" },
	),
	createEvent(
		[
			"(conference|retreat|offsite|away day|fundraiser|gala|recital|workshop|book launch|meeting(?! up))",
		],
		{
			empathy: "a lot of work has gone into it",
			wish: "it goes well",
		},
	),
	createOccasion(
		["((?:game|movie|quiz|trivia|poker) night|happy hour|karaoke|book club)"],
		OUTING_SLOTS,
	),
	createEvent(
		["(?<=to )(church)(?! (?:group|picnic|retreat|event))"],
		{ empathy: "it’s important to you", wish: "it’s a good service" },
		"church",
	),
	createOccasion([`(${HOLIDAYS}|the holidays)(?: dinner| lunch| brunch| day)?`], {
		empathy: "you love having everyone together",
		wish: "you have a lovely time",
	}),
	createOccasion(["new years(?: eve)?|nye"], PARTY_SLOTS, "New Year’s"),
	createOccasion(["(?:her|his|your) (?:\\d+\\w\\w )?birthday"], BIRTHDAY_SLOTS, "your birthday"),
	createOccasion(
		["birthday|(?<=s )(?:[2-9]0th|21st|18th)(?! (?:wedding|anniversary|birthday|reunion))"],
		BIRTHDAY_SLOTS,
		"the birthday",
	),
	{
		...createOccasion(["(dinner|lunch|brunch|breakfast|drinks|coffee)"], {
			empathy: "you’d like to catch up",
			wish: "you have a good week",
		}),
		// The meal is probably one part of a larger event.
		exclusions: ["cruise|trip|wedding|retreat|conference|a(?: \\w+)? weekend"],
	},
	{
		cues: [
			"com(?:e|ing)(?: over| out| round| along)?|go(?:ing)?(?: out| clubbing| dancing| bowling| shopping)?(?! to\\b)|hang out|meet up|catch up",
			"plans|yes to|cancel|bail|make it|date",
		],
		isFallback: true,
	},
];

/** Detects the event that the user was invited to. */
export const EVENT_LEXICON: Omit<CatalogEntry, "templates"> = {
	slots: {
		atEvent: "there",
		toEvent: "",
		empathy: "you were hoping I’d come",
		wish: "you have a good time",
	},
	situations: EVENTS,
	contexts: [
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
		"(?:make|making|cook|cooking|bring|buy|free|pay for)(?: \\w+)? CUE",
		"(?:then|afterwards)(?: \\w+){0,3} CUE|CUE (?:afterwards|after)",
		"CUE (?:was|is \\w+ enough|days|dress|planning|gifts?|presents?|photos|shopping|venue|market|cake|bus|do is|shop|break)",
		"CUE (?:to (?:come|go|be|attend)|so (?:i|we) can)",
	],
};
