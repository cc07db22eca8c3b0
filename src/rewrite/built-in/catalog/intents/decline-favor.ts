import type { CatalogEntry } from "../catalog-entry";
import { NON_REQUEST_CONTEXTS, REQUEST_CONTEXTS } from "../lexicons/contexts";
import { FAVORS } from "../lexicons/favors";

export const DECLINE_FAVOR: CatalogEntry = {
	slots: { action: "help with this", empathy: "you could use a hand", wish: "it all works out" },
	situations: FAVORS,
	contexts: REQUEST_CONTEXTS,
	excludedContexts: NON_REQUEST_CONTEXTS,
	templates: {
		cold: [
			"I can’t {action} {day}.",
			"I won’t be able to {action} {day}.",
			"I’m not going to {action} {day}.",
			"I can’t {action} {day}. You’ll need another plan.",
			"No, I can’t {action} {day}.",
			"I’m not able to {action} {day}.",
			"I can’t {action} {day}. Please ask someone else.",
		],
		neutral: [
			"I’m not able to {action} {day}. I wanted you to know now so you can plan.",
			"I get why you asked, but I can’t {action} {day}. It’s best to try someone else.",
			"I know {empathy}, but I won’t be able to {action} {day}. Sorry about that.",
			"Sorry, that won’t work for me. I’m not able to {action} {day}, but I hope {wish}.",
			"I have to say no this time. I won’t be able to {action} {day}. I hope {wish}.",
			"I know you were hoping I could, but I can’t {action} {day}. Please don’t plan around me.",
			"Sorry, I won’t be able to {action} {day}. Hopefully someone else can help you out.",
		],
		warm: [
			"I know {empathy}, and I hope {wish}. I can’t {action} {day}, and I’m sorry to leave you short.",
			"I’m glad you feel you can ask me, and I know {empathy}. I can’t {action} {day}, but I really hope {wish}.",
			{
				personal:
					"I know {empathy}, and I hate leaving you stuck. I can’t {action} {day}. I still care about you, even when it’s a no.",
				work: "I know {empathy}, and I hate leaving you stuck. I can’t {action} {day}. I hope someone else can jump in.",
			},
			"It means a lot that you’d trust me with this. I’m sorry, I won’t be able to {action} {day}. I really hope {wish}.",
			"I know {empathy}, and I’m sorry this makes it harder. I’m not able to {action} {day}. I do hope {wish}.",
			"I know {empathy}, so I completely get why you asked. I just can’t {action} {day}. Fingers crossed {wish}.",
			"I don’t like saying no to you, especially when I know {empathy}. I can’t {action} {day}, but I hope {wish}.",
		],
	},
};
