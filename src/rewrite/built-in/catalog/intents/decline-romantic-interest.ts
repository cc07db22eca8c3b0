import type { CatalogEntry } from "../catalog-entry";

export const DECLINE_ROMANTIC_INTEREST: CatalogEntry = {
	templates: {
		cold: [
			"I’m not interested in anything romantic.",
			"I don’t feel that way about you.",
			{
				personal: "I’m not interested in dating you.",
				work: "I’m not interested. Please keep things professional.",
			},
			"Nothing romantic is going to happen between us.",
			"I’m not interested. Please don’t pursue this.",
			"I don’t want a romantic relationship with you.",
			"My answer is no. I don’t see you that way.",
		],
		neutral: [
			"I want to be clear so there’s no misunderstanding. I don’t have romantic feelings for you. Thanks for respecting that.",
			"I’d rather be direct than leave you guessing. I’m not interested in anything romantic, and that won’t change.",
			{
				personal:
					"I understand you may feel differently. I don’t see you that way, and I’d like you to leave it there.",
				work: "I understand you may feel differently. I don’t see you that way, and I want to keep things strictly professional.",
			},
			"This may not be what you hoped to hear. I’m not interested in dating you, and I’m asking you to accept that.",
			"I don’t want to give you the wrong impression. I don’t want anything romantic between us. Thanks for understanding.",
			"I think it’s fairest to say this plainly. I’m not interested in you romantically, so please don’t pursue it.",
			"So that you know where I stand: I don’t want a romantic relationship with you. Please take that as my final answer.",
		],
		warm: [
			"I know this may not be easy to hear, and I don’t say it to be unkind. I don’t have romantic feelings for you, and that isn’t going to change. I wish you well.",
			"You deserve a clear answer, so here it is, as kindly as I can put it. I’m not interested in anything romantic. Thank you for respecting that.",
			{
				personal:
					"I realize this may be disappointing. I don’t feel that way about you, and it wouldn’t be fair to let you think I might. I wish you all the best.",
				work: "I realize this may be disappointing. I don’t feel that way about you, and it wouldn’t be fair to let you think I might. Thank you for keeping things professional.",
			},
			"I understand that nobody chooses how they feel. I don’t feel the same, and I need you to take that as my answer. I hope things go well for you.",
			"This is an awkward message to get, and I’ve tried to word it with care. I don’t want a romantic relationship with you. I appreciate you accepting that.",
			{
				personal:
					"I don’t want to hurt your feelings, and I don’t want to mislead you either. Nothing romantic is going to happen between us. Take good care of yourself.",
				work: "I don’t want to hurt your feelings, and I don’t want to mislead you either. Nothing romantic is going to happen between us. I appreciate you keeping things professional.",
			},
			"I know you may have been hoping for something else. I’m not interested in that way, and I think it’s kinder to say so plainly. I wish you the best.",
		],
	},
};
