import type { CatalogEntry } from "../catalog-entry";
import { createGapPattern } from "../lexicons/contexts";

const REMARK = `(?:comment|remark|jok|dig|jab|crack|mock|teas|critici[sz]|insult|mak\\w+ fun|made fun)\\w*${createGapPattern(3)}`;

export const STOP_HURTFUL_COMMENTS: CatalogEntry = {
	slots: {
		behavior: "talking to me like that",
		remarks: "those comments",
		empathy: "you might not mean it badly",
	},
	excludedContexts: ["(?:i|im)(?: \\w+)?(?: to)? CUE(?! at\\b)", "(?:want to|could|feel like) CUE"],
	situations: [
		{
			cues: [
				`${REMARK}(?<! and| pull| pulling) my (weight|body|appearance|looks|accent|age|height|hair|skin|clothes|cooking|parenting|job|voice|house|home|teeth|nose|laugh|acne|driving|outfits?)(?! language|,? (?:and |or )?my)`,
			],
			slots: {
				behavior: "making comments about my {capture}",
				remarks: "the comments about my {capture}",
			},
		},
		{
			cues: [
				"call(?:s|ed|ing)? me (?:fat|chubby|skinny)|(?:gained|put on|lose|lost) (?:some )?weight|(?:fat|weight|skinny) (?:jokes?|comments?)|(?:fat|body) sham\\w+",
			],
			slots: { behavior: "commenting on my body", remarks: "the comments about my body" },
		},
		{
			cues: [
				"(?:going to|should you|need to) (?:eat|be eating)(?: all)? that|(?:what|how much) i eat",
			],
			slots: { behavior: "commenting on what I eat", remarks: "the comments about what I eat" },
		},
		{
			cues: ["(?:swore|swears?|swearing|curs\\w+) at me|cuss\\w+ me out"],
			slots: {
				behavior: "swearing at me",
				remarks: "the swearing",
				empathy: "things can get heated",
			},
		},
		{
			cues: [
				"(?:said|says|told me|tells me|telling me) i look(?:ed)?(?! (?:after|at|for|into|up|it up|down on)\\b)",
			],
			slots: { behavior: "commenting on how I look", remarks: "the comments about how I look" },
		},
		{
			cues: [
				"(?<!(?:baby|babys|toddler|kids?|children)(?: is| are| was| were)? )(?:yell|scream|shout)(?:s|ed|ing)?(?! outs?\\b| (?:baby|toddler|kids?)| at (?:the|my|his|her|their)\\b)|rais\\w+ (?:her|his|their|your) voice",
			],
			slots: {
				behavior: "yelling at me",
				remarks: "the yelling",
				empathy: "things can get heated",
			},
		},
		{
			cues: [
				"call(?:s|ed|ing)? me (?:names|stupid|an idiot|useless|worthless|pathetic|dumb|a loser|a bitch)|name calling",
			],
			slots: {
				behavior: "calling me names",
				remarks: "the name-calling",
				empathy: "things slip out in the moment",
			},
		},
		{
			cues: [
				"jok(?:e|es|ing)|teas(?:es|ed|ing)|mock(?:s|ed|ing)|(?:makes?|making|made) fun|banter|roast(?:s|ing)|punchline",
			],
			isFallback: true,
			slots: {
				behavior: "making those jokes",
				remarks: "the jokes",
				empathy: "you’re probably just trying to be funny",
			},
		},
		{
			cues: ["critici[sz]\\w+|put(?:s|ting)? me down|belittl\\w+|nitpick\\w*"],
			isFallback: true,
			slots: {
				behavior: "putting me down",
				remarks: "the put-downs",
				empathy: "you might think you’re helping",
			},
		},
	],
	templates: {
		cold: [
			"Please stop {behavior}.",
			"I need {remarks} to stop.",
			"Stop {behavior}, starting now.",
			"I’m not okay with {remarks}. Please stop.",
			"That’s enough. Stop {behavior}.",
			"I won’t put up with {remarks} anymore.",
			"You need to stop {behavior}.",
		],
		neutral: [
			"However you mean it, I’m not okay with {remarks}. I need that to stop.",
			"It might not seem like much to you, but it gets to me. Please stop {behavior}.",
			"I don’t want to keep letting this slide. I need {remarks} to stop, starting now.",
			"I’m happy to talk, but not like that. From now on, please stop {behavior}.",
			{
				personal:
					"You might not realize how it comes across. I find {remarks} hurtful, so please stop.",
				work: "You might not realize how it comes across. I find {remarks} out of line, so please stop.",
			},
			"I don’t want to argue about this. I just need you to stop {behavior}.",
			"We won’t always see things the same way, and that’s fine. I still need {remarks} to stop.",
		],
		warm: [
			{
				personal:
					"I know {empathy}. It does hurt, though, and I need {remarks} to stop. I want to feel good around you.",
				work: "I know {empathy}. It does bother me, though, and I need {remarks} to stop. I’d like us to get along.",
			},
			{
				personal:
					"I don’t think you realize how long it stays with me. Please stop {behavior}. I care what you think, which is why it stings.",
				work: "I don’t think you realize how long it stays with me. Please stop {behavior}. I want us to work well together.",
			},
			"I know {empathy}, and I don’t want to hold it against you. I need {remarks} to stop so I can relax around you.",
			"We all say things without thinking, me included. This is really getting to me, so please stop {behavior}. I know you can be kinder than that.",
			{
				personal:
					"I know {empathy}, but it lands hard on me. I need {remarks} to stop. I’d much rather enjoy your company.",
				work: "I know {empathy}, but it lands hard on me. I need {remarks} to stop. I’d much rather enjoy working with you.",
			},
			"I don’t think you want to make me feel small, but that’s how it feels. Please stop {behavior}. We’re better than this.",
			"I know {empathy}, and I’m not looking for a fight. I just need {remarks} to stop. Getting along with you matters to me.",
		],
	},
};
