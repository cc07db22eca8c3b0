import type { CatalogEntry } from "../catalog-entry";

export const LIMIT_EMOTIONAL_SUPPORT: CatalogEntry = {
	templates: {
		cold: [
			"I can’t be your main source of support.",
			"I need to step back from these heavy conversations.",
			"I can’t be the person you bring all of this to.",
			"Please lean on other people too. I can’t always be available.",
			"I’m not able to keep talking this through with you.",
			"I need a break from being the one who listens.",
			"I can’t keep giving this much support. Please talk to someone else as well.",
		],
		neutral: [
			"I know you have a lot going on. I can’t be the one you turn to every time, and I hope you’ll lean on other people too.",
			"I understand you need to talk. It’s become more than I can take on, so I need to step back a bit.",
			"I can hear that things are hard. I’m not able to give this much support, and I think it would help to have others involved.",
			"I appreciate that you trust me. I need to cut back on the heavy conversations, though. Thanks for understanding.",
			"I want to be honest about my limits. I can listen sometimes, but I can’t be your main support.",
			"I realize this is weighing on you. I can’t keep going over it with you, and I hope you find someone who can.",
			"I know it helps to get things off your chest. I can’t be there for that as often as I have been, and I wanted to tell you directly.",
		],
		warm: [
			{
				personal:
					"I’m sorry things have been so hard, and I’m glad you trust me. I can’t be the one you turn to for all of it. I care about you, and I want you to have more people in your corner.",
				work: "I’m sorry things have been so hard, and I’m glad you trust me. I can’t be the one you turn to for all of it. I want things to get better for you, and I hope you have other people in your corner.",
			},
			"I can see how much you’re carrying. I’ve been feeling the weight of it too, and I need to step back from these conversations a little. I really hope things get lighter for you.",
			"It means a lot that you feel able to open up to me. I have to be honest that I can’t keep giving this much support. You deserve more help than one person can offer.",
			"I know you’re going through a lot, and I don’t want you to feel like a burden. I just can’t be there every time. It would ease my mind to know you’re talking to other people as well.",
			"What you’re dealing with sounds exhausting. I’m not able to be your main support through it, and I’d rather say so than quietly pull away. I’m still rooting for you.",
			"This is hard to say, because I know you need someone to listen. I need a break from the heavy conversations. It doesn’t mean I’ve stopped caring how you’re doing.",
			"I understand why you need to talk, and I don’t blame you for it. I’ve reached the limit of what I can give, so please reach out to others too. I want you to be okay.",
		],
	},
};
