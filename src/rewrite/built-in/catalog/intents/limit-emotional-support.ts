import type { CatalogEntry } from "../catalog-entry";
import { LATE_NIGHT } from "../lexicons/times";

/** Refusing to hear about a named person is hurtful if that person is ill, dead or violent. */
const CRISIS_CUES = [
	"died|dying|death|passed away|funeral|grief|grieving|widow\\w*|cancer|dementia|hospi(?:tal|ce)",
	"abus\\w+|violent|(?:hits?|beats?|hitting) (?:her|him|them|you)",
];

export const LIMIT_EMOTIONAL_SUPPORT: CatalogEntry = {
	slots: {
		action: "be the one you lean on for everything",
		conversations: "the heavy talks",
		empathy: "you’re going through a lot",
	},
	situations: [
		{
			cues: [
				"(?:about|over|through|since|with|of) (?:her|his|their|your) (ex|breakup|divorce)(?! boss| manager| friend| best| roommate| co ?worker)",
			],
			exclusions: CRISIS_CUES,
			slots: {
				action: "keep talking about your {capture}",
				conversations: "talking about your {capture}",
				empathy: "breakups are brutal",
			},
		},
		{
			cues: [
				"(?:her|his|their|your) (marriage|relationship)(?! with| to\\b)",
				"(?:about|(?:fights?|drama|problems) with) (?:her|his|their|your) (boyfriend|girlfriend|husband|wife|partner|family)",
			],
			exclusions: CRISIS_CUES,
			slots: {
				action: "be the one you talk to about your {capture}",
				conversations: "talking about your {capture}",
				empathy: "it’s been really painful",
			},
		},
		{
			cues: ["about (?:work|(?:her|his|their|your) (?:job|boss))"],
			slots: {
				action: "be the one you vent to about work",
				conversations: "talking about your job",
				empathy: "work has been rough",
			},
		},
		{
			cues: [LATE_NIGHT],
			isFallback: true,
			slots: {
				action: "keep staying up to talk",
				conversations: "the late-night talks",
				empathy: "nights can be the hardest",
			},
		},
	],
	templates: {
		cold: [
			"I can’t {action}.",
			"I need a break from {conversations}.",
			"I can’t {action}. Please talk to someone else too.",
			"Please lean on other people too. I can’t {action}.",
			"I’m stepping back from {conversations}.",
			"I’m not able to {action}.",
			"I need to cut back on {conversations}.",
		],
		neutral: [
			"I know you’ve got a lot going on, but I need a break from {conversations}. Please lean on other people too.",
			"I get that you need to talk, but it’s more than I can handle. I can’t {action}.",
			"I can tell things are hard. I need to step back from {conversations}, and I think someone else could help more.",
			"I’m glad you trust me, but I need to cut back on {conversations}. It’s been wearing me out.",
			"I know you need support, but I can’t {action}. It’s too much for one person.",
			"I know this is weighing on you. I need a break from {conversations}, and I hope there’s someone else you can call.",
			"I know it helps to get things off your chest. Sorry, I just can’t {action}.",
		],
		warm: [
			{
				personal:
					"I’m sorry things have been so hard. I can’t {action}, but I care about you, and I want you to have more people in your corner.",
				work: "I’m sorry things have been so hard. I can’t {action}, but I’m on your side, and I want you to have more people in your corner.",
			},
			"I know {empathy}, and I can see how much you’re carrying. I can’t {action}. I really hope things get lighter soon.",
			"It means a lot that you open up to me. I do need a break from {conversations}. You deserve more help than I can give.",
			"I know {empathy}, and you’re not a burden. I just can’t {action}. I’d feel better knowing you’re talking to other people too.",
			"What you’re dealing with sounds exhausting, and I’m sorry you’re going through it. I can’t {action}, but I’m still rooting for you.",
			"I know {empathy}, and I wish I could fix it for you. I need a break from {conversations}. I still care how you’re doing.",
			"Of course you need to talk, anyone would. I can’t {action}, so please reach out to others too. I want you to be okay.",
		],
	},
};
