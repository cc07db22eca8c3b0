import type { CatalogEntry } from "../catalog-entry";
import { END_OF_STAY_TEMPLATES, END_OF_VISIT_TEMPLATES } from "../lexicons/departures";

const GATHERINGS =
	"christmas|thanksgiving|easter|passover|eid|diwali|the holidays|the party|game night|dinner";
const SLEEPING_AREA =
	"(?:couch|sofa|settee|futon|floor|basement|(?:spare|guest|living) (?:bed)?room)";
const OWN_HOME = `(?:(?:my|our) (?:${SLEEPING_AREA}|house|home|place|flat|apartment)|mine|ours)`;
/** A departure with another object ("leave her flat", "leave me alone") is not from the user's home. */
const DEPARTURE_END = `(?= ?[.,!?\\n]| ?$| (?:now|already|yet|(?:of )?(?:here|${OWN_HOME}))\\b)`;
const NEW_STAY_REQUESTS = [
	"(?:wants?|asking|asked|asks|expects?|hoping|hopes|needs?) to (?:come|move in(?:to)?|crash|live with|sleep (?:on|in|at|here|over)|stay(?! longer| another| a couple| a few))",
	`(?:wants?|expects?|expecting|needs?|ask\\w* (?:for|about|to use)|eyeing) (?:${OWN_HOME}|the ${SLEEPING_AREA})(?! back| to (?:my|our)sel)`,
	"(?:can|could) (?:she|he|they) (?:stay|crash|move in)|(?:if|thinks?|assumes?) (?:she|he|they) (?:can|could) (?:crash|move in|stay(?! longer| forever))",
	"(?:needs?|wants?|looking for) (?:a place|somewhere) to (?:stay|crash|sleep|live)",
];
const GATHERING_SLOTS = {
	empathy: "getting everyone together takes work",
	wish: "you find a good spot",
};

export const DECLINE_HOSTING: CatalogEntry = {
	slots: {
		action: "host you",
		empathy: "finding a place is a hassle",
		wish: "you find something that works",
	},
	situations: [
		{
			cues: [
				"(?:its|it is) (?:nearly |almost |past |gone |after )?(?:midnight|\\d{1,2}(?::\\d\\d)? ?[ap]m|(?:half|quarter) past)",
				"(?:want|need) to go to (?:bed|sleep)|been here (?:for )?\\w+ hours",
			],
			exclusions: [
				"days|weeks?|months?|crash\\w*|to (?:stay|come)|mov(?:e|ed|ing)",
				"(?:text|call|ring|messag)\\w*(?: me)? (?:to|about|asking)|locked out",
				...NEW_STAY_REQUESTS,
			],
			templates: END_OF_VISIT_TEMPLATES,
		},
		{
			cues: [
				`(?:been|still|(?:week|month|day) \\w+ of(?: \\w+){1,4})(?: \\w+ (?:days|weeks?|months?))?(?: staying| living| crashing| sleeping)? (?:here(?! before| once| twice)|(?:on|in|at) ${OWN_HOME})`,
				"(?:been|still) (?:staying|living|crashing) with (?:me|us)|(?:overstay|outstay)\\w*(?! \\w+ (?:visa|lease))",
				`(?:wont|will not|hasnt|havent|not|never) (?:leave|left|leaving)${DEPARTURE_END}`,
				`(?:(?:needs?|time|(?:i|we)(?: \\w+)? (?:want|need) \\w+(?: \\w+)?) to) (?:leave|move out|go home|get out)${DEPARTURE_END}`,
				`(?<!\\b(?:i|we)(?: \\w+){0,2} )(?:leave|(?:get|move) out of|get off) ${OWN_HOME}|(?:nights?|days|week|weeks|weekend) (?:has |have )?turned into \\w+ (?:weeks|months)`,
				"(?<=^|[.,!?] |(?:i|we)(?: \\w+)? )(?:want|need) (?:him|her|them|you|person) (?:out|gone)",
				`(?:${OWN_HOME}|my space) back`,
				"(?:you|he|she|they) said(?: \\w+){1,3} (?:nights?|days|weeks?)[.,]?(?: and)? its been",
			],
			// These describe an earlier stay, a feared one or a new request.
			exclusions: [
				"last (?:time|year|visit|summer)",
				"if (?:i|we) (?:let|say yes)|(?:hell|shell|theyll|will|would) never leave",
				...NEW_STAY_REQUESTS,
			],
			templates: END_OF_STAY_TEMPLATES,
		},
		{
			cues: ["mov(?:e|ing)(?: back)? in(?:to)?(?! (?:an?|her|his|their)\\b)|live with (?:me|us)"],
			slots: {
				action: "have you move in",
				empathy: "finding a home is stressful",
				wish: "you find a good place",
			},
		},
		{
			cues: [
				`host(?:ing)? (${GATHERINGS})|(${GATHERINGS})(?: is| will be)? at (?:my|our|mine|ours)`,
			],
			slots: { ...GATHERING_SLOTS, action: "host {capture}" },
		},
		{
			cues: [
				"(?:stay|staying|crash|crashing|sleep|sleeping) (?:with (?:me|us)|(?:at|on|in) (?:(?:my|our) \\w+|mine|ours)|here|over|for)",
				"(?:not a|free|like a)(?: free)? (?:hotel|airbnb)|(?:spare|guest) (?:bed)?room|(?<=to )(?:stay|crash)|my (?:couch|sofa)",
			],
			isFallback: true,
			slots: { action: "have you stay", wish: "you find somewhere comfortable" },
		},
	],
	templates: {
		cold: [
			"I can’t {action} {day}.",
			"I won’t be able to {action} {day}.",
			"I can’t {action} {day}. Please make other plans.",
			"No, I can’t {action} {day}.",
			"My place isn’t an option. I can’t {action} {day}.",
			"I’m not able to {action} {day}.",
			"I can’t {action} {day}. You’ll need to find somewhere else.",
		],
		neutral: [
			"I know this affects your plans, but I’m not able to {action} {day}. It’s best to look for somewhere else.",
			"Sorry, that’s not going to work for me. I can’t {action} {day}, but I hope {wish}.",
			"I know my place would be handy, but I won’t be able to {action} {day}. Hope {wish}.",
			"I know it’s not what you wanted to hear, but I’m not able to {action} {day}. Please plan on somewhere else.",
			"I get why you’d ask, but I won’t be able to {action} {day}. I hope {wish}.",
			"Before you plan any further, I can’t {action} {day}. Sorry if that complicates things.",
			"I know you were counting on my place, but I’m not able to {action} {day}. It’ll need to be somewhere else.",
		],
		warm: [
			"I know {empathy}, and I’m sorry to make it harder. I’m not able to {action} {day}. I really hope {wish}.",
			{
				personal:
					"It means a lot that you feel at home with me. I can’t {action} {day}, though. I care about you, I just need my space.",
				work: "It means a lot that you feel at home with me. I can’t {action} {day}, though. It’s nothing personal, I just need my space.",
			},
			"I know {empathy}, and I hate to disappoint you. I won’t be able to {action} {day}. I do hope {wish}.",
			"I know this leaves you with something to figure out, and I’m sorry about that. I’m not able to {action} {day}. I hope {wish}.",
			"I’d never want you to feel unwelcome, and I know {empathy}. I just can’t {action} {day}. I’m sorry to send you looking elsewhere.",
			"I can see why my place makes sense, and I don’t blame you for thinking of it. I can’t {action} {day}, but I really hope {wish}.",
			"I know {empathy}, and I’m touched you thought of me. I’m sorry, I won’t be able to {action} {day}. Fingers crossed {wish}.",
		],
	},
};
