import type { CatalogEntry } from "../catalog-entry";
import { HOUSEHOLD_RULES } from "../lexicons/household-rules";

export const SET_HOUSEHOLD_RULE: CatalogEntry = {
	slots: {
		request: "be more careful with my space and my stuff",
		rule: "respect my space and my things",
		empathy: "we do things differently",
	},
	excludedContexts: ["i (?:do|did|wash|washed)(?: all)?(?: the)? CUE", "i CUE", "CUE about"],
	situations: HOUSEHOLD_RULES,
	templates: {
		cold: [
			"Please {request}.",
			"I need you to {rule}.",
			"From now on, {request}.",
			"Please {rule}.",
			"Please {request}. I mean it.",
			"You need to {rule}.",
			"I need you to {request}.",
		],
		neutral: [
			"I know we all have our own habits, but I need you to {rule}. It’s been bugging me.",
			"Quick thing: please {request}. It’d make life a lot easier for me.",
			"You might not have noticed, but this has been getting to me. Please {rule}.",
			"Before this turns into a bigger thing, I need you to {request}. Thanks for sorting it out.",
			"It might seem small, but it matters to me. Please {rule} from now on.",
			"I’d like things to run smoothly for both of us, so please {request}.",
			"I know it might not bother you, but it does bother me. Please {rule}.",
		],
		warm: [
			"I know {empathy}, and you’re not doing it to annoy me. I do need you to {rule}, though. I really want us to get along.",
			"I know {empathy}, and I hate to nag. Please {request}. I’d really appreciate the effort.",
			"I know {empathy}, and I’m sure you mean no harm. I just need you to {rule}. It’d make my day so much easier.",
			"I’m sure I have habits that bug you too. This one matters to me, so please {request}. I want us both to be comfortable here.",
			"I get that {empathy}, and I don’t want you to feel bad. I just need you to {rule}. It’d be a big help around here.",
			"Sorry to be a pain about this, I know {empathy}. Please {request}. I like being on good terms with you.",
			"It probably doesn’t feel like a big deal from your side, and I get that. It does to me, so please {rule}. I’d be so grateful.",
		],
	},
};
