import type { CatalogEntry } from "../catalog-entry";
import { createGapPattern } from "../lexicons/contexts";

const REMARK = `(?:comment|remark|jok|dig|jab|crack|mock|teas|critici[sz]|insult|mak\\w+ fun|made fun)\\w*${createGapPattern(3)}`;

export const STOP_HURTFUL_COMMENTS: CatalogEntry = {
	slots: { behavior: "talking to me that way", remarks: "those comments" },
	excludedContexts: ["(?:i|im)(?: \\w+)?(?: to)? CUE(?! at\\b)", "(?:want to|could|feel like) CUE"],
	situations: [
		{
			cues: [
				`${REMARK} my (weight|body|appearance|looks|accent|age|height|hair|skin|clothes|cooking|parenting|job|voice)(?!,? (?:and |or )?my)`,
			],
			slots: {
				behavior: "making remarks about my {capture}",
				remarks: "the comments about my {capture}",
			},
		},
		{
			cues: ["call(?:s|ed|ing)? me (?:fat|chubby|skinny)|(?:gained|put on|lose) (?:some )?weight"],
			slots: { behavior: "commenting on my body", remarks: "the comments about my body" },
		},
		{
			cues: ["(?:yell|scream|shout)(?:s|ed|ing)?|rais\\w+ (?:her|his|their|your) voice"],
			slots: { behavior: "raising your voice at me", remarks: "the shouting" },
		},
		{
			cues: [
				"call(?:s|ed|ing)? me (?:names|stupid|an idiot|useless|worthless|pathetic|dumb|a loser|a bitch)|name calling",
			],
			slots: { behavior: "calling me names", remarks: "the name-calling" },
		},
		{
			cues: [
				"jok(?:e|es|ing)|teas(?:es|ed|ing)|mock(?:s|ed|ing)|(?:makes?|making|made) fun|banter|roast(?:s|ing)|punchline",
			],
			isFallback: true,
			slots: { behavior: "making those jokes", remarks: "the jokes" },
		},
		{
			cues: ["critici[sz]\\w+|put(?:s|ting)? me down|belittl\\w+|nitpick\\w*"],
			isFallback: true,
			slots: { behavior: "putting me down", remarks: "the put-downs" },
		},
	],
	templates: {
		cold: [
			"Please stop {behavior}.",
			"I need {remarks} to stop.",
			"Stop {behavior}. I won’t accept it.",
			"I’m not okay with {remarks}. Please stop.",
			"I’m asking you to stop {behavior}.",
			"I won’t put up with {remarks} anymore.",
			"I expect to be spoken to with respect. Stop {behavior}.",
		],
		neutral: [
			"Whatever the intention, I’m not okay with {remarks}. I need that to stop. Thanks for taking it seriously.",
			"You may not see it the way I do. Even so, I’m asking you to stop {behavior}.",
			"I’d rather say this directly than let it slide. I need {remarks} to stop, so that we can talk respectfully.",
			"I’m happy to talk when it’s respectful. Please stop {behavior}. It would make a real difference.",
			{
				personal:
					"You might not realize how it comes across. I find {remarks} hurtful, and I’d like that to end here.",
				work: "You might not realize how it comes across. I find {remarks} inappropriate, and I’d like that to end here.",
			},
			"I don’t want an argument about this. I just need you to stop {behavior}. Thank you.",
			"We won’t always see things the same way, and that’s fine. I do need {remarks} to stop.",
		],
		warm: [
			{
				personal:
					"I’d like to think you don’t mean to hurt me. It does hurt, though, and I need {remarks} to stop. I’m telling you because I want things to be good between us.",
				work: "I’d like to think you don’t mean to upset me. It does bother me, though, and I need {remarks} to stop. I’m telling you because I want things to be good between us.",
			},
			{
				personal:
					"You may not realize how much it stays with me afterwards. Please stop {behavior}. What you say matters to me, which is why it stings.",
				work: "You may not realize how much it stays with me afterwards. Please stop {behavior}. I want us to work well together, and this would help a lot.",
			},
			"I know this might be uncomfortable to hear, and it’s not easy to say. I need {remarks} to stop. I’d really like to feel at ease around you.",
			"We all say things without thinking sometimes. This is getting to me, so I’m asking you to stop {behavior}. Thank you for hearing me out.",
			"I understand it may not seem like much from your side. For me it is, and I need {remarks} to stop. I’d much rather tell you than start keeping my distance.",
			"I’m not saying this to make you feel bad. I need you to stop {behavior}, because it wears me down. I think we can do better than this, and I’d like us to.",
			"I know you may see it differently, and I’m not looking for a fight. I’m asking for {remarks} to stop. Getting along with you matters to me.",
		],
	},
};
