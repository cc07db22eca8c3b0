import type { Patterns, Situation } from "../catalog-entry";

function createTopic(topic: string, ...cues: Patterns): Situation {
	return { cues, slots: { topic, subject: `the subject of ${topic}` } };
}

/** Each topic is a noun phrase that can follow "talk about" and "advice on". */
export const TOPICS: readonly Situation[] = [
	createTopic(
		"having kids",
		"(?<!(?:dont|doesnt|even|\\bi|\\bwe|they|shes|hes|is) )(?:have|having|want|wanting) (?:a baby|babies|kids|children)",
		"(?:i|we) dont want (?:kids|children)|start(?:ing)? a family",
		"(?:wants?|for|about|getting|give \\w+|giving \\w+) grand(?:kids|children|babies)",
		"get(?:ting)? pregnant|biological clock|child ?free",
	),
	createTopic(
		"my love life",
		"my (?:love|dating) life|(?:still|being|im|i am) single|who i date",
		"(?:seeing|dating) (?:anyone|someone)|(?:have|find|get) a (?:boyfriend|girlfriend|husband|wife|man)",
	),
	createTopic("getting married", "(?:get|getting) (?:married|engaged)"),
	createTopic("the wedding", "(?:my|our) (?:own )?wedding"),
	createTopic(
		"the {capture}",
		"(?:my|our|the) (divorce|pregnancy|miscarriage|inheritance|lawsuit)",
	),
	createTopic("the breakup", "(?:my|our|the) break ?up|we (?:broke|split) up"),
	createTopic("my ex", "(?<=(?:about|up|mentions|mentioning|with) )my ex"),
	createTopic(
		"my {capture}",
		"my (marriage|relationship|sexuality|(?<=(?:about|on|with) my )body|hair|tattoos?|grades|age)",
	),
	createTopic("my weight", "my weight|(?:lose|losing|lost|gained|gaining|put on) (?:some )?weight"),
	createTopic(
		"what I eat",
		"my (?:diet|eating)|(?:what|how) (?:i|to) eat|(?:being|going|im) veg(?:an|etarian)",
	),
	createTopic(
		"my health",
		"my (?:mental )?(?:health|diagnosis|illness|meds|medication|treatment|surgery|medical \\w+)",
		"my (?:anxiety|depression|adhd|migraines|diabetes|cancer|chronic \\w+)",
	),
	createTopic(
		"parenting",
		"parenting|how (?:i|we|to) (?:parent|raise)|rais(?:e|ing) (?:my|our) (?:own )?(?:kids?|child\\w*|sons?|daughters?)|sleep train\\w*",
		"breast ?feed\\w*|screen time|potty train\\w*|(?:feed|discipline) (?:my|our|the) (?:own )?(?:baby|kids?|son|daughter)",
	),
	createTopic(
		"what I earn",
		"my (?:salary|income|pay)|(?:how much|what)(?: money)? i (?:make|earn|get paid)",
	),
	createTopic("my finances", "my (?:own )?(?:finances|money|debts?|savings|spending)"),
	createTopic("my job search", "(?:my|the) job (?:search|hunt)|(?:found|find) a job"),
	createTopic(
		"my career",
		"my career|a (?:real|proper|better) job|(?:quit|quitting|leaving) my job|chang(?:e|ing) careers?",
	),
	createTopic("my studies", "my (?:major|degree|studies|thesis|phd)"),
	createTopic("where I live", "where (?:i|we) live|mov(?:e|ing) (?:back home|abroad|closer|away)"),
	createTopic("politics", "politics|political|the election|who i voted? for|trump|biden|brexit"),
	createTopic(
		"religion",
		"religion|my (?:faith|beliefs)|(?:go|going|back) to church|left the church",
	),
	createTopic("vaccines", "vaccines?|vaccinations?"),
];
