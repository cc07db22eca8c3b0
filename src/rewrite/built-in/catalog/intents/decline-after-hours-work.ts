import type { CatalogEntry } from "../catalog-entry";

const TIME_OFF_CUES = [
	"(?:on|my|during) (?:vacation|holiday|pto|honeymoon)|(?:annual|on|maternity|paternity|parental) leave",
	"(?:my|approved) (?:time|week) off",
];

export const DECLINE_AFTER_HOURS_WORK: CatalogEntry = {
	slots: { period: "outside my normal hours" },
	excludedContexts: ["already(?: \\w+){0,2} CUE"],
	situations: [
		{
			cues: ["(?:off|out|home|in) sick|sick (?:day|leave)"],
			exclusions: ["(?:someone|else|coworker|colleague)(?: \\w+){1,2} sick"],
			slots: { period: "while I’m off sick" },
		},
		{
			cues: TIME_OFF_CUES,
			exclusions: ["(?:hes|shes|theyre|youre|is|are|goes|go) on"],
			slots: { period: "during my time off" },
		},
		{ cues: ["my(?: one| only)? (days? off)"], slots: { period: "on my {capture}" } },
		{
			cues: ["(?:work|working|come in|coming in) (this weekend|tonight)"],
			slots: { period: "{capture}" },
		},
		{
			cues: ["(?:to work|come in|coming in)(?: on| this)? (saturday|sunday)"],
			slots: { period: "on {capture}" },
		},
		{ cues: ["weekends?|saturdays?|sundays?"], slots: { period: "on weekends" } },
		// Evenings keep the default period. Listing them makes "nights and weekends" ambiguous.
		{ cues: ["nights?|evenings?|midnight|\\d+ ?[ap]m|after hours"] },
	],
	templates: {
		cold: [
			"I’m not available {period}.",
			"I won’t be working {period}.",
			"I won’t be responding to work messages {period}.",
			"Please don’t count on me {period}.",
			"I’m not taking work requests {period}.",
			"I’m unavailable {period}. This will have to wait.",
			"Please keep work to my working hours. I’m not on call {period}.",
		],
		neutral: [
			"I understand things come up. I won’t be working {period}, so please send anything you need while I’m at work.",
			"So that you can plan around it, I’m not available {period}. Thanks for understanding.",
			"I know there’s a lot to get done. I’m unavailable {period}, so this will need to wait until I’m back at work.",
			"I want to be clear about my availability: I won’t be picking up work {period}. I appreciate you planning around that.",
			"I realize the timing isn’t ideal. I’m not able to work {period}. Please catch me when I’m next in.",
			"I appreciate that this matters. I won’t be checking or answering work messages {period}. Thanks for bearing with me.",
			"To avoid any confusion, I won’t be available {period}. Please save anything for me until I’m next working.",
		],
		warm: [
			"I know there’s a lot of pressure right now, and I want the work to go well too. I won’t be working {period}, though. Thank you for respecting that time.",
			"I appreciate that you rely on me, and I take that seriously. I’m not available {period}. Being properly off helps me do a good job when I’m back.",
			"I understand it’s easiest to ask when something’s on your mind. I do need to switch off {period}, so it’ll have to wait until I’m back. Thanks so much for understanding.",
			"I can see how much you’re trying to get done, and I don’t want to leave you guessing. I’m not able to work {period}. I really appreciate you working around that.",
			"I know things don’t always come up at convenient times. Even so, I won’t be available {period}. I value working with you, which is why I’d rather be upfront.",
			"I care about doing this job well, and I know you do too. For me that includes not working {period}. Thank you for understanding, it makes a real difference.",
			"I realize this may make things a bit harder on your end. I need to stay away from work {period}. I’m grateful for your trust, and for your patience with this.",
		],
	},
};
