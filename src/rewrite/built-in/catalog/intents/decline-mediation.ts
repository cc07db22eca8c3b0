import type { CatalogEntry } from "../catalog-entry";

export const DECLINE_MEDIATION: CatalogEntry = {
	slots: { action: "be in the middle of this" },
	situations: [
		{
			cues: [
				"(?:pick|take|choose)(?: a| her| his| their| your)? sides?|(?:picking|taking|choosing) sides|whos right|choose between",
			],
			slots: { action: "take sides" },
		},
		{
			cues: [
				"messenger|go between|(?:pass|relay|carry|deliver)\\w*(?: on| along)? messages|carrier pigeon|tell your (?:father|mother|dad|m[ou]m)",
			],
			slots: { action: "pass messages back and forth" },
		},
	],
	templates: {
		cold: [
			"I’m not going to {action}.",
			"Please leave me out of it. I won’t {action}.",
			"I won’t {action}. Please talk to each other.",
			"I’m staying out of this.",
			"Please don’t ask me to {action}.",
			"I can’t {action}. Please sort it out directly.",
			"I’m not getting involved, and I won’t {action}.",
		],
		neutral: [
			"I know things are tense. I can’t {action}, so please take it up with each other directly.",
			"I understand you’re frustrated. It isn’t mine to settle, and I’m not going to {action}. Thanks for respecting that.",
			"I hope you can work it out. I’ve decided to stay out of it, so please don’t ask me to {action}.",
			"I realize you’d like my help. I’m not willing to {action}, and I think it’ll go better without me.",
			"I can see it’s a difficult situation. I’m staying out of it, which means I won’t {action}.",
			"I’d rather be clear about where I stand: I’m not going to {action}. I hope it gets resolved soon.",
			"I hear that it’s bothering you. It’s a conversation to have with each other, and I don’t want to {action}.",
		],
		warm: [
			"I’m sorry things are so strained, and I can tell it’s wearing on you. I can’t {action}. I really hope you find a way through it together.",
			{
				personal:
					"I understand wanting someone in your corner. I’m not going to {action}, because I don’t want to damage things with anyone involved. That includes you.",
				work: "I understand wanting someone in your corner. I’m not going to {action}, because I need to work well with everyone involved. That includes you.",
			},
			"I know it’s upsetting, and I’m glad you feel you can talk to me. It’s too hard on me to {action}, so I’m stepping out of it. I hope things ease soon.",
			"I can see how much it matters to you. I need to stay out of it, so please don’t ask me to {action}. I’m still glad to talk about other things.",
			"Falling out with someone is miserable, and I’m sorry you’re dealing with it. I’m not able to {action}. I’d like to keep things between you and me separate from it.",
			"I know you may be hoping I can help fix it. I don’t think I can, and I don’t want to {action}. I’d be so glad to see you work it out.",
			"I realize it might feel like I’m not backing you up, and that’s not my intention. I just can’t {action}. Thank you for understanding, it means a lot.",
		],
	},
};
