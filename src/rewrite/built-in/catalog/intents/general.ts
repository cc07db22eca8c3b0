import type { CatalogEntry } from "../catalog-entry";

export const GENERAL: CatalogEntry = {
	templates: {
		cold: [
			"I need some time to think.",
			"I’m taking a step back for now.",
			"I need a little time.",
			"Let’s leave this for now.",
			"Please give me some time with this.",
			"I need to think before I say anything.",
			"I’m not getting into this right now.",
		],
		neutral: [
			"This has been on my mind, and I’m not sure what to say yet. Give me a little time with it.",
			"Honestly, this isn’t sitting well with me. I’d like some time to think before we talk about it.",
			"I don’t want to say something I don’t mean, so I’m taking a bit of time to clear my head.",
			"I’m still working out how I feel about all this. Let’s give it a little time.",
			"I know you might want a response. I need a little while to sort out my thoughts.",
			"We might be seeing this differently. I’m going to take a breather and think it over.",
			"This is bothering me, and I don’t want to just react. I need a bit of time first.",
		],
		warm: [
			{
				personal:
					"I know you have your own side of this, and I want to be fair to you. I just need a little time to think. You matter to me.",
				work: "I know you have your own side of this, and I want to be fair to you. I just need a little time to think. I’d like us to get this right.",
			},
			{
				personal:
					"I care about you, and I want us to be okay. This has been weighing on me, so I’m taking a little time to think it through.",
				work: "I like working with you, and I want to keep it that way. This has been weighing on me, so I’m taking a little time to think it through.",
			},
			"This might not be easy for you either. I need a bit of time to clear my head, and I think we’ll both be better off for it.",
			{
				personal:
					"Sorry if I seem a bit quiet. Something’s not sitting right with me, and I need a little time with it. I’m not shutting you out.",
				work: "Sorry if I seem a bit quiet. Something’s not sitting right with me, and I need a little time with it. I’m not brushing you off.",
			},
			{
				personal:
					"I know you’ve got your own stuff going on too. I’m feeling a bit off about things and need a breather. I still want us to be good.",
				work: "I know you’ve got your own stuff going on too. I’m feeling a bit off about things and need a breather. I still want us to be on good terms.",
			},
			"You deserve better than my first reaction, so I’m going to take a little time with this. I really do want us to understand each other.",
			{
				personal:
					"I know things might look different from where you are. I need a little time to sort out how I feel. I care about us too much to rush it.",
				work: "I know things might look different from where you are. I need a little time to sort out how I feel. Working well together matters too much to rush it.",
			},
		],
	},
};
