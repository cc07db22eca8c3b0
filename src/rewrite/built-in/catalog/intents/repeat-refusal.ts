import type { CatalogEntry } from "../catalog-entry";
import { BELONGING } from "../lexicons/belongings";

export const REPEAT_REFUSAL: CatalogEntry = {
	slots: { subject: "" },
	situations: [
		{
			cues: [
				`(?:borrow|(?:lend|sell)(?:ing)? \\w+|borrowing) (?:my|the) ${BELONGING}`,
				"(?:about|no to|ask\\w* for|(?:come|coming|go|going) (?:to|on)) (?:(?:the|a|her|his|their|your) )?(loan|money|wedding|party|trip|shift|job)",
			],
			slots: { subject: "about the {capture}" },
		},
		{
			cues: [
				"(?:about|no to|(?:come|coming|home) for|host|hosting) (christmas|thanksgiving|easter|the holidays)",
			],
			slots: { subject: "about {capture}" },
		},
		{ cues: ["baby ?sit(?:ting)?"], slots: { subject: "about babysitting" } },
	],
	templates: {
		cold: [
			"My answer {subject} is still no.",
			"I’ve given you my answer {subject}. Please stop asking.",
			"I said no, and I meant it.",
			"It’s a no. Please don’t ask {subject} again.",
			"It’s still a no. I’m done discussing it.",
			"I’m not going to change my mind {subject}.",
			"Same answer as before. Please let it go.",
		],
		neutral: [
			"I know you’d like a different answer, but I haven’t changed my mind {subject}. Please don’t keep asking.",
			"I’ve heard your reasons, and my answer {subject} is still no. Let’s leave it there.",
			"I know it’s not what you wanted, but I’ve made up my mind {subject}. Let’s move on.",
			"I did think about it before I answered. It’s still no, and asking again won’t change that.",
			"Sorry, but my answer {subject} is still no. I don’t want you waiting for it to change.",
			"I get that you feel strongly about it. My answer’s the same as before, so let’s put it to rest.",
			"We see this differently, and that’s okay. My answer {subject} is no, and I need you to accept that.",
		],
		warm: [
			"I know you’re disappointed, and I can see how much you want this. I haven’t changed my mind {subject}. Let’s not fall out over it.",
			"I get why you keep coming back to it, and I really have listened. It’s still a no. It’d mean a lot if you could let it go.",
			{
				personal:
					"I know no is hard to hear, and I’m sorry. My answer {subject} is the same. I’m saying no to this, not to you.",
				work: "I know no is hard to hear, and I’m sorry. My answer {subject} is the same. I’m saying no to this, and I still like working with you.",
			},
			"I can tell this is important to you, and I’m sorry to disappoint you again. My answer {subject} is still no, so please stop asking.",
			"It’s okay to be frustrated with me, I might be too in your shoes. I’m not going to change my mind {subject}. I hope we’re still good.",
			"I know you see it differently, and you’ve made your case. The answer’s still no. I’d much rather get back to normal than keep going in circles.",
			"I know you were hoping I’d come around, and I’m sorry it’s a letdown. I haven’t changed my mind {subject}. Please let it rest now.",
		],
	},
};
