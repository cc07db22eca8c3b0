import type { CatalogEntry } from "../catalog-entry";
import { BELONGING } from "../lexicons/belongings";

const NUMBER = "\\d{1,6}(?:,\\d{3})?(?:\\.\\d{1,2})?k?";
const AMOUNT = `([$£€]${NUMBER}|${NUMBER} (?:dollars|bucks|pounds|quid|euros))(?![,.]?\\d| (?:a|an|per|each|every|twice|here|worth|million|thousand|grand)\\b)`;
const DEBT_VERBS =
	"owes? me|owed me|lent|loaned|borrowed|spotted|fronted|(?:pay|paid|paying)(?: me)? back|(?:want|need|wheres|where is|me) my";

const MONEY_CUES = [
	"money|cash|savings|deposit|pay|pays|paid|paying|unpaid|repay|settle up|loan|venmo\\w*|owes?",
	"dollars|bucks|quid|grand|(?<=[$£€])\\d+k?",
];
const LOAN_CUES = [
	"(?:pay|pays|paying|paid) (?:me|it) back|my (?:own )?(?:money|cash)",
	"(?:lent|loaned|borrowed|fronted|spotted)(?: \\w+){0,2} (?:money|cash|rent|savings|hundred|grand|[$£€]?\\d+k?)",
];

export const REQUEST_REPAYMENT: CatalogEntry = {
	slots: { action: "return what you owe me", outcome: "to get back what I’m owed" },
	situations: [
		{
			cues: ["(invoices?)"],
			slots: { action: "pay the outstanding {capture}", outcome: "the {capture} paid" },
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
			slots: { action: "send me the {capture} you owe", outcome: "the {capture} paid back" },
		},
		{
			cues: [
				`(?:borrowed|lent|loaned|has|have|had|got|took|kept|return\\w*|back|wheres|where is)(?: \\w+){0,2} my ${BELONGING}`,
				`my ${BELONGING} back`,
			],
			exclusions: ["money|owes?|pay|paid|broke|lost|crashed|ruined|sold", "my \\w+(?:,|,? and) my"],
			slots: { action: "return my {capture}", outcome: "my {capture} back" },
		},
		{
			cues: ["(?:borrowed|still has|return\\w*) my \\w+"],
			exclusions: MONEY_CUES,
			isFallback: true,
			slots: { action: "return what you borrowed", outcome: "to get back what you borrowed" },
		},
		{
			cues: LOAN_CUES,
			isFallback: true,
			slots: { action: "pay me back", outcome: "my money back" },
		},
		{
			cues: MONEY_CUES,
			exclusions: LOAN_CUES,
			isFallback: true,
			slots: { action: "pay me what I’m owed", outcome: "the money I’m owed" },
		},
	],
	templates: {
		cold: [
			"Please {action}.",
			"I need {outcome}.",
			"It’s time to {action}.",
			"I need you to {action}. Let me know when you will.",
			"I’m asking you to {action} as soon as possible.",
			"I still need {outcome}. Please give me a date.",
			"Please {action} without further delay.",
		],
		neutral: [
			"Just a reminder that I still need {outcome}. Please let me know when that can happen. Thanks.",
			"I know things get busy. Please {action} as soon as you can. I’d appreciate it.",
			"I’m following up because I need {outcome}. Could you tell me what day works for you?",
			"In case it slipped your mind, I still need {outcome}. Please give me a date I can count on.",
			"I’d like to get this wrapped up. I need {outcome}, so let me know how you’d like to arrange it.",
			"I realize you may have other things going on. I do need you to {action}, though. Thanks for taking care of it.",
			"I’d rather ask directly than let this drag on. I need {outcome}. When can you do that?",
		],
		warm: [
			"I know life gets busy, and this may have slipped down the list. I do need {outcome}, so please let me know when that can happen. I’d really appreciate it.",
			{
				personal:
					"This is a little awkward to bring up, and I don’t want it hanging over us. I need you to {action}. You matter to me, so I’d rather just ask.",
				work: "This is a little awkward to bring up, and I don’t want it hanging over us. I need you to {action}. I value working with you, so I’d rather just ask.",
			},
			"I know you’ve probably got a lot going on, and I’m not trying to make you feel bad. I still need {outcome}. Can we pick a day for that? It would be a weight off my mind.",
			"Nobody likes getting a reminder, and I don’t love sending one. Please {action} as soon as you can. I’d like things to stay easy between us.",
			"I’m sure you’d like this settled as much as I would. I need {outcome}, so could you tell me when to expect that? Thank you, it really does help.",
			"I understand these things are easy to put off. It matters to me, though, and I’m asking you to {action}. I’d hate for it to become a sore spot between us.",
			"I hope things are going okay with you. I’m still waiting, and I do need {outcome}. Let’s get it settled so neither of us has to think about it again.",
		],
	},
};
