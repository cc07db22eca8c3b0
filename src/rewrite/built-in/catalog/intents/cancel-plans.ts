import type { CatalogEntry } from "../catalog-entry";
import { EVENT_LEXICON, EVENTS } from "../lexicons/events";
import { MOVE_CUES } from "../lexicons/favors";

export const CANCEL_PLANS: CatalogEntry = {
	...EVENT_LEXICON,
	// The user may have agreed to something other than an event, so the default names none.
	slots: { withdrawal: "go ahead with it", empathy: "you were counting on me" },
	situations: [
		{
			cues: [
				"be(?:ing)? (?:(?:a|her|his|their|your|the) )?(bridesmaid|groomsman|maid of honou?r|best man|plus one)",
			],
			slots: { withdrawal: "be your {capture}", empathy: "how much the day means to you" },
		},
		{
			cues: MOVE_CUES,
			slots: { withdrawal: "help with the move {day}", empathy: "moving is a lot" },
		},
		{
			cues: ["baby ?sit(?:ting)?"],
			slots: { withdrawal: "babysit {day}", empathy: "childcare is hard to find" },
		},
		{
			cues: [
				"driv(?:e|ing) (?:her|him|them|you|person)(?! crazy| mad| nuts| insane| up the wall| away)|give \\w+ a (?:ride|lift)",
			],
			slots: { withdrawal: "drive you {day}" },
		},
		{
			cues: ["cover(?:ing)? (?:her|his|their|your|the|a) shift"],
			slots: { withdrawal: "cover the shift {day}" },
		},
		...EVENTS.map((situation) => ({
			...situation,
			slots: { toEvent: "", ...situation.slots, withdrawal: "make it {toEvent} {day}" },
		})),
	],
	templates: {
		cold: [
			"I can’t {withdrawal} after all.",
			"I need to cancel. I can’t {withdrawal}.",
			"I’m not going to be able to {withdrawal}.",
			"I know I said yes, but I can’t {withdrawal}.",
			"I have to back out. I can’t {withdrawal}.",
			"I won’t be able to {withdrawal}. Please count me out.",
			"Change of plans: I can’t {withdrawal}.",
		],
		neutral: [
			"I know I said yes, but I won’t be able to {withdrawal}. Sorry for the change.",
			"Sorry, I can’t {withdrawal} after all. I hope that doesn’t throw things off too much.",
			"I know you were counting on me, but I have to back out. I won’t be able to {withdrawal}.",
			"I need to cancel, and I’m sorry for any hassle. I won’t be able to {withdrawal}.",
			"I know this isn’t what we planned, but I can’t {withdrawal} after all. Sorry to switch things up.",
			"I’m going back on my yes, and that’s on me. I can’t {withdrawal} after all.",
			"Sorry to change things on you. I won’t be able to {withdrawal}, so please don’t wait on me.",
		],
		warm: [
			"I know you were counting on me, and I hate letting you down. I can’t {withdrawal} after all. I’m really sorry to back out.",
			{
				personal:
					"I know it’s frustrating when plans change, and I’m sorry to do this to you. I can’t {withdrawal} after all. Please don’t think I don’t care.",
				work: "I know it’s frustrating when plans change, and I’m sorry to do this to you. I can’t {withdrawal} after all. I hope it’s not too much of a hassle.",
			},
			"It was so nice of you to ask me in the first place. I’m sorry, but I can’t {withdrawal} after all. I know that’s a letdown.",
			"You’ve probably planned around me, and I’m sorry for the trouble. I won’t be able to {withdrawal}. I hope it’s not a pain to rearrange.",
			"I know {empathy}, and I feel bad about backing out. I won’t be able to {withdrawal}. I’m sorry to disappoint you.",
			"It meant a lot that you asked me, and I’m sorry to go back on my yes. I can’t {withdrawal} after all.",
			"I know {empathy}, so I get it if you’re disappointed. I can’t {withdrawal} like I said I would. I’m sorry to bail on you.",
		],
	},
};
