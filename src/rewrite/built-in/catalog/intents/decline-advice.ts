import type { CatalogEntry } from "../catalog-entry";
import { createGapPattern } from "../lexicons/contexts";
import { TOPICS } from "../lexicons/topics";

const ADVICE_WORDS =
	"advice|opinions?|lectur\\w+|tell(?:s|ing)? (?:me|us)|should|push\\w+|pressur\\w+|nag\\w*|critici[sz]\\w+|tips|articles|on at me|need to|insist\\w*|guess\\w+|comment\\w*|judg\\w+";

export const DECLINE_ADVICE: CatalogEntry = {
	slots: { topic: "this" },
	situations: TOPICS,
	isShortVentExempt: true,
	requiredContexts: [`(?:${ADVICE_WORDS})${createGapPattern(6)} CUE`, "(?:its|it is) CUE"],
	excludedContexts: ["(?:at|after|before|since|during|for|fit) CUE"],
	templates: {
		cold: [
			"I’m not looking for advice on {topic}.",
			"Please leave decisions about {topic} to me.",
			"I don’t need any more input on {topic}.",
			"I’ll make up my own mind about {topic}.",
			"Please stop giving me advice about {topic}.",
			"No more suggestions about {topic}, please. It’s my decision.",
			"I make my own choices about {topic}. Please respect that.",
		],
		neutral: [
			"I know you have views on {topic}. It’s my decision, and I’d like to make it without more advice. Thanks.",
			"I’ve heard what you think. I’m going to do things my own way, so please hold off on advice about {topic}.",
			"I understand you’d do it differently. I’m comfortable making my own choices about {topic}, so let’s leave it there.",
			"Thanks for your concern. I’m not looking for input on {topic}, and I’d appreciate you leaving it with me.",
			"I realize you’re trying to help. Please wait until I ask before offering suggestions about {topic}.",
			"We don’t have to agree about {topic}. I do need you to let me decide for myself. Thanks for understanding.",
			"I’ve taken your point. I don’t need any more advice on {topic}, and I’d like you to trust me with it.",
		],
		warm: [
			"I know you want things to go well for me, and I appreciate that. I need to make my own decisions about {topic}, without more advice. Your trust would mean a lot.",
			"I can tell you’ve put thought into it, and I know it’s meant kindly. I’m not looking for advice on {topic}, though. What would help most is knowing you’re on my side.",
			{
				personal:
					"I understand it’s hard to watch someone do things differently than you would. I need you to leave decisions about {topic} to me. We can disagree and still be good with each other.",
				work: "I understand it’s hard to watch someone do things differently than you would. I need you to leave decisions about {topic} to me. We can disagree and still work well together.",
			},
			"Thank you for caring enough to have an opinion. I’ve heard it, and now I need to make my own choices about {topic}. I’d be really grateful for the room to do that.",
			"I know your suggestions come from a good place. They’ve started to feel like pressure, so please let me make up my own mind about {topic}. I’m telling you because I want us to talk easily.",
			"I respect your experience, and I know you’re trying to help. Decisions about {topic} need to be mine, though. Thank you for trusting me with it.",
			"I realize you may be worried, and I don’t want to dismiss that. I’m still asking you to hold back on advice about {topic}. Your support means more to me than any suggestion could.",
		],
	},
};
