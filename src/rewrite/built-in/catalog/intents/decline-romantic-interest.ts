import type { CatalogEntry } from "../catalog-entry";

export const DECLINE_ROMANTIC_INTEREST: CatalogEntry = {
	slots: { refusal: "I’m not interested in anything romantic" },
	situations: [
		{
			cues: [
				"(?:get|getting|be|us) back together(?! with (?!me\\b))",
				"(?:wants me|take (?:him|her|you)) back(?! (?:to|at|in|on|for|home|there)\\b)",
			],
			slots: { refusal: "I don’t want to get back together" },
		},
		{
			cues: [
				"(?:(?<=(?:went on|been on|had|after|was) )one|our first|second|third|another) date(?! with (?:his|her|their) [a-z])|(?:two|three) dates",
			],
			exclusions: ["never (?:even )?(?:dated|(?:been|gone|went) (?:out|on a))"],
			slots: { refusal: "I don’t want to go on another date" },
		},
		{
			cues: ["ask(?:s|ed|ing)? me out|on a date"],
			isFallback: true,
			slots: { refusal: "I don’t want to go out with you" },
		},
		{
			cues: ["(?<!wasnt |not )flirt(?:s|ing|y)|hit(?:s|ting) on me"],
			isFallback: true,
			slots: { refusal: "I don’t want you flirting with me" },
		},
	],
	templates: {
		cold: [
			"{refusal}.",
			"I don’t feel that way about you.",
			{
				personal: "{refusal}. Please leave it there.",
				work: "{refusal}. Please keep things professional.",
			},
			"Nothing romantic is going to happen between us.",
			"{refusal}. That won’t change.",
			"I’m not interested in dating you.",
			"It’s a no. {refusal}.",
		],
		neutral: [
			"I don’t want to lead you on. I don’t have those feelings for you, and that won’t change.",
			"Sorry if this is disappointing, but {refusal}. Please take that as my answer.",
			{
				personal:
					"I know you might feel differently, but I don’t see you that way. I need you to accept it.",
				work: "I know you might feel differently, but I don’t see you that way. I want to keep things professional.",
			},
			"I know it’s not what you hoped to hear, but {refusal}. Please don’t wait for that to change.",
			"I don’t want you to get the wrong idea. I don’t want anything romantic between us.",
			"I don’t want to leave you guessing. {refusal}, and I’m sure about that.",
			"We’re not looking for the same thing. I don’t feel that way about you, so please don’t pursue it.",
		],
		warm: [
			"I know this isn’t nice to hear, and I’m sorry if it hurts. {refusal}, and that won’t change. I hope you find the right person.",
			"I know it takes nerve to put yourself out there. I don’t have those feelings for you, and that’s not going to change. I wish you happiness.",
			{
				personal:
					"I know this might be disappointing. I don’t feel that way, and it wouldn’t be fair to let you think I might. All the best to you.",
				work: "I know this might be disappointing. I don’t feel that way, and it wouldn’t be fair to let you think I might. Thanks for keeping things professional.",
			},
			"Nobody chooses how they feel, and I don’t hold it against you. {refusal}, and I need you to take that as final.",
			"I know it hurts when feelings only go one way, and I’m sorry. I don’t want anything romantic with you. You deserve someone who feels the same.",
			{
				personal:
					"I don’t want to hurt your feelings, and I don’t want to give you false hope either. {refusal}. Be good to yourself.",
				work: "I don’t want to hurt your feelings, and I don’t want to give you false hope either. {refusal}. I appreciate you keeping things professional.",
			},
			"I know you were hoping for something else, and I’m sorry to disappoint you. I’m not interested in that way. I hope good things come your way.",
		],
	},
};
