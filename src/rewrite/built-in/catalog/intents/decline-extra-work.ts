import type { CatalogEntry } from "../catalog-entry";
import { NON_REQUEST_CONTEXTS, REQUEST_CONTEXTS } from "../lexicons/contexts";

const COVER_SLOTS = { empathy: "finding cover is a headache", wish: "someone can take it" };

export const DECLINE_EXTRA_WORK: CatalogEntry = {
	slots: {
		action: "take this on",
		empathy: "there’s a lot to get done",
		wish: "you find someone for it",
	},
	contexts: [...REQUEST_CONTEXTS, "(?:dump|dropp|pil|hand|assign|add)\\w*(?: \\w+){0,2} CUE"],
	excludedContexts: NON_REQUEST_CONTEXTS,
	situations: [
		{
			cues: ["(?:swap|switch|trade) shifts"],
			slots: { action: "swap shifts", empathy: "schedules are hard to juggle" },
		},
		{
			cues: [
				"(?:cover(?:ing)?|take|taking|pick(?:ing)? up|work(?:ing)?|do)(?: (?!my)\\w+){1,3} shift",
				"(?<=you (?:please )?)(?:cover|take|work) my(?: \\w+)? shift",
			],
			slots: { ...COVER_SLOTS, action: "cover the shift" },
		},
		{
			cues: ["(?:extra|more|her|his|their|your) shifts"],
			slots: { ...COVER_SLOTS, action: "take extra shifts" },
		},
		{
			cues: ["(?:work|working|do|pull) (?:a|another) double"],
			slots: { ...COVER_SLOTS, action: "work a double" },
		},
		{ cues: ["on call"], slots: { ...COVER_SLOTS, action: "be on call" } },
		{
			cues: ["stay(?:ing)? late"],
			slots: { action: "stay late", empathy: "you’re up against it", wish: "it all gets done" },
		},
		{
			cues: ["cover(?:ing)? for (?:her|him|them|you|person)"],
			isFallback: true,
			slots: { ...COVER_SLOTS, action: "fill in" },
		},
		{ cues: ["(?<!my )overtime|(?:extra|more) hours"], slots: { action: "work extra hours" } },
		{
			cues: [
				"(?<!deadline for )(?:another|an extra|a new|one more|a second|a third|a fourth) (project|client|account|class|case)",
			],
			slots: { action: "take on another {capture}" },
		},
		{
			cues: [
				"(?:do|doing|write|writing|finish|finishing|make|take over|take on|lead|dump\\w*) (?:her|his|their|your|the)(?: own)? (reports?|presentation|slides|project|paperwork|spreadsheet|inventory|audit)",
			],
			slots: { action: "do the {capture}" },
		},
		{
			cues: ["(?:train|training|onboard|mentor) (?:the|a|another|all the) (?:new \\w+|interns?)"],
			slots: { action: "do the training", empathy: "new people need a good start" },
		},
		{
			cues: ["tak(?:e|ing)(?: the)?(?: meeting)? (notes|minutes)"],
			slots: { action: "be the one taking {capture}" },
		},
		{
			cues: [
				"(?:plan|planning|organi[sz]e|organi[sz]ing|run)(?: \\w+){1,3} (party|event|fundraiser|offsite|bake sale)",
			],
			slots: { action: "organize the {capture}", empathy: "there’s a lot to pull together" },
		},
		{
			cues: ["(?:join|be on|sit on|put me on) (?:the|a|another)(?: \\w+)? committee"],
			slots: { action: "join the committee" },
		},
		{
			cues: ["(?<=me to )(?:close|open)(?= (?:tonight|tomorrow|again|on|\\w+day)\\b)"],
			slots: { ...COVER_SLOTS, action: "take that shift" },
		},
		{
			cues: ["(?:do|doing) (?:her|his|their|your|\\w+s|\\w+ elses|two peoples) (?:jobs?|work)"],
			isFallback: true,
			slots: { action: "take on more than my own job" },
		},
	],
	templates: {
		cold: [
			"I can’t {action} {day}.",
			"I won’t be able to {action} {day}.",
			"No, I can’t {action} {day}.",
			"I’m not going to {action} {day}.",
			"I can’t {action} {day}. Please ask someone else.",
			"I’m not able to {action} {day}.",
			"I have to say no. I can’t {action} {day}.",
		],
		neutral: [
			"Thanks for thinking of me, but I’m not able to {action} {day}. It’s worth asking someone else.",
			"I get that it needs doing, but I can’t {action} {day}. It’ll have to go to someone else.",
			"I know {empathy}, but I won’t be able to {action} {day}. Hope {wish}.",
			"Sorry, I can’t {action} {day}. I’d rather say no now than let you down later.",
			"I have to pass on this one. I’m not able to {action} {day}, but I hope {wish}.",
			"I know you were hoping for a yes, but I can’t {action} {day}. Please don’t put me down for it.",
			"Sorry, that’s not going to work for me. I won’t be able to {action} {day}.",
		],
		warm: [
			"I know {empathy}, and I appreciate you thinking of me. I’m sorry, I can’t {action} {day}. I hope {wish}.",
			"I can see you’re in a tight spot, and I’m sorry I’m not the fix. I can’t {action} {day}. I really hope {wish}.",
			"I know {empathy}, and I feel for you. I just can’t {action} {day}. Fingers crossed {wish}.",
			"I like being someone you can count on, and I know {empathy}. I can’t {action} {day}, though. Sorry to leave you looking.",
			"I get that {empathy}, and you’re just trying to make it work. I won’t be able to {action} {day}, but I hope {wish}.",
			"I know a no makes your day harder, and I’m sorry about that. I can’t {action} {day}. I do hope {wish}.",
			"I know {empathy}, and I’m glad you’d trust me. I’m not able to {action} {day}. I hope it’s not too much of a scramble.",
		],
	},
};
