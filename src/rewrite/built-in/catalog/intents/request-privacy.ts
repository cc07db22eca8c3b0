import type { CatalogEntry } from "../catalog-entry";

const SNOOPING_VERBS =
	"(?:(?:go|goes|going|went|gone|look\\w*|snoop\\w*|dig\\w*|rummag\\w+|scroll\\w*) (?:through|thru|in)|reads?|reading|check(?:s|ed|ing)?|open(?:s|ed|ing)?)";
const POSTING_VERBS =
	"(?:(?<!\\b(?:my|our) )post(?:s|ed|ing)?(?! office| ?partum| ?natal| it notes?)|upload(?:s|ed|ing)?)";

export const REQUEST_PRIVACY: CatalogEntry = {
	slots: {
		request: "respect my privacy",
		prohibition: "get into my private business",
		empathy: "you probably meant no harm",
	},
	excludedContexts: ["i(?: \\w+)? CUE"],
	situations: [
		{
			cues: [`${POSTING_VERBS}(?: \\w+){0,3} (?:my|our) (kids|children|baby|son|daughter|child)`],
			slots: {
				request: "keep my {capture} off social media",
				prohibition: "post about my {capture} without asking",
				empathy: "you’re proud and want to share",
			},
		},
		{
			cues: [
				`${SNOOPING_VERBS} my (phone|messages|texts|emails?|diary|journal|mail|post|room|bag|laptop|desk|drawers)(?! and my)`,
			],
			slots: { request: "stay out of my {capture}", prohibition: "go through my {capture}" },
		},
		{
			cues: [`${SNOOPING_VERBS} my (?:stuff|things|shit|belongings|closet|wardrobe|purse|bedroom)`],
			slots: { request: "stay out of my things", prohibition: "go through my things" },
		},
		{
			cues: [
				`${POSTING_VERBS}|tag(?:s|ged|ging) me|(?:photo|picture|pic|video)s? of me down|(?:put|shar)\\w*(?: \\w+){1,5} on (?:facebook|instagram|insta|tiktok)`,
			],
			slots: {
				request: "ask before you post anything about me",
				prohibition: "post about me without asking",
				empathy: "you like sharing things online",
			},
		},
		{
			cues: [
				"my location|track(?:s|ed|ing)? (?:me|my (?:phone|car|every move)|where)|life ?360|air ?tag|location sharing",
			],
			slots: {
				request: "stop checking my location",
				prohibition: "track where I am",
				empathy: "you like knowing I’m safe",
			},
		},
		{
			cues: ["(?:gave|gives?|giving|shared|passed)(?: \\w+)? my (?:phone )?(number|address)"],
			slots: {
				request: "keep my {capture} to yourself",
				prohibition: "give out my {capture} without asking",
			},
		},
		{
			cues: ["announc\\w+ (?:my|our)|(?:shared|told \\w+) (?:my|our) news"],
			slots: {
				request: "let me share my own news",
				prohibition: "share my news for me",
				empathy: "news is hard to sit on",
			},
		},
		{
			cues: [
				"gossip\\w*|blab\\w*|in confidence|my secrets?|spread(?:s|ing)? (?:it|rumou?rs|my (?:business|news|private|personal))|now (?:every(?:one|body)|the (?:whole|entire) \\w+) knows",
				"(?:told|tells|telling) (?:every(?:one|body)|people|(?:the|my|our) (?:whole|entire)|all (?:her|his|their|your|our|my)|half the)",
				"(?:told|tells|telling) (?:her|his|their|your|my) \\w+ (?:about my|about our|that i|im|i was)",
			],
			isFallback: true,
			slots: {
				request: "keep my business to yourself",
				prohibition: "tell other people my business",
				empathy: "things can slip out",
			},
		},
		{
			cues: ["screenshot\\w*(?: of)? (?:our|my)"],
			slots: {
				request: "keep our messages between us",
				prohibition: "share screenshots of my messages",
			},
		},
		{
			cues: ["(?:wants?|for|demand\\w*) my(?: \\w+)? (passwords?|passcode)"],
			slots: { request: "stop asking for my {capture}", prohibition: "ask for my {capture}" },
		},
	],
	templates: {
		cold: [
			"Please don’t {prohibition}.",
			"I need you to {request}.",
			"Don’t {prohibition}.",
			"From now on, please {request}.",
			"It’s not okay to {prohibition}.",
			"Please {request}.",
			"I don’t want you to {prohibition}.",
		],
		neutral: [
			"My privacy really matters to me, so from now on, please {request}.",
			"You might not have thought much of it, but it bothers me. Please don’t {prohibition}.",
			"Some things are just mine, and I’d like to keep it that way. I need you to {request}.",
			"We might draw the line in different places, but this one matters to me. Please don’t {prohibition}.",
			"Whatever the reason, I’m not comfortable with it. Please {request} from here on.",
			"I don’t want to make a big thing of it, but please don’t {prohibition}.",
			"I like to decide who knows what about me, so please {request}.",
		],
		warm: [
			"I know {empathy}. I’m just not comfortable with it, so please {request}. I want to be able to trust you.",
			"I don’t think you meant to upset me, and I know it might seem small. It’s a big deal to me, so please don’t {prohibition}.",
			"I get that {empathy}. I still need you to {request}. I’d feel so much more at ease with you.",
			"I know {empathy}, and I don’t want you to feel bad. Please don’t {prohibition}, though. Trust between us means a lot to me.",
			"I know you might not mind if it were you, and that’s fair. I’m more private than that, so please {request}. Thanks for being careful with that.",
			"You probably didn’t realize how it would feel for me. Please don’t {prohibition}. I’d hate to have my guard up around you.",
			{
				personal:
					"I know {empathy}, and I care about you. I do need you to {request}, even if it takes some getting used to.",
				work: "I know {empathy}, and I like working with you. I do need you to {request}, even if it takes some getting used to.",
			},
		],
	},
};
