import type { CatalogEntry } from "../catalog-entry";

export const DECLINE_MEDIATION: CatalogEntry = {
	slots: { action: "be in the middle of this" },
	situations: [
		{
			cues: [
				"(?:pick|take|choose)(?: a| her| his| their| your)? sides?|(?:picking|taking|choosing) sides|whos right|who i believe|whose side|me on (?:her|his|their|your) side|choose between",
			],
			slots: { action: "take sides" },
		},
		{
			cues: [
				"messenger|go between|(?:pass|relay|carry|deliver)\\w*(?: on| along)? messages|carrier pigeon|tell your (?:father|mother|dad|m[ou]m)",
			],
			slots: { action: "pass messages back and forth" },
		},
		{
			cues: ["referee(?:ing)?|mediator|peace ?(?:keeper|maker)"],
			isFallback: true,
			slots: { action: "play referee" },
		},
		{
			cues: ["(?:talk|speak) to \\w+(?: \\w+)? for (?:her|him|them|you)"],
			slots: { action: "do the talking for you" },
		},
	],
	templates: {
		cold: [
			"I’m not going to {action}.",
			"Please leave me out of it. I won’t {action}.",
			"I won’t {action}. Please talk to each other.",
			"I’m staying out of it. I won’t {action}.",
			"Please don’t ask me to {action}.",
			"I can’t {action}. You’ll have to sort it out yourselves.",
			"I’m not getting involved, and I won’t {action}.",
		],
		neutral: [
			"I know things are tense, but I can’t {action}. Please take it up with each other.",
			"I get that you’re frustrated. It’s not mine to fix, and I’m not going to {action}.",
			"I hope you can work it out, but I’m staying out of it. Please don’t ask me to {action}.",
			"I know you’d like my help, but I’m not going to {action}. It’ll go better without me.",
			"I can see it’s a tough situation. It’s not my fight, though, and I won’t {action}.",
			"Sorry, I’m not going to {action}. I hope you can clear the air soon.",
			"I hear that it’s bothering you. That’s a conversation to have with each other, and I don’t want to {action}.",
		],
		warm: [
			"I’m sorry things are so strained, and I can tell it’s wearing on you. I can’t {action}. I really hope you find a way through it.",
			{
				personal:
					"I get wanting someone in your corner. I’m not going to {action}, because I care about everyone involved. That includes you.",
				work: "I get wanting someone in your corner. I’m not going to {action}, because I need to work well with everyone involved. That includes you.",
			},
			"I know it’s upsetting, and I’m glad you can talk to me. It’s too hard on me to {action}, so I’m stepping out. I hope things calm down soon.",
			"I can see how much it’s getting to you, and I’m sorry. Please don’t ask me to {action}. I hope it gets easier soon.",
			"Falling out with someone is miserable, and I’m sorry you’re dealing with it. I can’t {action}. I don’t want it spilling over onto us.",
			"I know you’re hoping I can fix it, and I wish I could. I’m not going to {action}, but I’d love to see you work it out.",
			"I know it might feel like I’m not backing you up, and I’m sorry for that. I just can’t {action}. I hope you can patch things up.",
		],
	},
};
