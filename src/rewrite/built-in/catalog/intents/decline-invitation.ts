import type { CatalogEntry } from "../catalog-entry";
import { EVENT_LEXICON } from "../lexicons/events";

export const DECLINE_INVITATION: CatalogEntry = {
	...EVENT_LEXICON,
	templates: {
		cold: [
			"I won’t be {atEvent} {day}.",
			"I can’t make it {toEvent} {day}.",
			"I won’t be coming {toEvent} {day}.",
			"I’m not coming {toEvent} {day}. Go ahead without me.",
			"I can’t come {toEvent} {day}.",
			"I’m not going to make it {toEvent} {day}.",
			"Count me out. I won’t be {atEvent} {day}.",
		],
		neutral: [
			"Thanks for thinking of me. I can’t make it {toEvent} {day}, but I hope {wish}.",
			"Thanks for the invite. I won’t be {atEvent} {day}, so go ahead and plan without me.",
			"It’s nice of you to include me. I can’t come {toEvent} {day}, but I hope {wish}.",
			"I know you were hoping I’d come. I won’t be {atEvent} {day}, but thanks for asking me.",
			"Sorry, I’m not going to make it {toEvent} {day}. I do appreciate the invite, though.",
			"I appreciate you asking, but I won’t be coming {toEvent} {day}. I’m sitting this one out.",
			"Thanks for asking me. I can’t make it {toEvent} {day}, so no need to save me a spot.",
		],
		warm: [
			"I know {empathy}, and it means a lot that you want me there. I can’t make it {toEvent} {day}. I really hope {wish}.",
			{
				personal:
					"Thank you so much for inviting me. I won’t be coming {toEvent} {day}, and I’m sorry if that’s a letdown. It’s lovely to be thought of.",
				work: "Thank you so much for inviting me. I won’t be coming {toEvent} {day}, and I’m sorry if that’s a letdown. It’s really nice to be included.",
			},
			"I know {empathy}, and it was kind of you to ask me. I won’t be {atEvent} {day}, but I hope {wish}.",
			{
				personal:
					"It’s so sweet of you to want me there. I’m sorry, I can’t make it {toEvent} {day}. I really do hope {wish}.",
				work: "It’s so kind of you to want me there. I’m sorry, I can’t make it {toEvent} {day}. I really do hope {wish}.",
			},
			{
				personal:
					"I know {empathy}, and I’m sorry to disappoint you. I won’t be {atEvent} {day}. You matter to me whether I’m there or not.",
				work: "I know {empathy}, and I’m sorry to disappoint you. I won’t be {atEvent} {day}. I’m glad you asked me all the same.",
			},
			"Thank you, it’s really nice to be asked. I know {empathy}, so I’m sorry to say I can’t come {toEvent} {day}. I hope {wish}.",
			"I can tell you’d like me there, and I’m touched by that. I won’t be {atEvent} {day}, but I hope {wish}.",
		],
	},
};
