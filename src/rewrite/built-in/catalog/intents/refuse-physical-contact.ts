import type { CatalogEntry } from "../catalog-entry";

export const REFUSE_PHYSICAL_CONTACT: CatalogEntry = {
	slots: { action: "touch me", behavior: "touching me", contact: "being touched" },
	situations: [
		{
			cues: ["sex|sleep with|intimacy|intimate|in the mood|nudes|further than \\w+"],
			slots: {
				action: { personal: "pressure me to be intimate", work: "push for anything physical" },
				behavior: {
					personal: "pressuring me to be intimate",
					work: "pushing for anything physical",
				},
				contact: "being pushed into anything physical",
			},
		},
		{
			cues: [
				"(?:touch|rub|grab|pat|strok|squeez|massag)\\w* my(?: pregnant| baby)? (hair|belly|bump|stomach)(?!,? (?:and |or )?my)",
			],
			slots: {
				action: "touch my {capture}",
				behavior: "touching my {capture}",
				contact: "having my {capture} touched",
			},
		},
		{
			cues: ["(?:hug|kiss|touch|tickl|grab)\\w* (?:my|our|the) (baby|son|daughter|kids|toddler)"],
			slots: {
				action: "touch my {capture} without asking",
				behavior: "touching my {capture} without asking",
				contact: "having my {capture} touched without asking",
			},
		},
		{
			cues: ["hug(?:s|ged|ging|ger)?"],
			slots: { action: "hug me", behavior: "hugging me", contact: "being hugged" },
		},
		{
			cues: ["kiss(?:es|ed|ing)?"],
			slots: { action: "kiss me", behavior: "trying to kiss me", contact: "being kissed" },
		},
		{
			cues: ["tickl(?:e|es|ed|ing)"],
			slots: { action: "tickle me", behavior: "tickling me", contact: "being tickled" },
		},
		// Other touch keeps the default slots. Listing it makes "hugs and grabs me" ambiguous.
		{ cues: ["(?:touch|grab|grop|rub|squeez|massag)\\w*|hands? on"] },
	],
	templates: {
		cold: [
			"Please don’t {action}.",
			"Stop {behavior}.",
			"I’m not okay with {contact}. Please stop.",
			"Do not {action} again.",
			"I need you to stop {behavior}.",
			"I don’t want you to {action}.",
			"It’s not okay to {action}. It needs to stop.",
		],
		neutral: [
			"I want to be clear about this. I’m not comfortable with {contact}, and I need it to stop.",
			"Whatever the intention, I don’t want you to {action}. Please respect that from now on.",
			"You may see it differently, but this is my decision. Please don’t {action}.",
			"I’m saying this directly so there’s no confusion. I need you to stop {behavior}. Thank you.",
			"It may not seem like much to you. I’m not okay with {contact}, and I’m asking you to take that seriously.",
			"In case it hasn’t been clear, {contact} makes me uncomfortable. Please don’t do it again.",
			"I don’t want an argument about it. I just need you to stop {behavior}. Thanks for respecting that.",
		],
		warm: [
			"I know this may be uncomfortable to hear. I’m not okay with {contact}, and I need it to stop. Thank you for taking me seriously.",
			"You may not have realized how it feels for me, so I’m telling you plainly. I don’t want you to {action}. I appreciate you respecting that.",
			"I understand that people feel differently about these things. For me it’s a firm no, so please don’t {action}. Thank you for listening.",
			"This isn’t an easy thing to bring up, and I’m not saying it to embarrass you. I need you to stop {behavior}. I appreciate you hearing that.",
			"I realize this might come as a surprise. {contact} makes me uncomfortable, and I’m asking you not to do it again. Thank you for understanding.",
			"I’d like to say this calmly and without any unkindness. Please stop {behavior}. It matters a great deal to me that you respect this.",
			"I know a message like this can be awkward to get. I still need to say it: please don’t {action}. Thank you for accepting that.",
		],
	},
};
