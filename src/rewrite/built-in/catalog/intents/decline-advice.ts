import type { CatalogEntry } from "../catalog-entry";
import { createGapPattern } from "../lexicons/contexts";
import { TOPICS } from "../lexicons/topics";

const ADVICE_WORDS =
	"advice|opinions?|lectur\\w+|tell(?:s|ing)? (?:me|us)|should|push\\w+|pressur\\w+|nag\\w*|critici[sz]\\w+|tips|articles|on at me|need to|insist\\w*|guess\\w+|comment\\w*|judg\\w+";

export const DECLINE_ADVICE: CatalogEntry = {
	slots: { topic: "this", empathy: "you want the best for me" },
	situations: TOPICS,
	contexts: [`(?:${ADVICE_WORDS})${createGapPattern(6)} CUE`, "(?:its|it is) CUE"],
	excludedContexts: ["(?:at|after|before|since|during|for|fit) CUE"],
	templates: {
		cold: [
			"I’m not looking for advice on {topic}.",
			"I make my own decisions about {topic}.",
			"I don’t need any more opinions on {topic}.",
			"I can make up my own mind about {topic}.",
			"Please stop giving me advice about {topic}.",
			"No more advice about {topic}, please.",
			"I’ve heard enough about {topic}. It’s up to me.",
		],
		neutral: [
			"I know you have thoughts on {topic}, but it’s my decision. I’ve got it from here.",
			"I’ve heard what you think. I’m going to do this my way, so no more advice about {topic}, please.",
			"I get that you’d do it differently. I’m happy making my own choices about {topic}, so leave this one to me.",
			"Thanks for the concern, but I’m not looking for advice on {topic}. I can handle it.",
			"I know you’re trying to help. Please wait until I ask before you weigh in on {topic}.",
			"We don’t have to agree about {topic}. I just need you to let me decide for myself.",
			"I hear you, but I don’t need more advice on {topic}. Please trust me to figure it out.",
		],
		warm: [
			"I know {empathy}, and I appreciate that. I need to make my own decisions about {topic}, without more advice. Your trust would mean a lot.",
			"I can tell you’ve thought about it, and I know you mean well. I’m not looking for advice on {topic}, though. I just want you on my side.",
			{
				personal:
					"I know it’s hard to watch me do things differently than you would. I need to decide about {topic} for myself. We can disagree and still be close.",
				work: "I know it’s hard to watch me do things differently than you would. I need to decide about {topic} for myself. We can disagree and still work well together.",
			},
			"Thank you for caring enough to have an opinion. I’ve heard it, and now I need to make my own choices about {topic}. Have a little faith in me.",
			"I know {empathy}. The advice is starting to feel like pressure, though, so please let me make up my own mind about {topic}. I’ve got this.",
			"I respect your experience, and I know {empathy}. I need to find my own way, without advice on {topic}. Thanks for trusting me.",
			"I know {empathy}, and I don’t take that for granted. Please hold off on the advice about {topic}. Your support helps more than any tip could.",
		],
	},
};
