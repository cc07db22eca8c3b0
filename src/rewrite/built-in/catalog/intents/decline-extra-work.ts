import type { CatalogEntry } from "../catalog-entry";
import { PAST_CONTEXTS, REQUEST_CONTEXTS } from "../lexicons/contexts";

export const DECLINE_EXTRA_WORK: CatalogEntry = {
	slots: { action: "take this on", empathy: "there’s a lot to get done" },
	requiredContexts: [
		...REQUEST_CONTEXTS,
		"(?:dump|dropp|pil|hand|assign|add)\\w*(?: \\w+){0,2} CUE",
	],
	excludedContexts: PAST_CONTEXTS,
	situations: [
		{
			cues: ["(?:swap|switch|trade) shifts"],
			slots: { action: "swap shifts", empathy: "schedules are hard to juggle" },
		},
		{
			cues: [
				"(?:cover(?:ing)?|take|taking|pick(?:ing)? up|work(?:ing)?|do)(?: (?!my)\\w+){1,3} shift",
			],
			slots: { action: "cover the shift", empathy: "finding cover is a headache" },
		},
		{
			cues: ["(?:extra|more|her|his|their|your) shifts"],
			slots: { action: "take extra shifts", empathy: "finding cover is a headache" },
		},
		{ cues: ["(?:work|working|do|pull) (?:a|another) double"], slots: { action: "work a double" } },
		{ cues: ["stay(?:ing)? late"], slots: { action: "stay late" } },
		{
			cues: ["cover(?:ing)? for (?:her|him|them|you|person)"],
			isFallback: true,
			slots: { action: "fill in" },
		},
		{ cues: ["overtime|(?:extra|more) hours"], slots: { action: "work extra hours" } },
		{
			cues: [
				"(?:another|an extra|a new|one more|a second|a third|a fourth) (project|client|account|class|case)",
			],
			slots: { action: "take on another {capture}" },
		},
		{
			cues: [
				"(?:do|doing|write|writing|finish|finishing|make|take over|take on|lead) (?:her|his|their|your|the)(?: own)? (reports?|presentation|slides|project|paperwork|spreadsheet|inventory|audit)",
			],
			slots: { action: "take on the {capture}" },
		},
		{
			cues: ["(?:train|training|onboard) (?:the|a|another|all the) (?:new \\w+|interns?)"],
			slots: { action: "take on the training" },
		},
		{
			cues: ["tak(?:e|ing)(?: the)?(?: meeting)? (notes|minutes)"],
			slots: { action: "take the {capture}" },
		},
		{
			cues: [
				"(?:plan|planning|organi[sz]e|organi[sz]ing|run)(?: \\w+){1,3} (party|event|fundraiser|offsite|bake sale)",
			],
			slots: { action: "organize the {capture}" },
		},
		{
			cues: ["(?:join|be on|sit on) (?:the|a|another)(?: \\w+)? committee"],
			slots: { action: "join the committee" },
		},
	],
	templates: {
		cold: [
			"I can’t {action} {day}.",
			"I won’t be able to {action} {day}.",
			"I’m not available to {action} {day}.",
			"I’m not going to {action} {day}.",
			"I can’t {action} {day}. Please ask someone else.",
			"I’m not able to {action} {day}. Please plan without me.",
			"I have to say no. I can’t {action} {day}.",
		],
		neutral: [
			"Thanks for thinking of me. I’m not able to {action} {day}, and I wanted to tell you now so you can plan.",
			"I understand this needs doing. I can’t {action} {day}, so it will have to go to someone else.",
			"I know {empathy}. I won’t be able to {action} {day}. Thanks for understanding.",
			"I’ve thought it through, and I can’t {action} {day}. I’d rather say so now than let you down later.",
			"I appreciate you checking with me. I’m not available to {action} {day}. I hope you find a good solution.",
			"I realize you were hoping for a yes. I’m not going to be able to {action} {day}, so please make other arrangements.",
			"I want to give you a clear answer: I won’t be able to {action} {day}. Thanks for working around that.",
		],
		warm: [
			"I know {empathy}, and I appreciate that you trust me with it. I’m not able to {action} {day}. I hope it comes together without too much trouble.",
			"I can see you’re in a tight spot, and I don’t like adding to it. I can’t {action} {day}. Thank you for understanding, I really do appreciate it.",
			{
				personal:
					"It means something that you thought of me for this. I have to be honest, though: I can’t {action} {day}. I hope you find the right person.",
				work: "It means something that you thought of me for this. I have to be honest, though: I can’t {action} {day}. I value working with you, and I hope you find the right person.",
			},
			"I like being someone you can count on, so this isn’t easy to say. I won’t be able to {action} {day}. I’d rather be straight with you than agree and fall short.",
			"I understand that {empathy}, and I’ve given this proper thought. I’m not going to be able to {action} {day}. I really hope it works out.",
			"I know a no makes your day harder, and I’m sorry about that. I can’t {action} {day}. I do want this to go well for you.",
			"Thank you for having confidence in me. I’m not able to {action} {day}, and I didn’t want to leave you waiting on an answer. I appreciate you hearing me out.",
		],
	},
};
