import type { CatalogEntry } from "../catalog-entry";
import { NON_REQUEST_CONTEXTS, REQUEST_CONTEXTS } from "../lexicons/contexts";
import { LENDING_SITUATIONS } from "../lexicons/lending";

const LOAN_CUES = [
	"borrow(?:ing)?|lend(?:ing)?|(?:loan(?:ing)?|spot(?:ting)?) (?:her|him|them|you)|(?:a|another) loan",
	"(?:till?|until) payday|(?:spot|lend|loan) me",
];
const CONTRIBUTION_SLOTS = { empathy: "this matters to you", wish: "it goes well" };
const SIGNATURE_SLOTS = {
	empathy: "a lot is riding on this",
	wish: "you find another way to make it work",
};

export const DECLINE_LOAN: CatalogEntry = {
	slots: {
		action: "help with money",
		empathy: "things can get tight",
		wish: "things work out",
	},
	contexts: REQUEST_CONTEXTS,
	excludedContexts: NON_REQUEST_CONTEXTS,
	situations: [
		...LENDING_SITUATIONS,
		{ cues: ["co ?sign(?:ing|er)?"], slots: { ...SIGNATURE_SLOTS, action: "co-sign for you" } },
		{
			cues: ["(?<!is |are |its )in my name"],
			slots: { ...SIGNATURE_SLOTS, action: "put this in my name" },
		},
		{ cues: ["guarantor"], slots: { ...SIGNATURE_SLOTS, action: "be your guarantor" } },
		{
			cues: ["invest(?:ing)?(?!(?: \\w+)? (?:time|energy))"],
			slots: { ...CONTRIBUTION_SLOTS, action: "put money into this" },
		},
		{
			cues: [
				"(?:chip|chipping|pitch|pitching) in|donat(?:e|ing|ions?)|contribut(?:e|ing)|go ?fund ?me|\\d+ each for",
			],
			// "Chip in" and "I hope it goes well" are too light for a death or an illness.
			exclusions: ["funeral|memorial|died|cancer|kidney|hospital"],
			slots: { ...CONTRIBUTION_SLOTS, action: "chip in" },
		},
		{
			cues: [
				"(?:pay|cover)(?:ing)?(?: for| off)? (?:her|his|their|your) (rent|(?:phone )?bills?|debts?|mortgage|tuition|car payments?|share|half|(?:speeding |parking )?ticket|flights?|fine|insurance|credit card)",
			],
			slots: { action: "cover your {capture}" },
		},
		{
			cues: [
				"(?:short on|behind on|help with|money for|cant make)(?: her| his| their| the)? rent|rent money",
			],
			slots: {
				action: "help with rent",
				empathy: "rent is a real worry",
				wish: "things ease up soon",
			},
		},
		{
			cues: [
				"(?<!(?:barely|hardly|even|have to|need to) )pay(?:ing)? for|(?:foot(?:ing)?|get|cover|pick(?:ing)? up) the (?:tab|bill|check)",
			],
			exclusions: [...LOAN_CUES, "pay(?:ing)? for my"],
			slots: { action: "pay for this", empathy: "things are expensive" },
		},
		{
			cues: LOAN_CUES,
			isFallback: true,
			slots: { action: "lend you money", wish: "things ease up soon" },
		},
		{
			cues: [
				"(?:for|wants?|more|(?:giv|send)\\w+ \\w+) (?:money|cash)|wants (?:\\w+ money|\\d+ (?:grand|bucks|quid))|(?:an|your|her|his|their)(?: personal)? (?:atm|piggy bank)",
			],
			exclusions: LOAN_CUES,
			isFallback: true,
			slots: { action: "give you money" },
		},
	],
	templates: {
		cold: [
			"I can’t {action}.",
			"I’m not going to {action}.",
			"I won’t be able to {action}.",
			"No, I can’t {action}.",
			"I can’t {action}. Please don’t count on it.",
			"It’s a no. I won’t {action}.",
			"I won’t {action}. You’ll need to find another way.",
		],
		neutral: [
			"I get why you’re asking, but I’m not able to {action}. I hope {wish}.",
			"Sorry, I can’t {action}. I wanted you to know now so you can look at other options.",
			"I know {empathy}, but I’m not going to {action}. It’s best to try another way.",
			"I know it’s not the answer you wanted, but I won’t be able to {action}. I hope {wish}.",
			"I hear you, but I have to say no. I’m not going to {action}, so please don’t plan around it.",
			"Sorry, it’s not something I’m comfortable with. I can’t {action}, but I hope {wish}.",
			"I know this is important to you. I can’t {action}, so please don’t wait on me for it.",
		],
		warm: [
			"I know {empathy}, and it’s not easy to ask. I’m sorry, I can’t {action}. I really hope {wish}.",
			{
				personal:
					"I know {empathy}, and I hate to disappoint you. I can’t {action}. I care about you, and that hasn’t changed.",
				work: "I know {empathy}, and I hate to disappoint you. I can’t {action}. I really do want this to work out for you.",
			},
			"I’m glad you felt you could come to me, and I’m sorry it’s a no. I can’t {action}. I’d hate for this to come between us.",
			"I get that {empathy}, and I’m sorry I’m not the answer here. I’m not going to {action}, but I really hope {wish}.",
			"I know you were hoping for a yes, and I’m sorry to let you down. I won’t be able to {action}. I truly hope {wish}.",
			"I know {empathy}, and I feel for you. I’m not going to {action}, but I do want things to go well for you.",
			"I don’t blame you at all for asking, and I know {empathy}. I just can’t {action}. Fingers crossed {wish}.",
		],
	},
};
