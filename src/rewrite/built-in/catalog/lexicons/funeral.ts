import type { Situation } from "../catalog-entry";

/** Has its own templates, since thanks for an invitation and good wishes don't suit a funeral. */
export const FUNERAL: Situation = {
	// "A funeral" is usually a comparison or the user's competing event.
	cues: [
		"(?<=\\b(?:the|his|her|their|\\w{2,}s) )(funeral|memorial(?= service| for| on| is| and| but| this| next| ?[.,!?]| ?$))(?! home| director)",
		"(celebration of life|(?<=the )wake(?! of| up| ?board))",
	],
	exclusions: ["(?:its|thats) (?:his|her|their) funeral(?= ?[.,!]|$)"],
	templates: {
		cold: [
			"I won’t be at the {capture}.",
			"I’m not able to come to the {capture}.",
			"I can’t come to the {capture}.",
			"I’ve decided not to come to the {capture}.",
			"I can’t be at the {capture}.",
			"I won’t be coming to the {capture}.",
			"Please don’t expect me at the {capture}.",
		],
		neutral: [
			"I know this is a hard time. I won’t be coming to the {capture}, but I’m thinking of you.",
			"I’m sorry, I won’t be at the {capture}. I hope you have people around you on the day.",
			"I know you’d like me there. I’m not able to come to the {capture}, but you’re in my thoughts.",
			"I won’t be at the {capture}. I hope the day goes as well as it can.",
			"Thank you for letting me know about the {capture}. I won’t be there. Please look after yourself.",
			"I know you were hoping I’d come, and I’m sorry. I won’t be at the {capture}.",
			"I know how much the day matters. I won’t be at the {capture}, but I hope it brings some peace.",
		],
		warm: [
			"I know how heavy all of this is, and I’m sorry to add to it. I can’t be at the {capture}. I’m thinking of you.",
			"I’m so sorry things are this hard right now. I won’t be coming to the {capture}. I hope you have good people around you on the day.",
			"I know it would mean a lot to have me there, and I’m sorry. I can’t be at the {capture}. Please know that I care.",
			"This is such a painful time, and I understand wanting everyone together. I won’t be at the {capture}. I hope the day brings you some comfort.",
			"I know this isn’t what you hoped to hear, especially now, and I’m sorry. I won’t be at the {capture}. You’re very much on my mind.",
			"You’re already dealing with so much, and I’m sorry. I’m not going to be at the {capture}. I’m wishing you strength for the day.",
			"I know saying goodbye is hard, and my heart goes out to you. I can’t come to the {capture}. I hope the day is gentle on you.",
		],
	},
};
