import type { CatalogEntry } from "../catalog-entry";

export const REQUEST_RELIABLE_SCHEDULING: CatalogEntry = {
	slots: {
		request: "stick to what we arrange, and tell me early about any changes",
		need: "plans I can rely on",
		empathy: "things come up",
	},
	situations: [
		{
			cues: [
				"(?:always|minutes?|mins?|hours?|up|is|was|are|hes|shes|youre|running|being|arrives?|chronically|constantly) late",
				"late (?:again|to|for|every)|never on time|(?:keeps?|kept|left|leaves) me waiting",
			],
			slots: {
				request: "be on time when we meet",
				need: "our plans to start on time",
				empathy: "time can get away from anyone",
			},
		},
		{
			cues: [
				"cancel\\w*|bail(?:s|ed|ing)?|flak(?:e|es|ed|ing|y)|stood me up|no show\\w*|resched\\w+|(?:never|didnt) (?:show|turn)\\w*",
			],
			exclusions: ["(?:i|to|me) cancel\\w*"],
			slots: {
				request: "only make plans with me that you can keep",
				need: "to be able to count on our plans",
				empathy: "life gets busy",
			},
		},
		{
			cues: [
				"(?:no|zero|without|without any|short|hours?|minutes?|days?) (?:notice|warning)|springs?|sprung|drop everything",
				"(?:tells?|told|asks?|chang\\w+|mov\\w+|schedul\\w+|makes?|posts?)(?: \\w+){0,5} (?:last (?:minute|second)|the night before)",
			],
			isFallback: true,
			slots: {
				request: "give me more notice",
				need: "to know about plans and changes ahead of time",
				empathy: "things can move quickly",
			},
		},
	],
	templates: {
		cold: [
			"Please {request}.",
			"I need {need}.",
			"From now on, please {request}.",
			"I need you to {request}.",
			"I’m asking you to {request}.",
			"From here on, I need {need}.",
			"In future, I expect you to {request}.",
		],
		neutral: [
			"I know {empathy}. I do need {need}, though. Thanks for keeping that in mind.",
			"I plan my day around what we arrange. Please {request}. It would make a real difference.",
			"I understand that not everything goes to plan. Even so, I need {need}. I’d appreciate your help with that.",
			"One thing for next time: please {request}. It makes my day much easier to organize.",
			"I realize you have a lot going on. I set time aside too, so I need {need}. Thank you.",
			"I’d like scheduling to be easier for both of us. Please {request}. That would help a lot.",
			"I can be flexible now and then, but as a rule I need {need}. Thanks for understanding.",
		],
		warm: [
			{
				personal:
					"I know {empathy}, and I don’t think you mean anything by it. It does throw off my day, so I need you to {request}. I’m saying it because our time together matters to me.",
				work: "I know {empathy}, and I don’t think you mean anything by it. It does throw off my day, so I need you to {request}. I’m saying it because I want us to work well together.",
			},
			{
				personal:
					"I can see you’re juggling a lot. It’s hard on me when I can’t plan, so please {request}. I like seeing you, and this would make it so much easier.",
				work: "I can see you’re juggling a lot. It’s hard on me when I can’t plan, so please {request}. I like working with you, and this would make it so much easier.",
			},
			"I don’t want this to turn into a sore spot between us, so I’d rather just say it. I need {need}. It would mean a lot to me.",
			"You may not realize how much I arrange around our plans. I really do need {need}. Thank you for hearing me out, I know it’s not fun to be told.",
			"Nobody gets this right every time, me included. Still, I need {need}. I’m bringing it up because I’d like things to stay easy between us.",
			"I know your days get full, and I’m not trying to make you feel bad. I’m just asking you to {request}. I’d really appreciate it.",
			"I appreciate that {empathy}, and I’m glad to make time for you. In return, I need {need}. I think we’d both find it less stressful.",
		],
	},
};
