import type { CatalogEntry } from "../catalog-entry";
import { BELONGING } from "../lexicons/belongings";

const NUMBER = "\\d{1,6}(?:,\\d{3})?(?:\\.\\d{1,2})?k?";
const AMOUNT = `([$£€]${NUMBER}|${NUMBER} (?:dollars|bucks|pounds|quid|euros))(?![,.]?\\d| (?:a|an|per|each|every|twice|here|worth|million|thousand|grand)\\b)`;
const DEBT_VERBS =
	"owes? me|owed me|owing me|lent|loaned|borrowed|spotted|fronted|(?:pay|paid|paying)(?: me)? back|(?:want|need|wheres|where is|me) my";

const MONEY_EMPATHY = "money can get tight";
const MONEY_CUES = [
	"money|cash|savings|deposit|(?:pay|pays|paid|paying)(?! attention)|unpaid|repay|settle up|loan|venmo\\w*|owes?(?! me (?:an? )?(?:apology|explanation|favou?r|shift))",
	"rent|cent|penny|dime|dollars|bucks|quid|grand|(?<=[$£€])\\d+k?",
];
const LOAN_CUES = [
	"(?:pay|pays|paying|paid) (?:me|it) back|my (?:own )?(?:money|cash)",
	"(?:lent|loaned|borrowed|fronted|spotted)(?: \\w+){0,2} (?:money|cash|rent|savings|hundred|grand|[$£€]?\\d+k?)",
];

export const REQUEST_REPAYMENT: CatalogEntry = {
	slots: {
		action: "give back what you owe me",
		outcome: "what you owe me",
		empathy: "life gets busy",
	},
	situations: [
		{
			cues: ["(invoices?)"],
			slots: {
				action: "pay the {capture}",
				outcome: "the {capture} paid",
				empathy: "paperwork piles up",
			},
		},
		{
			cues: [
				`(?:${DEBT_VERBS})(?: (?!a\\b|an\\b|about|over|like|almost|nearly|around|least)[a-z]+){0,3} ${AMOUNT}`,
				"owes? me (\\d{2,5})(?= (?:and|for|from|since)\\b|[.!]? ?$|[.!] )",
			],
			// A second amount or a partial payment makes the balance uncertain.
			exclusions: [
				"(?<=[$£€])\\d[^$£€]*[$£€]\\d+|(?:another|plus|then|only|back) \\d+",
				"i (?:borrowed|owe)|half|the rest|part of|some of|only (?:paid|gave|sent|got)",
				`my [$£€]${NUMBER} (?!back|and|now|from|by|for|is)[a-z]+`,
			],
			slots: {
				action: "pay me the {capture}",
				outcome: "the {capture} you owe me",
				empathy: MONEY_EMPATHY,
			},
		},
		{
			cues: [
				`(?:borrowed|lent|loaned|has|have|had|got|took|kept|return\\w*|back|wheres|where is)(?: \\w+){0,2} my ${BELONGING}`,
				`my ${BELONGING} (?:back|(?:has been|is still) (?:in|at) (?:her|his|their|your))`,
			],
			exclusions: ["money|owes?|pay|paid|broke|lost|crashed|ruined|sold", "my \\w+(?:,|,? and) my"],
			slots: {
				action: "return my {capture}",
				outcome: "my {capture} back",
				empathy: "it’s easy to forget",
			},
		},
		{
			cues: ["(?:borrowed|still has|return\\w*) my \\w+|my(?: \\w+){1,2} back"],
			exclusions: MONEY_CUES,
			isFallback: true,
			slots: { action: "give me my stuff back", outcome: "my stuff back" },
		},
		{
			cues: LOAN_CUES,
			isFallback: true,
			slots: { action: "pay me back", outcome: "my money back", empathy: MONEY_EMPATHY },
		},
		{
			cues: MONEY_CUES,
			exclusions: LOAN_CUES,
			isFallback: true,
			slots: {
				action: "pay me what you owe",
				outcome: "the money you owe me",
				empathy: MONEY_EMPATHY,
			},
		},
	],
	templates: {
		cold: [
			"Please {action}.",
			"I need {outcome}.",
			"It’s time to {action}.",
			"I need you to {action}. Tell me when you will.",
			"Please {action} as soon as you can.",
			"I still need {outcome}. Please give me a date.",
			"I’m still waiting for you to {action}.",
		],
		neutral: [
			"Just a reminder that I still need {outcome}. Let me know when to expect that.",
			"I know things get busy, but I’m still waiting. Please {action} as soon as you can.",
			"Just checking in, since I still need {outcome}. What day works for you?",
			"In case it slipped your mind, I still need {outcome}. Can you give me a date?",
			"I’d like to get this wrapped up. I need {outcome}, so let me know when that’s happening.",
			"I know you’ve got a lot on, but I do need you to {action}. Thanks for taking care of it.",
			"I don’t want this to drag on for either of us. I need {outcome}. When can you do that?",
		],
		warm: [
			"I know {empathy}, and I’m sure you didn’t mean to leave me waiting. I do need {outcome}. When would work for you?",
			"I know {empathy}, and I hate to chase you. I do need you to {action}. I don’t want it hanging over us.",
			"You’ve probably got a lot going on, and I get that. I still need {outcome}. Can we pick a day? It’d be a weight off my mind.",
			"Sorry to bring it up, I know {empathy}. Please {action} as soon as you can. Then we’re all square.",
			"I’m sure you’d like this off your plate as much as I would. I need {outcome}, so could you tell me when to expect that?",
			"I know these things are easy to put off, and I’ve done it myself. Please {action}, though. I’d hate for it to get weird between us.",
			"I hope things are going okay with you. I know {empathy}, but I do need {outcome}. Let’s sort it out so we can both forget about it.",
		],
	},
};
