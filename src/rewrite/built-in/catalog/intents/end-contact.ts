import type { CatalogEntry } from "../catalog-entry";

export const END_CONTACT: CatalogEntry = {
	templates: {
		cold: [
			"Please don’t contact me again.",
			"I’m ending contact. Don’t call or message me.",
			{
				personal: "This is over. Do not contact me.",
				work: "Our working relationship is over. Do not contact me.",
			},
			"I don’t want any further contact with you.",
			"This is my last message. Please don’t get in touch.",
			"I won’t be staying in touch. Please don’t reach out.",
			"Do not contact me again, in any way.",
		],
		neutral: [
			"I’ve thought about this carefully, and I’m ending contact. Please don’t call or message me again.",
			"I want to be clear so there’s no misunderstanding. I don’t want any more contact. Please respect that.",
			"I understand you may see things differently. My decision is final, and I’m asking you not to contact me again.",
			"I’m telling you directly so you aren’t left wondering. I won’t be in touch anymore, and I need you to stop contacting me.",
			"I’ve decided it’s best that we go our separate ways. Please don’t reach out, directly or through anyone else.",
			{
				personal:
					"This may not be what you want to hear. I’m ending things here, and I don’t want to be contacted again.",
				work: "This may not be what you want to hear. I’m ending our working relationship here, and I don’t want to be contacted again.",
			},
			"This isn’t something I’m going to discuss further. I’ve chosen to have no more contact, and I ask that you accept it.",
		],
		warm: [
			"I know this may be hard to read, and I didn’t decide it lightly. I’m ending contact, and I’m asking you not to reach out again. I wish you well.",
			"I don’t say this to hurt you. I need us to go our separate ways for good, so please don’t contact me again. I hope life treats you kindly.",
			{
				personal:
					"I realize this may be painful, and I’ve tried to say it with care. I don’t want any further contact, and that won’t change. Take care of yourself.",
				work: "I realize this may be unwelcome, and I’ve tried to say it with care. I don’t want any further contact, and that won’t change. Take care of yourself.",
			},
			"I understand you may have more you’d like to say. My decision is made, and this is my last message. Please don’t get in touch. I wish you the best.",
			"Endings are difficult, and I’d like this one to be peaceful. I won’t be in contact anymore, and I need the same from you. I hope things go well for you.",
			"I think it’s kinder to be clear than to fade away. This is goodbye, and I’m asking you not to contact me. Thank you for respecting that.",
			"I know this isn’t how you may have wanted things to end. I’ve decided to have no more contact, so please don’t call or write. I wish you well from here.",
		],
	},
};
