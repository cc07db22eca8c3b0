import type { CatalogEntry } from "../catalog-entry";

export const REQUEST_RELIABLE_SCHEDULING: CatalogEntry = {
	slots: {
		request: "stick to the plan or tell me early",
		need: "plans I can count on",
		problem: "when things keep shifting",
		empathy: "things come up",
	},
	situations: [
		{
			cues: [
				"(?:always|minutes?|mins?|hours?|up|is|was|are|hes|shes|youre|running|being|arrives?|chronically|constantly) late",
				"^late|(?<!was |im )on my way|omw|(?:sat|waited|waiting|stood)(?: \\w+){0,5} (?:\\d+|an) (?:minutes|mins|hours?)",
				"late (?:again|to|for|every)|never on time|(?:keeps?|kept|left|leaves) me waiting|waiting for (?:her|him|them|you) to (?:get ready|show|turn up|arrive)",
			],
			slots: {
				request: "be on time",
				need: "you to show up on time",
				problem: "when I’m left waiting",
				empathy: "it’s easy to lose track of time",
			},
		},
		{
			cues: [
				"cancel\\w*|bail(?:s|ed|ing)?|flak(?:e|es|ed|ing|y)|stood me up|wasnt coming|no show\\w*|resched\\w+|mov(?:ed|es|ing) our|(?:never|didnt) (?:show|turn)\\w*",
			],
			exclusions: ["(?:i|to|me) cancel\\w*"],
			slots: {
				request: "only make plans you can keep",
				need: "you to keep the plans we make",
				problem: "when plans fall through",
				empathy: "life gets busy",
			},
		},
		{
			cues: [
				"(?:no|zero|without|without any|short|hours?|minutes?|days?) (?:notice|warning)|springs?|sprung|drop everything",
				"(?:tells?|told|asks?|chang\\w+|mov\\w+|schedul\\w+|makes?|posts?)(?: \\w+){0,5} (?:last (?:minute|second)|the night before|the (?:day|morning) of|an hour before)",
			],
			isFallback: true,
			slots: {
				request: "give me more notice",
				need: "more notice",
				problem: "when I find out last minute",
				empathy: "things change fast",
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
			"I need {need} from now on.",
			"Next time, please {request}.",
		],
		neutral: [
			"I know {empathy}, but I need {need}. It throws off my day otherwise.",
			"I plan my day around what we agree on, so please {request} from now on.",
			"I get that things don’t always go to plan. I still need {need}, so let’s aim for that.",
			"One thing for next time: please {request}. It makes my day a lot easier to plan.",
			"I know you’ve got a lot going on, but I do need {need}.",
			"It’s hard to plan my day {problem}. From now on, please {request}.",
			"It might not seem like a big deal, but I need {need}.",
		],
		warm: [
			{
				personal:
					"I know {empathy}, and I don’t think you mean anything by it. Please {request}, though. Our time together matters to me.",
				work: "I know {empathy}, and I don’t think you mean anything by it. Please {request}, though. I value working with you.",
			},
			{
				personal:
					"I can see you’re juggling a lot. It’s hard on me {problem}, so please {request}. I really do like seeing you.",
				work: "I can see you’re juggling a lot. It’s hard on me {problem}, so please {request}. I really do like working with you.",
			},
			"I know {empathy}, and I’m always glad to make time for you. Please {request}. It’d take a lot of stress out of my day.",
			"I know you’re being pulled in a lot of directions. I arrange my day around our plans, though, and I really need {need}.",
			"Nobody gets this right every time, me included. I do need {need}, though. That would tell me my time matters too.",
			"I know your days get full, and I’m sure it’s not on purpose. I just need {need}. Can we make that work?",
			"I get that {empathy}, and I don’t want you to feel bad. It’s just tough {problem}, so please {request}.",
		],
	},
};
