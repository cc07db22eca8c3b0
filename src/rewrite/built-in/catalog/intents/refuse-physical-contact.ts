import type { CatalogEntry } from "../catalog-entry";

export const REFUSE_PHYSICAL_CONTACT: CatalogEntry = {
	slots: {
		action: "touch me",
		behavior: "touching me",
		contact: "being touched",
		empathy: "you might not see it the way I do",
	},
	situations: [
		{
			// "In the mood", "intimate" and "sleep with" also have nonsexual meanings, so none is a cue alone.
			cues: [
				"(?:have|having|for|into|no to|(?:want|expect|demand|initiat)\\w*|owe \\w+) sex(?! ed\\w*| advice| tips| jokes?| talk| life)",
				"(?:for|send(?: him| her| them| you)?|wants?|demands?) nudes",
				"(?:push|pressur)\\w*(?: me)? (?:for intimacy|(?:to be|into being) intimate)",
				"(?:pressur\\w+ me|not ready) (?:to sleep|into sleeping) with (?:him|her|you)(?= (?:and|but|when|even|again)\\b|[.,!?]|$)",
			],
			exclusions: ["toddler|\\w+ year old|co ?sleep\\w*|nightmares"],
			slots: {
				action: { personal: "push me to be intimate", work: "push for anything physical" },
				behavior: {
					personal: "pushing me to be intimate",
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
			cues: [
				"(?:hug|kiss|touch|tickl|grab)\\w* (?:my|our|the) (baby|son|daughter|kids|toddler)(?! (?:toys|clothes|stuff|things|food|monitor|from school))",
			],
			slots: {
				action: "touch my {capture} without asking",
				behavior: "touching my {capture} without asking",
				contact: "having my {capture} touched without asking",
			},
		},
		{
			cues: ["hug(?:s|ged|ging|ger)?"],
			slots: {
				action: "hug me",
				behavior: "hugging me",
				contact: "being hugged",
				empathy: "hugs come naturally to you",
			},
		},
		{
			cues: [
				"(?<!than )kiss(?:es|ed|ing)?(?! (?:my (?:ass|arse|butt)|ass|up|his|her|their|the (?:dog|cat))\\b)",
			],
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
			"From now on, don’t {action}.",
		],
		neutral: [
			"I’m not comfortable with {contact}, however it’s meant. I need it to stop now.",
			"Whatever you mean by it, I don’t want you to {action}. Please respect that from now on.",
			"You might see it differently, but this is up to me. Please don’t {action}.",
			"It makes me uncomfortable, and I don’t want it happening again. Please stop {behavior}.",
			"It might not seem like much to you, but I’m not okay with {contact}. Please take that seriously.",
			"In case it hasn’t been clear, I don’t like {contact}. Please don’t do it again.",
			"This isn’t up for debate, and it’s not a joke. I need you to stop {behavior}.",
		],
		warm: [
			"I know {empathy}. I’m still not okay with {contact}, and I need it to stop. Thank you for taking me seriously.",
			"You might not have realized how uncomfortable it makes me. I don’t want you to {action}. I’m trusting you to respect that.",
			"I know everyone’s comfortable with different things. For me this is a firm no, so please don’t {action}. Thank you for remembering that.",
			"I know {empathy}, and I don’t want to embarrass you. I do need you to stop {behavior}, starting now.",
			"This might come as a surprise, and I get that. I really don’t like {contact}, so please don’t do it again.",
			"I understand {empathy}. It doesn’t feel okay to me, so please stop {behavior}. It matters a lot that you respect this.",
			"I know {empathy}, and I’m not trying to be unkind. Please don’t {action}. I need to be able to count on that.",
		],
	},
};
