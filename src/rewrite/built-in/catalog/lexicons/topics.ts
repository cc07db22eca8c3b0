import type { Patterns, Situation } from "../catalog-entry";

const HAPPINESS_EMPATHY = "you want to see me happy";
const HEALTH_EMPATHY = "you want me to be okay";
const SUCCESS_EMPATHY = "you want me to do well";
const CONVICTION_EMPATHY = "you feel strongly about it";
const SECRECY_CUES = [
	"(?:doesnt|does not|(?:they|you|\\w+s) (?:dont|do not))(?: even| yet)? know|(?:nobody|no one)(?: \\w+){0,2} knows",
	"(?:havent|have not|not|never|ready to|want to) (?:told|tell|telling|announc\\w+)|no idea",
	"secret\\w*|hiding|finds? out|suspects?|closeted|in the closet|not out|dont want(?: \\w+){1,2} (?:to know|knowing)",
];

function createTopic(topic: string, empathy: string, ...cues: Patterns): Situation {
	return { cues, slots: { topic, empathy } };
}

/** For a topic that the reply would disclose by naming it, if the recipient doesn't know of it. */
function createPrivateTopic(topic: string, empathy: string, ...cues: Patterns): Situation {
	return { ...createTopic(topic, empathy, ...cues), exclusions: SECRECY_CUES };
}

/** Each topic is a noun phrase that can follow "talk about" and "advice on". */
export const TOPICS: readonly Situation[] = [
	createTopic(
		"having kids",
		"family means a lot to you",
		"(?<!(?:dont|doesnt|even|\\bi|\\bwe|they|shes|hes|is) )(?:have|having|want|wanting) (?:a baby|babies|kids|children)",
		"(?:i|we) dont want (?:kids|children)|start(?:ing)? a family",
		"(?:wants?|for|about|getting|give \\w+|giving \\w+) grand(?:kids|children|babies)",
		"get(?:ting)? pregnant|if (?:im|i am) pregnant|biological clock|child ?free",
	),
	createTopic(
		"my love life",
		HAPPINESS_EMPATHY,
		"my (?:love|dating) life|(?:still|being|im|i am) single|who i date",
		"dating (?:anyone|someone)|seeing anyone(?! about| for)|(?:have|find|get) a (?:boyfriend|girlfriend|husband|wife|man)",
	),
	createTopic(
		"getting married",
		HAPPINESS_EMPATHY,
		"(?:get|getting|should be|not) married|(?:get|getting) engaged|(?:going to|will he) propose(?! (?:an?|the|that)\\b)|(?:going to|ill|will i) settle down",
	),
	createPrivateTopic(
		"the wedding",
		"you want the day to be special",
		"(?:my|our) (?:own )?wedding",
	),
	createPrivateTopic(
		"the {capture}",
		"it’s on your mind",
		"(?:my|our|the) (divorce|pregnancy|miscarriage|inheritance|lawsuit)",
	),
	createPrivateTopic(
		"the breakup",
		HEALTH_EMPATHY,
		"(?:my|our|the) break ?up|we (?:broke|split) up",
	),
	createPrivateTopic(
		"my ex",
		HEALTH_EMPATHY,
		"(?<=(?:about|on|up|mentions|mentioning|with) )my ex(?! boss| manager| friend| roommate| co ?worker)",
	),
	createPrivateTopic(
		"my {capture}",
		"you probably mean well",
		"my (marriage|relationship(?! with| to\\b)|sexuality|(?<=(?:about|on|with) my )body(?! language| of)|hair|tattoos?|grades|age)",
	),
	createTopic(
		"my weight",
		HEALTH_EMPATHY,
		"(?<!(?:pull|pulling|carry|carrying|throw|throwing) )my weight(?! ?lifting| training)|(?:lose|losing|lost|gained|gaining|put on) (?:some )?weight",
	),
	createTopic(
		"what I eat",
		HEALTH_EMPATHY,
		"my (?:diet|eating)|(?:what|how) (?:i|to) eat|(?:being|going|im) veg(?:an|etarian)|keto|carbs|calories|intermittent fasting",
	),
	createPrivateTopic(
		"my health",
		HEALTH_EMPATHY,
		"my (?:mental )?(?:health|diagnosis|illness|meds|medication|treatment|surgery|medical \\w+)(?! insurance| of\\b)",
		"my (?:anxiety|depression|adhd|migraines|diabetes|cancer|chronic \\w+)",
	),
	createTopic(
		"parenting",
		"you want the best for my family",
		"parenting|how (?:i|we|to) (?:parent|raise)|rais(?:e|ing) (?:my|our) (?:own )?(?:kids?|child\\w*|sons?|daughters?)|sleep train\\w*",
		"breast ?feed\\w*|screen time|(?:hold|holding|spoil|spoiling) (?:the|my) (?:baby|kids)|potty train\\w*|(?:feed|discipline) (?:my|our|the) (?:own )?(?:baby|kids?|son|daughter)",
	),
	createTopic(
		"what I earn",
		"it’s natural to be curious",
		"my (?:salary|income|pay)|(?:how much|what)(?: money)? i (?:make|earn|get paid)",
	),
	createTopic(
		"money",
		SUCCESS_EMPATHY,
		"my (?:own )?(?:finances|money|debts?|savings|spending)|how much (?:i|we) (?:paid|pay|spent|spend)",
	),
	createPrivateTopic(
		"my job search",
		SUCCESS_EMPATHY,
		"(?:my|the) job (?:search|hunt)|job (?:listings|ads|postings)|(?:found|find) a job",
	),
	createTopic(
		"my career",
		SUCCESS_EMPATHY,
		"my career|a (?:real|proper|better) job|(?:quit|quitting|leaving) my job|chang(?:e|ing) careers?",
	),
	createTopic(
		"school",
		SUCCESS_EMPATHY,
		"my (?:major|degree|studies|thesis|phd)|back to (?:school|college)|(?:grad|law|med) school",
	),
	createTopic(
		"where I live",
		HAPPINESS_EMPATHY,
		"where (?:i|we) live|(?:im|were) moving to|mov(?:e|ing) (?:back home|abroad|closer|away)",
	),
	createTopic(
		"my relationship",
		HAPPINESS_EMPATHY,
		"(?:dump|leave|break up with|divorce) my (?:boyfriend|girlfriend|partner|husband|wife)",
	),
	createTopic(
		"the {capture}",
		"it’s a big decision",
		"(?:sell|selling|im keeping|renovate) (?:the|my|our) (house|apartment|flat|car|business)",
	),
	createTopic(
		"buying a home",
		SUCCESS_EMPATHY,
		"(?:buy|buying) a (?:house|home|place|flat)|(?:still|stop) renting",
	),
	createTopic(
		"the baby’s name",
		"you’re excited about the baby",
		"babys? names?|name (?:the|our|my) baby",
	),
	createTopic(
		"my driving",
		"you want us to be safe",
		"my driving|how (?:i|to) drive|back ?seat driv\\w+",
	),
	createTopic(
		"politics",
		CONVICTION_EMPATHY,
		"politics|political|the election|who i voted? for|trump|biden|brexit",
	),
	createTopic(
		"religion",
		CONVICTION_EMPATHY,
		"religion|my (?:faith(?! in (?!god))|beliefs)|(?:go|going|back) to church|left the church",
	),
	createTopic("those theories", CONVICTION_EMPATHY, "conspirac(?:y|ies)"),
	createTopic("vaccines", CONVICTION_EMPATHY, "vaccines?|vaccinations?"),
];
