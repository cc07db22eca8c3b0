import type { CatalogEntry } from "../catalog-entry";

export const GENERAL: CatalogEntry = {
	templates: {
		cold: [
			"I need some time before I respond to this.",
			"I’m going to step back from this for now.",
			"This isn’t sitting right with me. I’m taking some time to think.",
			"I’m leaving this where it is for now.",
			"I need a little room to think.",
			"I’m going to think this over before I say more.",
			"Let’s leave this for now.",
		],
		neutral: [
			"This has been on my mind, and I don’t want to rush what I say. I’m going to take a little time with it.",
			"I want to be honest: this isn’t sitting well with me. I’d like some time to think before I say more.",
			"I’d rather respond properly than quickly, so I’m taking a bit of time. Thanks for bearing with me.",
			"I’m still working out how I feel about this. I’d like to let it rest for the moment.",
			"There’s a fair bit here for me to think about. I’m going to take a step back for now, and I appreciate your patience.",
			"I don’t want to react in the moment. I need a little time to get my thoughts straight.",
			"I think a short pause would help here. I’m going to take some time to think things through.",
		],
		warm: [
			"I know we may see this differently, and I want to be fair to you. I need a little time before I say more. It matters to me that we’re on good terms.",
			{
				personal:
					"I’d like things to be good between us, so I don’t want to say something in a hurry. I’m going to take a bit of time to think. Thank you for being patient with me.",
				work: "I value working well with you, so I don’t want to say something in a hurry. I’m going to take a bit of time to think. Thank you for being patient with me.",
			},
			"I know you have your own side of this, and I don’t want to brush past it. I just need some time to sort out my thoughts. I’d really like us to get this right.",
			"I don’t want to go quiet and leave you wondering. Something isn’t sitting right with me, and I need a little time to think it over. I’m not shutting you out.",
			"This may not be easy for you either. I’d like to take a breath before I say anything else, because how we talk to each other matters to me.",
			"You deserve something more thoughtful than my first reaction. I’m going to give myself a little time with this. Thanks for understanding, it really does help.",
			"I realize you might not know this has been on my mind. I need a bit of time with it, and I’m telling you because I’d like us to stay on a good footing.",
		],
	},
};
