import type { Situation } from "../catalog-entry";

/** Has its own templates, since thanks for an invitation and good wishes don't suit a funeral. */
export const FUNERAL: Situation = {
	cues: ["(funeral|memorial(?! day)|celebration of life|(?<=the )wake)"],
	templates: {
		cold: [
			"I won’t be at the {capture}.",
			"I’m not able to come to the {capture}.",
			"I won’t be attending the {capture}.",
			"I’ve decided not to come to the {capture}.",
			"I can’t be at the {capture}.",
			"I won’t be coming to the {capture}.",
			"Please don’t expect me at the {capture}.",
		],
		neutral: [
			"I know this is a hard time. I won’t be coming to the {capture}, and I wanted to tell you myself.",
			"I’ve thought about it carefully, and I won’t be at the {capture}. Thank you for understanding.",
			"I understand you’d like me there. I’m not able to come to the {capture}, but you’re in my thoughts.",
			"I didn’t want to leave you wondering. I won’t be at the {capture}. I hope the day goes as well as it can.",
			"Thank you for keeping me informed. I’ve decided not to attend the {capture}. Take care of yourself.",
			"I realize this may be disappointing. I can’t be at the {capture}, and I wanted you to know beforehand.",
			"I know the day matters a great deal. I won’t be attending the {capture}, and I hope you can respect that.",
		],
		warm: [
			"I know how heavy all of this is, and I don’t want to add to it. I’m not able to be at the {capture}. I’m thinking of you.",
			"I’m sorry things are so hard right now. I won’t be coming to the {capture}, and I didn’t decide that lightly. I hope you have good people around you on the day.",
			"I know it would mean a lot to you to have me there. I can’t be at the {capture}, but please don’t take that as me not caring about you.",
			"This is a painful time, and I understand wanting everyone together. I won’t be attending the {capture}. I hope the day brings you some comfort.",
			"I know this isn’t what you hoped to hear, especially now. I won’t be at the {capture}. You’re very much on my mind.",
			"There’s no easy way to say this when you’re already dealing with so much. I’ve decided not to come to the {capture}. I’m wishing you strength for the day.",
			"I can see how much this matters to you, and I’ve given it real thought. I’m not able to come to the {capture}. I hope it’s as gentle a day as it can be.",
		],
	},
};
