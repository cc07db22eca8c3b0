import type { CatalogEntry } from "../catalog-entry";

export const END_CONTACT: CatalogEntry = {
	templates: {
		cold: [
			"Please don’t contact me again.",
			"I’m done. Don’t call or message me.",
			{
				personal: "This is over. Do not contact me.",
				work: "We’re done working together. Do not contact me.",
			},
			"I don’t want to hear from you again.",
			"This is my last message. Please don’t reply.",
			"I won’t be in touch again. Please don’t reach out.",
			"Do not contact me again, in any way.",
		],
		neutral: [
			"I’ve made up my mind, and I don’t want to be in touch anymore. Please don’t call or message me.",
			"This is where it ends for me. I don’t want any more contact, so please don’t reach out.",
			"I know you might see things differently, but my decision is final. Please don’t contact me again.",
			"I’m moving on, and you won’t hear from me after this. I need you to stop contacting me too.",
			"It’s best that we go our separate ways. Please don’t reach out, directly or through anyone else.",
			{
				personal:
					"I know it’s not what you want, but this is over. I don’t want to hear from you again.",
				work: "I know it’s not what you want, but we’re done working together. I don’t want to hear from you again.",
			},
			"There’s nothing more I want to discuss. I’m ending contact for good, and I need you to leave me be.",
		],
		warm: [
			"I know this may hurt, and I’m sorry for that. I don’t want to be in touch anymore, so please don’t reach out again. I wish you well.",
			"I don’t wish you any harm. I need us to go our separate ways for good, so please don’t contact me again. I hope life treats you kindly.",
			{
				personal:
					"I know this may be painful, and I’m sorry it’s come to this. I don’t want any more contact, and that won’t change. Take care of yourself.",
				work: "I know this may be unwelcome, and I’m sorry it’s come to this. I don’t want any more contact, and that won’t change. Take care of yourself.",
			},
			"I know you may have more you’d like to say. My mind is made up, so please don’t get in touch again. I hope you find peace with it.",
			"Endings are hard, and I’d like this one to be peaceful for us both. I won’t be in contact again, and I need the same from you. Be well.",
			"I know this is a lot to take in. This is goodbye, and I need you not to contact me again. I hope things turn out well for you.",
			"I know this isn’t how you wanted things to end. I’m moving on for good, so please don’t call or write. I wish you the best from here.",
		],
	},
};
