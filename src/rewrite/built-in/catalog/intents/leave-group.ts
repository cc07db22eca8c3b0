import type { CatalogEntry } from "../catalog-entry";
import { MUTING } from "../lexicons/muting";

export const LEAVE_GROUP: CatalogEntry = {
	slots: {
		group: "the group",
		empathy: "it means a lot to you",
	},
	situations: [
		MUTING,
		{
			cues: [
				"(?:group|family|whatsapp|the|this|that) (?:text|thread)|(?<!to )chat|groupchat|gc|whatsapp group",
			],
			isFallback: true,
			slots: { group: "the chat", empathy: "it’s how everyone keeps in touch" },
		},
		{
			cues: [
				"(book club|running club|study group|carpool|committee|choir|pta|hoa)",
				"(?:the|this|my|our|fantasy)(?: (?!book|running)\\w+)? (band|league|club|board(?! games?))",
				"(?:football|soccer|softball|netball|volleyball|quiz|trivia|(?:quit|quitting|leave|leaving) the) (team)",
			],
			isFallback: true,
			slots: { group: "the {capture}" },
		},
		{
			cues: ["(?:to volunteer|volunteering) at"],
			isFallback: true,
			slots: { group: "the volunteer team" },
		},
	],
	templates: {
		cold: [
			"I’m leaving {group}.",
			"I’ve decided to leave {group}.",
			"I’m stepping away from {group}.",
			"It’s time for me to leave {group}.",
			"I’m going to leave {group}. Carry on without me.",
			"Just so you know, I’m leaving {group}.",
			"I’m bowing out of {group}.",
		],
		neutral: [
			"Just a heads-up that I’ve decided to leave {group}. Thanks for having me, and all the best.",
			"I’m stepping away from {group}, so you won’t see me there. Hope you all keep enjoying it.",
			"Thanks for including me. I’m leaving {group} now, and I wish everyone all the best.",
			"I appreciate being included, but {group} isn’t working for me anymore. I’m going to step away.",
			"Sorry to bow out, but I’m stepping back from {group}. No need to keep me in the loop.",
			"Thanks for making me part of {group}. I’m ready to step away, so carry on without me.",
			"It feels like the right time for me to leave {group}. Take care, everyone.",
		],
		warm: [
			"I know {empathy}, and I’m grateful you made me part of it. It’s time for me to leave {group}. I’m wishing everyone the best.",
			"Thank you for making room for me in {group}. I’m going to step back now, and I’m sorry if that’s disappointing. I hope it keeps going strong.",
			{
				personal:
					"I know it can feel personal when someone steps back. I’ve decided to leave {group}, but I’m not walking away from you.",
				work: "I know it can feel personal when someone steps back. I’ve decided to leave {group}, but I’m still glad to be working with you.",
			},
			"I know {empathy}, so I’m sorry to be the one stepping away. I’m leaving {group}. Thank you for wanting me there.",
			"It’s meant a lot to be included, and I know you’d like me to stick around. It’s time for me to leave {group}. No hard feelings, I hope.",
			"I can see how much goes into keeping everyone together, and I appreciate it. I’ve decided to leave {group}. Thank you for having me.",
			"It was kind of you to include me, and I know {empathy}. I’m leaving {group}, but I hope you all keep having fun.",
		],
	},
};
