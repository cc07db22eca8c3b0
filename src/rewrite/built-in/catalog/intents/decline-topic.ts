import type { CatalogEntry } from "../catalog-entry";
import { createGapPattern } from "../lexicons/contexts";
import { TOPICS } from "../lexicons/topics";

const DISCUSSION_WORDS =
	"about|ask(?:s|ed|ing)?|(?:bring|brings|bringing|brought) up|discuss\\w*|talk\\w*|question\\w*|mention\\w*|to know|pry\\w*|debat\\w+|argu\\w+|(?:turn|steer)\\w*";

export const DECLINE_TOPIC: CatalogEntry = {
	slots: { topic: "this", empathy: "it matters to you" },
	situations: TOPICS,
	contexts: [
		`(?:${DISCUSSION_WORDS})${createGapPattern(7)} CUE`,
		"CUE (?:(?:is|are) (?:none of|not up for|off limits|private)|rants?|talk|debates?|questions?)",
	],
	excludedContexts: ["(?:at|after|before|since|during) CUE"],
	templates: {
		cold: [
			"I’m not going to talk about {topic}.",
			"Let’s not talk about {topic} again.",
			"I’m not discussing {topic}.",
			"No more talk about {topic}, please.",
			"I’m done talking about {topic}.",
			"I don’t want to talk about {topic}. Please drop it.",
			"Please stop talking to me about {topic}.",
		],
		neutral: [
			"I know it’s on your mind, but I don’t want to talk about {topic}. Let’s leave it alone.",
			"I get that you’re interested, but I’m not going to talk about {topic}. Let’s change the subject.",
			"I’d rather not talk about {topic}, now or later. Let’s stick to other things from here on.",
			"I’m happy to talk about plenty of things, just not {topic}. Please leave that one alone.",
			"Sorry, I don’t want to talk about {topic}. Let’s find a different subject.",
			"I know you might have more to say, but I’m done discussing {topic}. Let’s move on to something else.",
			"I’m not comfortable talking about {topic}, so please don’t bring it up. Pretty much anything else is fine.",
		],
		warm: [
			"I know {empathy}, and you don’t mean any harm. I just don’t want to talk about {topic}. I’m glad to chat about almost anything else.",
			"I can tell it’s on your mind a lot, and I get why. I need us to stop talking about {topic}, though. I enjoy our chats so much more without it.",
			"I know {empathy}, and you probably didn’t realize it’s a sore spot. Let’s not talk about {topic} anymore. It’d be such a relief.",
			"I get why it comes up, and I’m not trying to shut you out. I’m just not going to talk about {topic}. I’d love to hear what’s new with you.",
			"I know {empathy}, and I don’t blame you for that. I just don’t want to talk about {topic}. There’s so much else to catch up on.",
			"I know {empathy}, and I’m sorry if this is frustrating. I’m not going to discuss {topic}. Thank you for letting it be.",
			"I know {empathy}, and I really do like talking with you. I just don’t want to talk about {topic}. Let’s keep it to other things.",
		],
	},
};
