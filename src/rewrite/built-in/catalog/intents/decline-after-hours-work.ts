import type { CatalogEntry } from "../catalog-entry";
import { LATE_NIGHT } from "../lexicons/times";

const TIME_OFF_CUES = [
	"(?:on|my|during) (?:vacation|holiday|pto|honeymoon)|(?:annual|on|maternity|paternity|parental) leave",
	"(?:my|approved) (?:time|week) off",
];

export const DECLINE_AFTER_HOURS_WORK: CatalogEntry = {
	slots: { period: "outside my work hours", empathy: "there’s a lot of pressure on you" },
	excludedContexts: [
		"already(?: \\w+){0,2} CUE",
		"i (?:work|start|finish|get up|leave)(?: at| until)? CUE",
	],
	situations: [
		{
			cues: [
				"(?:im|i am|i was|ive been|i called|while)(?: \\w+)? (?:off|out|home|in) sick|(?:my|(?:im|i am) on|i took)(?: a)? sick (?:day|leave)",
				"^(?:off sick|sick day)|(?:im|i am) (?:sick|ill)(?! of| and tired| to\\b)|(?:i have|ive got) (?:the flu|covid|a fever)",
			],
			exclusions: ["(?:someone|else|coworker|colleague)(?: \\w+){1,2} sick"],
			slots: { period: "while I’m off sick", empathy: "it’s tough being a person short" },
		},
		{
			cues: TIME_OFF_CUES,
			exclusions: ["(?:hes|shes|theyre|youre|is|are|goes|go) on"],
			slots: { period: "during my time off", empathy: "work doesn’t stop when I’m out" },
		},
		{
			cues: ["my(?: one| only)? (days? off)"],
			slots: { period: "on my {capture}", empathy: "work doesn’t stop when I’m out" },
		},
		{
			cues: ["(?:work|working|come in|coming in) (this weekend|tonight)"],
			slots: { period: "{capture}" },
		},
		{
			cues: ["(?:to work|come in|coming in)(?: on| this)? (saturday|sunday)"],
			slots: { period: "on {capture}" },
		},
		{
			cues: ["weekends?|saturdays?|sundays?"],
			slots: { period: "on weekends", empathy: "the week never feels long enough" },
		},
		{
			cues: [LATE_NIGHT],
			slots: { period: "late at night", empathy: "you’re putting in long days" },
		},
		{
			cues: ["[5-7](?::\\d\\d)? ?am"],
			slots: { period: "before my workday starts", empathy: "you like an early start" },
		},
		{
			cues: ["(?<!day )(?:nights?|evenings?)|[6-9](?::\\d\\d)? ?pm|during dinner"],
			slots: { period: "in the evenings", empathy: "you’re putting in long days" },
		},
		{
			cues: ["(?:my|eat|eating|during|through) lunch|lunch break"],
			slots: { period: "on my lunch break" },
		},
	],
	templates: {
		cold: [
			"I’m not available {period}.",
			"I won’t be working {period}.",
			"I won’t be answering work messages {period}.",
			"Please don’t count on me {period}.",
			"I’m not taking on any work {period}.",
			"I’m not working {period}. It’ll have to wait.",
			"I’m not on call {period}.",
		],
		neutral: [
			"I know things come up, but I won’t be working {period}. Please send anything you need during my work hours.",
			"Just so you can plan around it, I’m not available {period}. Work hours are the best time to reach me.",
			"I know there’s a lot to get done. I’m not working {period}, so it’ll need to wait until I’m back.",
			"Just a heads-up that I won’t be picking up any work {period}. Anything that comes in will wait until I’m back.",
			"Sorry if the timing’s awkward, but I can’t work {period}. Catch me when I’m next in.",
			"I get that it’s important. I won’t be checking work messages {period}, so please don’t wait on a reply.",
			"I won’t be available {period}. If something comes up, please save it for my next workday.",
		],
		warm: [
			"I know {empathy}, and I see how hard you work. I won’t be working {period}, though. Thanks for letting me have that time.",
			"I’m glad you feel you can rely on me. I’m not available {period}, though. A real break means a lot to me.",
			"I know it’s easiest to ask while something’s on your mind. I do need to unplug {period}, so it’ll have to wait. Thanks for your patience.",
			"I can see how much you’ve got on your plate, and I’m sorry to add to it. I can’t work {period}. I really appreciate you working around that.",
			"I know {empathy}, and I don’t like leaving you stuck. I won’t be available {period}, and I appreciate you planning for that.",
			"I know you care about getting this right, and so do I. I still need to stay away from work {period}. Thank you for respecting that time.",
			"I know {empathy}, and I’m sorry if this makes things harder on your end. I won’t be working {period}. I really need the downtime.",
		],
	},
};
