import type { CatalogEntry } from "../catalog-entry";

export const LEAVE_GROUP: CatalogEntry = {
	slots: { group: "the group", leaving: "leaving", leave: "leave" },
	situations: [
		{
			cues: ["mute|muting"],
			exclusions: ["leave|leaving|quit\\w*|want out"],
			slots: { group: "the chat", leaving: "muting", leave: "mute" },
		},
		{
			cues: [
				"(?:group|family|whatsapp|the|this|that) (?:chat|text|thread)|groupchat|gc|whatsapp group",
			],
			isFallback: true,
			slots: { group: "the chat" },
		},
		{
			cues: [
				"(book club|running club|study group|carpool|committee|choir)",
				"(?:the|this|my|our)(?: (?!book|running)\\w+)? (band|league|club|board(?! games?))",
				"(?:football|soccer|softball|netball|volleyball|quiz|trivia|(?:quit|quitting|leave|leaving) the) (team)",
			],
			isFallback: true,
			slots: { group: "the {capture}" },
		},
	],
	templates: {
		cold: [
			"I’m {leaving} {group}.",
			"I’ve decided to {leave} {group}.",
			"I’m stepping away from {group}.",
			"I won’t be taking part in {group} anymore.",
			"I’m going to {leave} {group}. Please carry on without me.",
			"Just so you know, I’m {leaving} {group}.",
			"I’m stepping back from {group}. Please count me out.",
		],
		neutral: [
			"I wanted to let you know that I’ve decided to {leave} {group}. Thanks for having me.",
			"A quick heads-up: I’m stepping away from {group}. I didn’t want to disappear without saying so.",
			"Thanks for including me. I’m {leaving} {group}, and I wish everyone well.",
			"I’ve given it some thought, and it’s time for me to {leave} {group}. Thanks for understanding.",
			"I’d rather tell you than just go quiet: I’m stepping back from {group}. All the best to everyone.",
			"I appreciate having been part of {group}. I’ve decided to step away, so please go ahead without me.",
			"So it doesn’t come as a surprise, I’m going to {leave} {group}. There’s nothing you need to do.",
		],
		warm: [
			"I know {group} means a lot to you, and I’m grateful to have been included. It’s time for me to step away. I’m wishing everyone all the best.",
			"Thank you for making room for me in {group}. I’m going to step back now, and I wanted you to hear it from me. I hope it keeps going strong.",
			{
				personal:
					"I know it can feel personal when someone steps back, so I wanted to say this properly. I’ve decided to {leave} {group}. I’d still like us to be on good terms.",
				work: "I know it can feel personal when someone steps back, so I wanted to say this properly. I’ve decided to {leave} {group}. I’m still glad to be working with you.",
			},
			"I really appreciate being included, and this wasn’t a snap decision. I’m {leaving} {group}. Thank you for understanding, it makes this easier.",
			"This might be disappointing to hear, and I’ve thought about it carefully. It’s time for me to {leave} {group}. I’m thankful you wanted me to be part of it.",
			"I can see how much goes into keeping everyone together. I’ve decided to {leave} {group}, and I didn’t want to do that without saying thank you.",
			"It was kind of you to include me, and I don’t take that for granted. I’m {leaving} {group} because it’s the right thing for me. I hope you all keep enjoying it.",
		],
	},
};
