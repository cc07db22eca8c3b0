import type { CatalogEntry } from "../catalog-entry";

const NEED =
	"(?:(?:(?<=^|[.,] )|i )(?:just |really )?(?:need|want)|give me|let me have|can i have)(?: just)?";

export const REQUEST_TIME_ALONE: CatalogEntry = {
	slots: { duration: "some time", occasion: "" },
	situations: [
		{
			cues: [
				`${NEED} (tonight|today|tomorrow|(?:this|the|a) weekend|a few (?:days|hours)|a couple of days|a day|a week|an hour)(?! of )`,
				"(?:to be|left|leave me) alone (tonight|today|this weekend)",
			],
			slots: { duration: "{capture}" },
		},
		{
			cues: [`${NEED} (?:an?|one)(?: single| quiet)? (?:evening|night)`],
			slots: { duration: "an evening" },
		},
		{
			cues: [`${NEED} one(?: single| quiet)? (day|weekend|morning)`],
			slots: { duration: "a {capture}" },
		},
		{
			cues: ["(?:when|second|minute|moment|as soon as) i (?:get home|come home|walk in)"],
			slots: { occasion: "when I get home" },
		},
	],
	templates: {
		cold: [
			"I need {duration} to myself {occasion}.",
			"I’m taking {duration} for myself {occasion}.",
			"I’m asking for {duration} to myself {occasion}.",
			"Please give me {duration} alone {occasion}.",
			"I need {duration} on my own {occasion}.",
			"Please let me have {duration} to myself {occasion}.",
			"I’m going to take {duration} alone {occasion}.",
		],
		neutral: [
			"I know it might be unexpected, but I need {duration} on my own {occasion}. It’s just to recharge.",
			"I know you’d like more time with me, but I need {duration} to myself {occasion}. It helps me reset.",
			"If I seem quiet, I just need {duration} alone {occasion}. There’s nothing you need to fix.",
			"Just so you know, I’m taking {duration} for myself {occasion}. No need to check on me.",
			"Sorry if the timing’s not great, but I need {duration} by myself {occasion} to recharge.",
			"I do better with a bit of quiet, so I’m taking {duration} alone {occasion}. Please don’t read into it.",
			"I know you might want company, but I’m not up for it. I need {duration} to myself {occasion}.",
		],
		warm: [
			{
				personal:
					"I know it can be worrying when someone asks for space. I just need {duration} on my own {occasion}. You still matter to me.",
				work: "I know it can be worrying when someone asks for space. I just need {duration} on my own {occasion}. I like working with you, and that’s not changing.",
			},
			{
				personal:
					"It means a lot that you want to be around me. I need {duration} to myself {occasion}, that’s all. Thank you for giving me that.",
				work: "It’s kind of you to check in on me. I need {duration} to myself {occasion}, that’s all. Thank you for giving me that.",
			},
			"I know you like having me around, and I don’t want you to feel shut out. I need {duration} alone {occasion}. It’s only a breather.",
			"I know you need less alone time than I do, and that’s okay. I need {duration} by myself {occasion}. It’s one of the kindest things you could give me.",
			"I’m sorry if this stings, because I really do like your company. I just need {duration} to myself {occasion} to feel like me again.",
			"I know it can be confusing when I go quiet, and I’m sorry. I just need {duration} on my own {occasion}. Thanks for letting me recharge.",
			"I appreciate you, and I know you’d rather have me around. I need {duration} by myself {occasion}. Please don’t take it as me pulling away.",
		],
	},
};
