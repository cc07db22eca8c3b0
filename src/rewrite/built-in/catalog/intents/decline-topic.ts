import type { CatalogEntry } from "../catalog-entry";
import { createGapPattern } from "../lexicons/contexts";
import { TOPICS } from "../lexicons/topics";

const DISCUSSION_WORDS =
	"about|ask(?:s|ed|ing)?|(?:bring|brings|bringing|brought) up|discuss\\w*|talk\\w*|question\\w*|mention\\w*|to know|pry\\w*|debat\\w+|argu\\w+|(?:turn|steer)\\w*";

export const DECLINE_TOPIC: CatalogEntry = {
	slots: { topic: "this", subject: "this subject" },
	situations: TOPICS,
	isShortVentExempt: true,
	requiredContexts: [
		`(?:${DISCUSSION_WORDS})${createGapPattern(7)} CUE`,
		"CUE (?:(?:is|are) (?:none of|not up for|off limits|private)|rants?|talk|debates?|questions?)",
	],
	excludedContexts: ["(?:at|after|before|since|during) CUE"],
	templates: {
		cold: [
			"I’m not going to discuss {topic}.",
			"Please don’t bring up {subject} again.",
			"I won’t be talking about {topic}.",
			"Please leave {subject} out of our conversations.",
			"I’m done discussing {topic}.",
			"I don’t want to talk about {topic}. Please drop it.",
			"Please stop bringing up {subject}.",
		],
		neutral: [
			"I know it’s on your mind, but I’d rather not talk about {topic}. Thanks for respecting that.",
			"I understand you’re interested. I’m not going to discuss {topic}, so let’s talk about other things.",
			"I’d like to keep {subject} out of our conversations from now on. I appreciate you going along with that.",
			"I’m happy to talk about plenty of things, but {subject} isn’t one of them. Thanks for leaving it alone.",
			"So that you’re not left guessing: I don’t want to talk about {topic}. Thanks for understanding.",
			"I realize you may have more to say. I’ve decided not to discuss {topic}, so let’s leave it there.",
			"I’d rather be direct than keep dodging it. I won’t be discussing {topic}, and I’d appreciate you not bringing it up.",
		],
		warm: [
			"I know you don’t mean any harm by bringing it up. I don’t want to talk about {topic}, though. I’m glad to chat about almost anything else.",
			"I can tell it’s something you think about a lot. I need us to leave {subject} alone. I enjoy talking with you much more when I’m not bracing for it.",
			"You may not have realized it’s uncomfortable for me. Please don’t bring up {subject} anymore. I’d be really grateful, and it would make our conversations easier.",
			"I understand why it comes up, and I’m not trying to shut you out. I’m just not going to discuss {topic}. Thank you for respecting that, it means a lot.",
			"I know it may feel like ordinary conversation to you. For me it isn’t, so I’m asking that we stay away from {subject}. There’s so much else I’d rather talk about with you.",
			"I’d like things to stay easy between us, so I want to be honest. I’m not willing to talk about {topic}. I know that may be frustrating, and I appreciate you letting it be.",
			{
				personal:
					"I appreciate that it matters to you. I still need to keep {subject} out of our conversations. Getting along with you is more important to me than any one subject.",
				work: "I appreciate that it matters to you. I still need to keep {topic} out of our conversations. I value working with you, and this would help.",
			},
		],
	},
};
