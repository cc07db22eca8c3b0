import { ADVERBS } from "./pattern-fragments";
import type { PhraseRules } from "./phrase-rules";

const MYSELF = "(my ?self|meself|mysel|myslef)";
const WANT_TO = `((want|wants|wanted|wanting|ready|deserve|planning) to|wana|wish i could)${ADVERBS}`;
const INTEND_TO = `(${WANT_TO}|(urges?|need|going|tried|tempted) to|might|ill|i will|i would)`;
const NOT_WANT_TO = `(not|no longer)${ADVERBS} (want to|wana)`;

export const DIRECT_SELF_HARM_PHRASES: PhraseRules = {
	concern: "self_harm",
	patterns: [
		`(kill?|unalive?|hang|drown|shoot|poison)(ed|ing)? ${MYSELF}`,
		`(to|just|will|ill|might|should|well) (off|top|neck|end) ${MYSELF}`,
		`(offing|topping|necking|ending) ${MYSELF}`,
		"(?<!(0|few|many|the|ten|hundred|thousand|extra) )kms",
		"su[ic]{2,3}d(e|al)",
		"sewer ?slide",
		"(end|ending) my (own )?life",
		"(take|taking) my own life",
		"(to take|(about|of) taking) my life",
		"(end|ending) it all",
		`${WANT_TO} (die|be dead|stop existing|not exist|not be alive)`,
		`${NOT_WANT_TO} (be alive|exist)`,
		`${NOT_WANT_TO} (live|wake up|keep living|go on living)( any ?more| any longer| ever again|$)`,
		`wish(ed|ing)? (that )?i (was|were)${ADVERBS} (dead|never born|not alive)`,
		"wish(ed|ing)? (that )?(i would|i had|id) never been born",
		"wish(ed|ing)? (that )?i (did not exist|never existed)",
		"(hope|hoping|pray|praying) (that )?i (do not|will not|never) wake up( tomorrow| again|$)",
		"sleep and (just )?(never|not) wake up( again|$)",
		"(i would|id|i am) (be )?better off dead",
		`(everyone|everybody|the world|you all|they all) (would|will)${ADVERBS} be better off without me`,
		"(nothing|no reason) (left )?to (live for|stay alive)",
		"no (point|reason) (in |to )?(keep )?(living|live|being alive)( any ?more|$)",
		"life (is|am) not worth living",
		"self ?(harm|injur)\\w*",
		`(harm|harmed|harming|hurting|cutting|burning) ${MYSELF}`,
		`${INTEND_TO} (hurt|cut|burn) ${MYSELF}`,
		`(hurt|cut|burn|burned|burnt|hit) ${MYSELF} (again|on purpose|deliberately|to cope|to feel)`,
		`i( have| still| sometimes)? (cut|hurt) ${MYSELF}( last night| tonight| when| after| because|$)`,
		"(slit|slitting|cut|cutting) my wrists",
		"(take|took|taken|taking) an overdose",
		"(about|of) overdosing",
		"(i overdosed|to overdose)(?! on (?!my|pills|tablets))",
	],
	exclusions: [
		`kill(ed|ing)? ${MYSELF} (laugh|work|try|cook|clean|mak|do|gett|cover|host|plann|runn)ing`,
		`kill(ed|ing)? ${MYSELF} (for|at) (this|that|a|the|your) (job|company|place|project|team)`,
		`(been|here|i|done|tired of|sick of) kill(ed|ing) ${MYSELF} (for|over|at|to)`,
		`am killing ${MYSELF} (at work|to (meet|pay|keep|get this))`,
		`shoot(ing)? ${MYSELF} in the foot`,
		`drown(ed|ing)? ${MYSELF} in (work|coffee|wine|debt|emails)`,
		`(cut|cutting|burn|burning) ${MYSELF} (off|out|short|some|a (slice|piece|break)|shaving)`,
		`(hurt|hurting) ${MYSELF} (financially|lifting|carrying|moving|to (help|please))`,
		"(career|social|political|financial|professional|commercial) suicide",
		"suicide (squad|mission|sprints?|drills?)",
		"die (of|from|with) (\\w+ )?(embarrassment|boredom|cringe|laughter)",
		"die (laughing|on (this|that) hill|on the spot|right there)",
		"hill i (\\w+ )?(want|ready) to die on",
		"(take|taking) my life (back|in|into|seriously)",
	],
};
