import type { CatalogEntry } from "../catalog-entry";
import { PAST_CONTEXTS, REQUEST_CONTEXTS } from "../lexicons/contexts";
import { FAVORS } from "../lexicons/favors";

export const DECLINE_FAVOR: CatalogEntry = {
	slots: { action: "help with this", empathy: "you could use a hand", wish: "it all works out" },
	situations: FAVORS,
	requiredContexts: REQUEST_CONTEXTS,
	excludedContexts: PAST_CONTEXTS,
	templates: {
		cold: [
			"I can’t {action} {day}.",
			"I won’t be able to {action} {day}.",
			"I’m not going to {action} {day}.",
			"I can’t {action} {day}. Please make other arrangements.",
			"I’m not able to {action} {day}.",
			"I have to say no. I can’t {action} {day}.",
			"Please ask someone else. I won’t be able to {action} {day}.",
		],
		neutral: [
			"I’m not able to {action} {day}. I wanted you to know now so you can plan.",
			"I understand why you asked. I can’t {action} {day}, so it’s best to make other arrangements.",
			"I know {empathy}. I won’t be able to {action} {day}. Thanks for understanding.",
			"Thanks for checking with me. I’m not able to {action} {day}, but I hope {wish}.",
			"I’d rather give you a clear answer than a maybe. I can’t {action} {day}. I hope {wish}.",
			"I realize you were hoping for a yes. I won’t be able to {action} {day}, so please don’t plan around me.",
			"I’ve thought about it, and I’m not going to {action} {day}. I appreciate you understanding.",
		],
		warm: [
			"I know {empathy}, and I hope {wish}. I can’t {action} {day}, and I wanted to be honest with you about that.",
			"I’m glad you feel you can ask me. I’m not able to {action} {day}, and I know that’s not what you were hoping for. I really hope {wish}.",
			{
				personal:
					"I understand that {empathy}, and I don’t like leaving you stuck. I can’t {action} {day}. I care about you, and a no doesn’t change that.",
				work: "I understand that {empathy}, and I don’t like leaving you stuck. I can’t {action} {day}. I value working with you, and a no doesn’t change that.",
			},
			"It means a lot that you trust me with this. I won’t be able to {action} {day}, and I’d rather tell you now than let you down later. Thank you for understanding.",
			"I know a no makes things harder for you, and I’m sorry about that. I’m not going to be able to {action} {day}. I do hope {wish}.",
			"I can see why you’d ask, and I gave it real thought. I’m not able to {action} {day}. I’m telling you plainly because I’d like things to stay easy between us.",
			"I don’t find it easy to say no, especially when I know {empathy}. I can’t {action} {day}. I’m hoping {wish}.",
		],
	},
};
