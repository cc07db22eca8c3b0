import type { CatalogEntry } from "../catalog-entry";

const SNOOPING_VERBS =
	"(?:(?:go|goes|going|went|gone|look\\w*|snoop\\w*|dig\\w*|rummag\\w+|scroll\\w*) (?:through|thru|in)|reads?|reading|check(?:s|ed|ing)?|open(?:s|ed|ing)?)";
const POSTING_VERBS = "(?:post(?:s|ed|ing)?|upload(?:s|ed|ing)?)";

export const REQUEST_PRIVACY: CatalogEntry = {
	slots: {
		request: "respect my privacy",
		prohibition: "take my privacy lightly",
	},
	excludedContexts: ["i(?: \\w+)? CUE"],
	situations: [
		{
			cues: [`${POSTING_VERBS}(?: \\w+){0,3} (?:my|our) (kids|children|baby|son|daughter|child)`],
			slots: {
				request: "keep my {capture} off social media",
				prohibition: "post about my {capture} without asking",
			},
		},
		{
			cues: [
				`${SNOOPING_VERBS} my (phone|messages|texts|emails?|diary|journal|mail|post|room|bag|laptop|desk|drawers)(?! and my)`,
			],
			slots: { request: "treat my {capture} as private", prohibition: "go through my {capture}" },
		},
		{
			cues: [`${SNOOPING_VERBS} my (?:stuff|things|shit|belongings|closet|wardrobe|purse|bedroom)`],
			slots: { request: "treat my things as private", prohibition: "go through my things" },
		},
		{
			cues: [
				`${POSTING_VERBS}|tag(?:s|ged|ging) me|(?:put|shar)\\w*(?: \\w+){1,5} on (?:facebook|instagram|insta|tiktok)`,
			],
			slots: {
				request: "check with me before posting anything about my life",
				prohibition: "post about my life without asking",
			},
		},
		{
			cues: ["my location|track(?:s|ed|ing)? (?:me|my|where)|life ?360|air ?tag|location sharing"],
			slots: { request: "let me keep my location to myself", prohibition: "track where I am" },
		},
		{
			cues: [
				"gossip\\w*|blab\\w*|in confidence|my secrets?|spread(?:s|ing)?",
				"(?:told|tells|telling) (?:every(?:one|body)|people|(?:the|my|our) (?:whole|entire)|all (?:her|his|their|your|our|my)|half the)",
			],
			isFallback: true,
			slots: {
				request: "keep what you know about me to yourself",
				prohibition: "share my personal business with other people",
			},
		},
	],
	templates: {
		cold: [
			"Please don’t {prohibition}.",
			"I need you to {request}.",
			"Don’t {prohibition}.",
			"From now on, please {request}.",
			"It’s not okay to {prohibition}.",
			"I expect you to {request}.",
			"I’m asking you not to {prohibition}.",
		],
		neutral: [
			"My privacy is important to me. Please {request} from now on. Thanks for understanding.",
			"You may not have thought much of it, but it matters to me. Please don’t {prohibition}.",
			"I want to be clear so there’s no confusion later. I need you to {request}. Thank you.",
			"We may draw the line in different places. I’m asking you not to {prohibition}, and I’d appreciate you sticking to that.",
			"Whatever the reason, I’m not comfortable with it. Please {request}. It would make a real difference.",
			"I’d rather tell you directly than let it bother me. Please don’t {prohibition}. Thanks for taking this seriously.",
			"I understand you might see it differently. I like to decide who knows what about me, so please {request}.",
		],
		warm: [
			"I don’t think you meant any harm. It left me feeling exposed, though, so I need you to {request}. I’m telling you because I want to be able to trust you.",
			"I know it may not have seemed like a big deal. It is to me, so please don’t {prohibition}. I’d be really grateful.",
			{
				personal:
					"I understand it may have come from a good place. Some things I need to keep for myself, so please {request}. It would help me feel much more at ease with you.",
				work: "I appreciate that it was probably well meant. Some things I need to keep for myself, so please {request}. It would help me feel much more at ease with you.",
			},
			"This is awkward to bring up, and I’m not trying to make you feel bad. I’m asking you not to {prohibition}. Trust between us matters a lot to me.",
			"I understand we may have different ideas about what’s private. I need you to {request}, even if you wouldn’t mind in my place. Thank you for hearing me out.",
			"You might not have realized how this would feel for me. Please don’t {prohibition}. I’d much rather say so than become guarded around you.",
			"I’d like things to stay good between us, so I want to be honest. I need you to {request}. I know that may take some getting used to, and I appreciate it.",
		],
	},
};
