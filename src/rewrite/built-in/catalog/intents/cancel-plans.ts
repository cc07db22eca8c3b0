import type { CatalogEntry } from "../catalog-entry";
import { EVENT_LEXICON, EVENTS } from "../lexicons/events";

export const CANCEL_PLANS: CatalogEntry = {
	...EVENT_LEXICON,
	// The user may have agreed to something other than an event, so the default names none.
	slots: { withdrawal: "go ahead with our plans" },
	situations: [
		{
			cues: [
				"be (?:a|her|his|their|your|the) (bridesmaid|groomsman|maid of honou?r|best man|plus one)",
			],
			slots: { withdrawal: "be your {capture}" },
		},
		...EVENTS.map((situation) => ({
			...situation,
			slots: { toEvent: "", ...situation.slots, withdrawal: "make it {toEvent} {day}" },
		})),
	],
	templates: {
		cold: [
			"I can’t {withdrawal} after all.",
			"I need to cancel. I won’t be able to {withdrawal}.",
			"I’m no longer able to {withdrawal}.",
			"I said yes earlier, but I can’t {withdrawal}.",
			"I have to back out. I can’t {withdrawal}.",
			"I won’t be able to {withdrawal}. Please count me out.",
			"My answer has changed. I’m not going to {withdrawal}.",
		],
		neutral: [
			"I know I said yes, but I won’t be able to {withdrawal}. Sorry for the change.",
			"I need to change my answer: I can’t {withdrawal} after all. I wanted to let you know so you can plan around it.",
			"I realize you were counting on me. I’m not going to {withdrawal} after all. Thanks for understanding.",
			"I’ve thought about it again, and I need to back out. I won’t be able to {withdrawal}, and I’m sorry for any hassle.",
			"I know this is a change from what we agreed. I’m no longer able to {withdrawal}. I appreciate your patience.",
			"I said yes too quickly, and I can’t {withdrawal}. I’d rather tell you plainly than leave it uncertain.",
			"Sorry to change things on you. I won’t be able to {withdrawal}, so please plan without me.",
		],
		warm: [
			"I know I said yes, and I don’t like going back on that. I’m not going to be able to {withdrawal}. I’m sorry to let you down, and I really appreciate you understanding.",
			{
				personal:
					"I know it’s frustrating when plans change, and I’m sorry to be the one changing them. I’m no longer able to {withdrawal}. You matter to me, so I wanted to be upfront.",
				work: "I know it’s frustrating when plans change, and I’m sorry to be the one changing them. I’m no longer able to {withdrawal}. I value working with you, so I wanted to be upfront.",
			},
			"This is a hard message to send, because I know you were expecting me to follow through. I can’t {withdrawal} after all. Thank you for including me in the first place.",
			"I realize you may have planned around me, and I’m sorry for the trouble. I’m not able to {withdrawal} after all. I hope everything still works out well.",
			"I’ve gone back and forth on this because I didn’t want to disappoint you. The honest answer is that I won’t be able to {withdrawal}. Thank you for bearing with me.",
			"It meant a lot to be asked, and I’m sorry to change my answer. I’m not going to {withdrawal} after all. I hope you know I don’t do that lightly.",
			"You’d have every right to feel a bit let down by this. I can’t {withdrawal}, even though I said I would. I’m sorry, and I’m grateful you thought of me.",
		],
	},
};
