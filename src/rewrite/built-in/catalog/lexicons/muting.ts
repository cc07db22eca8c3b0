import type { Situation } from "../catalog-entry";

/** Has its own templates, since the user stays in the chat and a farewell would read as leaving. */
export const MUTING: Situation = {
	cues: ["mute|muting"],
	exclusions: ["leave|leaving|quit\\w*|(?:want|me|im) out|remove me|tried (?:muting|to mute)"],
	templates: {
		cold: [
			"I’m muting the chat.",
			"I’ve decided to mute the chat.",
			"I’m putting the chat on mute.",
			"I’m keeping the chat muted from now on.",
			"I’m going to mute the chat.",
			"Just so you know, I’m muting the chat.",
			"I’m staying in the chat, but muting it.",
		],
		neutral: [
			"Just a heads-up that I’m putting the chat on mute. I’m still in it, but I might miss things.",
			"I know there’s a lot to share. I’m muting the chat, so please don’t wait on a reply from me.",
			"Thanks for keeping me in the loop. I’m muting the chat, so I won’t see everything.",
			"I appreciate being included. I’m staying in the chat, just with it on mute.",
			"If I seem quiet, it’s only that I’ve muted the chat. No need to change anything.",
			"I know the chat’s a handy way to reach everyone. I’m muting it, so I may not see messages.",
			"I know you might expect to hear from me. I’m muting the chat, so please don’t read into the quiet.",
		],
		warm: [
			"I know it’s how everyone keeps in touch, and I’m glad to be part of it. I’m putting the chat on mute, but I’m still in it.",
			"It’s nice to be included in all of this. I’m muting the chat, so I might miss things. It’s nothing personal.",
			"I know it can feel personal when someone goes quiet. I’m only muting the chat, and I’m still glad to be in it.",
			"I can tell how much everyone enjoys the chat. I’m putting it on mute, and I hope you keep the conversation going.",
			"It means a lot to be included, and I don’t want anyone to feel ignored. I’m muting the chat, that’s all.",
			"I appreciate how you keep everyone connected. I’m staying in the chat and putting it on mute. Thanks for understanding.",
			"I know you like having everyone join in, and that’s kind of you. I’m muting the chat, but I’m happy to be part of it.",
		],
	},
};
