import type { CatalogEntry } from "../catalog-entry";
import { PAST_CONTEXTS, REQUEST_CONTEXTS } from "../lexicons/contexts";
import { LENDING_SITUATIONS } from "../lexicons/lending";

const LOAN_CUES = [
	"borrow(?:ing)?|lend(?:ing)?|(?:loan(?:ing)?|spot(?:ting)?) (?:her|him|them|you)|(?:a|another) loan",
];
const CONTRIBUTION_SLOTS = { empathy: "this matters to you", wish: "it goes well" };
const SIGNATURE_SLOTS = {
	empathy: "a lot is riding on this",
	wish: "you find another way to make it work",
};

export const DECLINE_LOAN: CatalogEntry = {
	slots: { action: "help financially", empathy: "money can be stressful", wish: "things work out" },
	requiredContexts: REQUEST_CONTEXTS,
	excludedContexts: PAST_CONTEXTS,
	situations: [
		...LENDING_SITUATIONS,
		{ cues: ["co ?sign(?:ing|er)?"], slots: { ...SIGNATURE_SLOTS, action: "co-sign for you" } },
		{ cues: ["in my name"], slots: { ...SIGNATURE_SLOTS, action: "put this in my name" } },
		{ cues: ["guarantor"], slots: { ...SIGNATURE_SLOTS, action: "be your guarantor" } },
		{ cues: ["invest(?:ing)?"], slots: { ...CONTRIBUTION_SLOTS, action: "put money into this" } },
		{
			cues: ["(?:chip|chipping|pitch|pitching) in|donat(?:e|ing|ions?)|contribut(?:e|ing)"],
			slots: { ...CONTRIBUTION_SLOTS, action: "contribute" },
		},
		{
			cues: [
				"(?:pay|cover)(?:ing)?(?: for| off)? (?:her|his|their|your) (rent|(?:phone )?bills?|debts?|mortgage|tuition|car payments?|share|half|ticket|flights?)",
			],
			slots: { action: "cover your {capture}" },
		},
		{
			cues: ["pay(?:ing)? for|foot(?:ing)? the bill|pick(?:ing)? up the (?:tab|bill|check)"],
			exclusions: [...LOAN_CUES, "pay(?:ing)? for my"],
			slots: { action: "cover the cost", empathy: "things are expensive" },
		},
		{
			cues: LOAN_CUES,
			isFallback: true,
			slots: { action: "lend you money", wish: "things ease up soon" },
		},
		{
			cues: [
				"(?:for|wants?|more|(?:giv|send)\\w+ \\w+) (?:money|cash)|(?:an|your|her|his|their) atm",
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
			"I’ve decided not to {action}.",
			"I’m not able to {action}. Please don’t plan on it.",
			"My answer is no. I won’t {action}.",
			"I won’t {action}. Please look at other options.",
		],
		neutral: [
			"Thanks for being upfront with me. I’m not able to {action}, and I hope {wish}.",
			"I understand why you asked. I can’t {action}, and I wanted to tell you now so you can look at other options.",
			"I’ve thought about it, and I’m not going to {action}. Thanks for understanding.",
			"I know this isn’t the answer you were hoping for. I won’t be able to {action}. I hope {wish}.",
			"I don’t want to leave you waiting on a maybe. I’ve decided not to {action}, and I hope you can respect that.",
			"I hear what you’re asking. I’m not able to {action}, so it’s best to plan without me.",
			"I appreciate that this is important to you. I can’t {action}, and I’d rather be clear about that now.",
		],
		warm: [
			"I know {empathy}, and asking isn’t always easy. I’m not able to {action}. I really hope {wish}.",
			{
				personal:
					"I’ve given this real thought, because I know it matters to you. I won’t be able to {action}. I care about you, and saying no doesn’t change that.",
				work: "I’ve given this real thought, because I know it matters to you. I won’t be able to {action}. I value working with you, and saying no doesn’t change that.",
			},
			"I’m glad you felt you could come to me, and I’m sorry to disappoint you. I can’t {action}. I’d hate for this to come between us.",
			"I understand that {empathy}, and I don’t like saying no. I’m not going to {action}. I do want things to go well for you.",
			"I know you were hoping I’d say yes, and you deserve a straight answer. I can’t {action}. I hope {wish}, I really do.",
			"This is an awkward thing to talk about, so thank you for hearing me out. I’ve decided not to {action}. Keeping things good between us matters a lot to me.",
			"I can see why you’d ask, and I don’t hold it against you. I’m just not able to {action}. I’m hoping {wish}.",
		],
	},
};
