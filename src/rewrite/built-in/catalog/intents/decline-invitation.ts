import type { CatalogEntry } from "../catalog-entry";
import { EVENT_LEXICON } from "../lexicons/events";

export const DECLINE_INVITATION: CatalogEntry = {
	...EVENT_LEXICON,
	templates: {
		cold: [
			"I won’t be {atEvent} {day}.",
			"I can’t make it {toEvent} {day}.",
			"I won’t be coming {toEvent} {day}.",
			"I’m not coming {toEvent} {day}. Please plan without me.",
			"I’ve decided not to come {toEvent} {day}.",
			"I’m not going to be {atEvent} {day}.",
			"Please count me out. I won’t be {atEvent} {day}.",
		],
		neutral: [
			"Thanks for thinking of me. I can’t make it {toEvent} {day}, but I hope {wish}.",
			"I appreciate the invitation. I won’t be {atEvent} {day}, and I wanted to tell you now so you can plan.",
			"Thank you for including me. I’m not able to come {toEvent} {day}. I hope {wish}.",
			"I know you were hoping I’d join you. I won’t be {atEvent} {day}, but thank you for asking.",
			"I didn’t want to leave you waiting for an answer. I won’t be {atEvent} {day}. Thanks for understanding.",
			"I’ve thought it over, and I won’t be coming {toEvent} {day}. I do appreciate being asked.",
			"Thanks for asking me. I’d rather give you a clear answer than a maybe: I can’t make it {toEvent} {day}.",
		],
		warm: [
			"It means a lot that you’d like me to come. I’m not able to be {atEvent} {day}, and I know that may be disappointing. I really hope {wish}.",
			{
				personal:
					"Thank you so much for wanting to include me. I won’t be coming {toEvent} {day}, but please don’t take it to heart. I’m glad you thought of me.",
				work: "Thank you so much for wanting to include me. I won’t be coming {toEvent} {day}, but please don’t take it to heart. I’m glad we get to work together.",
			},
			"I know this matters to you, so I wanted to give you a proper answer. I won’t be {atEvent} {day}. It was kind of you to ask, and I don’t take that for granted.",
			"I really appreciate you asking, and I don’t like letting you down. I can’t make it {toEvent} {day}. I hope {wish}, and I mean that.",
			{
				personal:
					"I know you were hoping for a yes, and I did give it real thought. I’m not going to make it {toEvent} {day}. You matter to me, whether I’m there or not.",
				work: "I know you were hoping for a yes, and I did give it real thought. I’m not going to make it {toEvent} {day}. I’m grateful to be included all the same.",
			},
			"It’s lovely to be asked, thank you. I can’t be {atEvent} {day}, and I’d rather be honest now than leave you hanging. I hope {wish}.",
			"I can tell you’d like me to come, which makes this harder to say. I’m not going to be {atEvent} {day}. Thank you for thinking of me, it really is appreciated.",
		],
	},
};
