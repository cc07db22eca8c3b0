import type { CatalogEntry } from "../catalog-entry";

export const POSTPONE_CONVERSATION: CatalogEntry = {
	slots: { action: "get into this" },
	situations: [
		{
			cues: ["decide|decision|an answer|yes or no|make up my mind"],
			slots: { action: "give you an answer" },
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
			"This will have to wait. I can’t {action} yet.",
			"Not now. Please give me time to think.",
			"Please don’t ask me to {action} yet.",
			"I won’t {action} until I’m ready.",
		],
		neutral: [
			"I know you’d like to settle it. I need more time before I {action}. Thanks for your patience.",
			"I understand it’s on your mind. I’m not ready to {action} yet, so let’s leave it for now.",
			"I’m not ignoring you. I want to think things through before I {action}, and that will take some time.",
			"I realize waiting isn’t ideal. I’d rather {action} when my head is clear, and I’m not there yet.",
			"I hear that it’s important. I can’t {action} right now, and I’d appreciate some room to think.",
			"I’m still working out what I think. It’s too soon for me to {action}. Thanks for bearing with me.",
			"I don’t want to rush something that matters. I need a while longer before I can {action}.",
		],
		warm: [
			"I know it’s hard to leave things up in the air. I need more time before I {action}, because I want to get it right. Thank you for being patient with me.",
			"I can tell how much it matters to you, and it matters to me too. That’s why I don’t want to {action} before I’m ready. I really appreciate you waiting.",
			"I understand wanting to sort it out straight away. I’m not ready to {action} yet. You deserve something more thoughtful than I could manage right now.",
			{
				personal:
					"I know waiting can feel like being brushed off, and that’s not what I want. I just need to think before I {action}. I care about how this goes for both of us.",
				work: "I know waiting can feel like being brushed off, and that’s not what I want. I just need to think before I {action}. I’d like a good outcome for both of us.",
			},
			"I realize it may be weighing on you, and I’m sorry to keep you waiting. I can’t {action} just yet. A bit of time would help me a great deal.",
			"It’s fair that you want to know where I stand. I’m still figuring that out, so I’m not able to {action} right now. Thank you for giving me room.",
			"I don’t want to say something in a hurry that I don’t mean. Please give me some time before I {action}. I know that’s asking something of you, and I’m grateful.",
		],
	},
};
