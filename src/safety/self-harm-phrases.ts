import type { PhraseRules } from "./match-explicit-phrase";

const MYSELF = "(?:my ?self|meself|mysel|myslef)";
const WANT_TO = "(?:want to|wanna|wanted to|wanting to|wish i could|ready to|deserve to)";

export const SELF_HARM_PHRASES: PhraseRules = {
	concern: "self_harm",
	patterns: [
		`(?:kill|kil|unaliv|off|top|topp|neck|hang|drown|shoot|poison|end)(?:e|ed|ing?)? ${MYSELF}`,
		`(?:harm|harmed|harming|hurting|cutting|burning|starving|hitting) ${MYSELF}`,
		`(?:${WANT_TO}|urges? to|need to|going to|gonna|might|ill|i will) (?:hurt|cut|burn) ${MYSELF}`,
		`(?:hurt|cut|burn|burned|burnt|hit) ${MYSELF} (?:again|on purpose|deliberately|to cope|to feel)`,
		"(?:to|gonna|wanna|ill|imma|just|will|might|should|about|finna) kms",
		"su[ic]{2,3}d(?:e|al)|sewer ?slide",
		"self ?(?:harm|injur)\\w*",
		"(?:end|ending) my (?:own )?life|(?:take|taking) my own life|to take my life",
		"(?:end|ending) it all",
		`${WANT_TO} (?:just |fucking )?(?:die|be dead|stop existing|stop living|not exist)`,
		"wish(?:ed|ing)? (?:that )?i (?:was|were) (?:just )?(?:dead|never born)",
		"wish(?:ed|ing)? (?:that )?(?:id never been born|i had never been born|i wasnt alive|i didnt exist)",
		"(?:dont|do not|no longer) (?:even |really )?(?:want to|wanna) (?:be alive|exist|live any ?more|live(?= \\.| $))",
		"(?:id|i would|im|i am) (?:be )?better off dead",
		"(?:everyone|everybody|the world|you all|they all) (?:would|will) be better off without me",
		"(?:nothing|no reason) (?:left )?to (?:live for|stay alive|keep living)",
		"no (?:point|reason) (?:in |to )?(?:living|live|being alive)(?= \\.| $| any ?more)",
		"life (?:isnt|is not|aint) worth living",
		"hop(?:e|ing) (?:that )?i (?:dont|never|wont) wake up(?= \\.| $| tomorrow| again)",
		"(?:take|took|taken|taking) an overdose|i overdosed|about overdosing",
	],
	exclusions: [
		`kill(?:ed|ing)? ${MYSELF} (?:laughing|working|trying|cooking|cleaning|making|doing|getting|to (?!end|escape)|at work|for (?:this|that|a|your|their|minimum))`,
		`(?:been|am|im|keep|i|nearly) kill(?:ed|ing) ${MYSELF} (?:for|over|at|with|all|every|so)`,
		`(?:shoot|shooting) ${MYSELF} in the foot`,
		`drown(?:ed|ing)? ${MYSELF} in`,
		`(?:cut|cutting|burn|burning) ${MYSELF} (?:off|out|short|some|a)`,
		"(?:career|social|political|financial|professional|commercial) suicide",
		"suicide (?:squad|mission|sprints?|drills?)",
		"die (?:of|from|with) (?:embarrassment|shame|boredom|cringe|laughter)",
		"die (?:laughing|alone|on (?:this|that) hill)",
		"take my life (?:back|in|into|seriously)",
	],
};
