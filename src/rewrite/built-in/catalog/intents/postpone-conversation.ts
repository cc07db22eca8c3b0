import type { CatalogEntry } from "../catalog-entry";

export const POSTPONE_CONVERSATION: CatalogEntry = {
	slots: { action: "get into this", empathy: "it’s hard having things up in the air" },
	situations: [
		{
			cues: [
				"(?:talk(?:ing)? about|discuss|(?:decide|decision|answer) (?:on|about)) (moving in together|moving(?! in| on| out)|getting married|marriage|having kids|money|the (?:future|wedding|will|divorce|offer|job|lease)|what happened)",
			],
			slots: { action: "talk about {capture}" },
		},
		{
			cues: ["sell(?:ing)? (?:the|our) house"],
			slots: { action: "decide about the house", empathy: "it’s a big decision for you too" },
		},
		{
			cues: ["about (?:the|our|last nights|yesterdays) (fight|argument)"],
			slots: { action: "talk about the {capture}", empathy: "you want to clear the air" },
		},
		{
			cues: ["decide|decision|an answer|yes or no|(?:he|she) proposed|make up my mind"],
			slots: { action: "give you an answer", empathy: "it’s hard not knowing" },
		},
		{
			cues: ["talk(?:ing)?|discuss(?:ing)?|conversation|hash (?:it|this|things) out"],
			isFallback: true,
			slots: { action: "talk about this" },
		},
	],
	templates: {
		cold: [
			"I’m not ready to {action}.",
			"I need more time before I {action}.",
			"I’m not going to {action} right now.",
			"It’ll have to wait. I can’t {action} yet.",
			"Not now. I need to think before I {action}.",
			"Please don’t ask me to {action} yet.",
			"I won’t {action} until I’m ready.",
		],
		neutral: [
			"I know you’d like it settled, but I need more time before I {action}. Thanks for waiting.",
			"I get that it’s on your mind. I’m not ready to {action} yet, so let’s leave it for now.",
			"I’m not ignoring you. I just want to think things through before I {action}.",
			"Sorry to keep you waiting. I’d rather {action} with a clear head, and I’m not there yet.",
			"I know it’s important, but I can’t {action} right now. I need some room to think.",
			"I’m still working out where I stand. It’s too soon for me to {action}, so bear with me.",
			"I don’t want to rush something that matters. I need a while longer before I can {action}.",
		],
		warm: [
			"I know {empathy}, and I’m sorry to make you wait. I need more time before I {action}. I want to get it right.",
			"I can tell how much it matters to you, and it matters to me too. I’m just not ready to {action}. I really appreciate you waiting.",
			"I get wanting to sort it out right away. I’m not ready to {action} yet, and you deserve better than I could manage right now.",
			"I know waiting can feel like being brushed off, and I’m sorry. I just need to think before I {action}. I care how this goes for both of us.",
			"I know it’s probably weighing on you, and I hate leaving you hanging. I can’t {action} just yet. A little more time would really help.",
			"It’s fair that you want to know where I stand. I’m still figuring that out, so I can’t {action} right now. Thank you for not rushing me.",
			"I know {empathy}, and I’m not trying to dodge you. Please give me some time before I {action}. I want to mean what I say.",
		],
	},
};
