import type { CatalogEntry, TemplateSet } from "../catalog-entry";

const DEPARTURE_TEMPLATES: TemplateSet = {
	cold: [
		"It’s time for you to find somewhere else to stay.",
		"I can’t have you stay any longer. Please make other arrangements.",
		"I need you to make plans to leave.",
		"Your stay needs to come to an end. Please set a date to leave.",
		"I’m not able to host you any longer.",
		"Please arrange another place to stay, and tell me your leaving date.",
		"Staying here is no longer an option. Please plan to leave.",
	],
	neutral: [
		"I know it takes some arranging, but I can’t host you any longer. Please let me know what day you’ll be leaving.",
		"I hope staying here has helped. I need my home back to normal now, so let’s agree on a day for you to leave.",
		"I want to be clear so you can plan. It’s time for you to find somewhere else to stay. Let’s settle on a date.",
		"I realize this may not be welcome news. I’m not able to have you stay any longer, so please start making other arrangements.",
		"I’ve thought about it, and it’s time for this stay to wrap up. Please tell me when you can leave. Thanks for understanding.",
		"I’d rather say this directly than drop hints. I need my place to myself again, so please make plans to leave.",
		"This has gone on as long as I can manage. I need you to arrange somewhere else to stay. Let’s pick a day.",
	],
	warm: [
		"I know this isn’t easy to hear, and it isn’t easy to say. I need my home back, so it’s time to make plans to leave. I’d like us to pick a date together and stay on good terms.",
		"I’m glad I could give you somewhere to stay. I can’t keep hosting, though, and I need you to make other arrangements. I really do want things to go well for you.",
		"I understand that leaving takes some figuring out. Even so, I’m not able to have you stay any longer. Can we agree on a day? I’d hate for this to come between us.",
		"I’ve been nervous to bring this up, because I don’t want you to feel unwanted. It’s time for you to find somewhere else to stay. Thank you for understanding, it means a lot.",
		"I know you’ve settled in here, which makes this harder. I need my space back, and I’m asking you to set a date to leave. I think it’ll be better for both of us.",
		"I realize this gives you something new to sort out, and I’m sorry for that. I can’t host you any longer. I’m being honest now because I want things to stay good between us.",
		"Sharing a home is a lot for anyone, and I’ve reached my limit. I need you to make plans to leave. I hope you know I still wish you every good thing.",
	],
};

export const DECLINE_HOSTING: CatalogEntry = {
	slots: { action: "host you", wish: "you find something that works" },
	situations: [
		{
			cues: [
				"been (?:here|staying|living (?:here|with|in my|on my)|crashing|sleeping on|(?:on|in|at) (?:my|our))",
				"overstay\\w*|outstay\\w*|(?:wont|will not|hasnt|havent|not|never) (?:leave|left|leaving)|still (?:here|(?:on|in) (?:my|our))",
				"(?:needs?|has|have|time|them|him|her|you) to (?:leave|move out|go home|get out)|get out of my|turned into \\w+ (?:weeks|months)",
				"(?:want|need) (?:him|her|them|you|person) (?:out|gone)|my (?:house|home|couch|sofa|space|apartment|flat) back",
			],
			// These describe an earlier stay or a new request.
			exclusions: [
				"last (?:time|year|visit|summer)|(?:wants?|asking|asked) to (?:come|move in|crash|stay (?!longer|another))",
			],
			templates: DEPARTURE_TEMPLATES,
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
			"I understand why you’d ask. I’m not able to {action}, and I wanted to tell you now so you can plan.",
			"I’ve thought about it, and I can’t {action}. I hope {wish}.",
			"I know my place would be convenient. I won’t be able to {action}, though. Thanks for understanding.",
			"I realize this isn’t the answer you wanted. I can’t {action}, so it’s best to look at other options.",
			"I’d rather be clear than leave it open. I’m not going to be able to {action}. I hope {wish}.",
			"So there’s no mix-up later, I won’t be able to {action}. I appreciate you making other plans.",
			"I know you were counting on my place. I’ve decided not to {action}, and I hope you can respect that.",
		],
		warm: [
			"I know it would make things easier, and I don’t like saying no. I’m not able to {action}. I really hope {wish}.",
			{
				personal:
					"It means a lot that you feel at home with me. I can’t {action}, though. That’s about what I need at home, and I still care about you.",
				work: "It means a lot that you feel at home with me. I can’t {action}, though. That’s about what I need at home, and I hope you won’t take it personally.",
			},
			"I know you were hoping for a yes, so I gave it real thought. I’m not going to be able to {action}. I’d hate for this to come between us.",
			"I realize this leaves you with something to figure out, and I’m sorry about that. I won’t be able to {action}. I do hope {wish}.",
			"This is hard to say, because I don’t want you to feel unwelcome. I’m not able to {action}. Thank you for understanding, it means a lot to me.",
			"I can see why my place came to mind, and I don’t blame you for asking. I can’t {action}. I’m being honest because I want things to stay good between us.",
			"I know this may be disappointing, and you deserve a straight answer. I won’t be able to {action}. I’m hoping {wish}.",
		],
	},
};
