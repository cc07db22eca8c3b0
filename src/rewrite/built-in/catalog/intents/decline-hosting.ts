import type { CatalogEntry } from "../catalog-entry";
import { END_OF_STAY_TEMPLATES, END_OF_VISIT_TEMPLATES } from "../lexicons/departures";

export const DECLINE_HOSTING: CatalogEntry = {
	slots: { action: "host you", wish: "you find something that works" },
	situations: [
		{
			cues: [
				"(?:its|it is) (?:nearly |almost |past |gone |after )?(?:midnight|\\d{1,2}(?::\\d\\d)? ?[ap]m|(?:half|quarter) past)",
				"(?:want|need) to go to (?:bed|sleep)|been here (?:for )?\\w+ hours",
			],
			exclusions: ["days|weeks?|months?|crash\\w*|to (?:stay|come)|mov(?:e|ed|ing)"],
			templates: END_OF_VISIT_TEMPLATES,
		},
		{
			cues: [
				"been (?:here|staying|living (?:here|with|in my|on my)|crashing|sleeping (?:on|in)|(?:on|in|at) (?:my|our))",
				"overstay\\w*|outstay\\w*|(?:wont|will not|hasnt|havent|not|never) (?:leave|left|leaving)|still (?:here|(?:on|in) (?:my|our))",
				"(?:needs?|has|have|time|them|him|her|you) to (?:leave|move out|go home|get out)|get (?:out of|off) my|turned into \\w+ (?:weeks|months)",
				"(?:want|need) (?:him|her|them|you|person) (?:out|gone)|my (?:house|home|couch|sofa|space|apartment|flat) back",
			],
			// These describe an earlier stay or a new request.
			exclusions: [
				"last (?:time|year|visit|summer)|(?:wants?|asking|asked) to (?:come|move in|crash|stay (?!longer|another))",
			],
			templates: END_OF_STAY_TEMPLATES,
		},
		{
			cues: ["mov(?:e|ing)(?: back)? in(?:to)?|live with (?:me|us)"],
			slots: { action: "have you move in", wish: "you find a good place" },
		},
		{
			cues: [
				"host(?:ing)? (christmas|thanksgiving|easter|passover|eid|diwali|the holidays|the party)",
			],
			slots: { action: "host {capture}", wish: "it all comes together" },
		},
		{
			cues: [
				"(?:stay|staying|crash|crashing|sleep|sleeping) (?:with (?:me|us)|(?:at|on|in) (?:my|our|mine|ours)|here|over|for)",
			],
			isFallback: true,
			slots: { action: "have you stay", wish: "you find somewhere comfortable" },
		},
	],
	templates: {
		cold: [
			"I can’t {action}.",
			"I won’t be able to {action}.",
			"I’m not able to {action}. Please make other arrangements.",
			"I’ve decided not to {action}.",
			"My place isn’t available. I can’t {action}.",
			"I’m not going to {action}.",
			"I can’t {action}. Please plan on somewhere else.",
		],
		neutral: [
			"I understand this affects your plans. I’m not able to {action}, and I wanted to tell you now rather than later.",
			"I’ve thought about it, and I can’t {action}. I hope {wish}.",
			"I know my place is convenient. I won’t be able to {action}, though. Thanks for understanding.",
			"I realize this isn’t what you wanted to hear. I can’t {action}, so it’s best to look at other options.",
			"I’d rather be clear than leave it open. I’m not going to be able to {action}. I hope {wish}.",
			"So there’s no mix-up later, I won’t be able to {action}. I appreciate you making other plans.",
			"I know you were counting on my place. I’ve decided not to {action}, and I hope you can respect that.",
		],
		warm: [
			"I know this makes things harder for you, and I don’t like saying it. I’m not able to {action}. I really hope {wish}.",
			{
				personal:
					"It means a lot that you feel at home with me. I can’t {action}, though. That’s about what I need at home, and I still care about you.",
				work: "It means a lot that you feel at home with me. I can’t {action}, though. That’s about what I need at home, and I hope you won’t take it personally.",
			},
			"I know you were hoping for something different, so I gave it real thought. I’m not going to be able to {action}. I’d hate for this to come between us.",
			"I realize this leaves you with something to figure out, and I’m sorry about that. I won’t be able to {action}. I do hope {wish}.",
			"This is hard to say, because I don’t want you to feel unwelcome. I’m not able to {action}. Thank you for understanding, it means a lot to me.",
			"I can see why my place seems like the easy option, and I don’t blame you for that. I just can’t {action}. I’m being honest because I want things to stay good between us.",
			"I know this may be disappointing, and you deserve to hear it from me directly. I won’t be able to {action}. I’m hoping {wish}.",
		],
	},
};
