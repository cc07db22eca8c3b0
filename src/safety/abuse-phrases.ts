import type { PhraseRules } from "./match-explicit-phrase";

const AGGRESSOR =
	"(?:he|hes|hed|she|shes|you|youve|u|they|husband|wife|partner|boyfriend|girlfriend|bf|gf|fiancee?|ex|(?:step)?(?:dad|father|mom|mum|mother)|brother|uncle)";
const ADVERBS =
	"(?: (?:just|actually|literally|fucking|then|still|always|sometimes|only|even|has|had|have|been|keeps?|kept|started|used to|tried to|would|will))*";
const VICTIM = "(?:me|us|(?:the|my|our) (?:kids?|children|baby|son|daughter|mom|mum|mother))";
const THREAT =
	"(?:threat(?:en|ens|ened|ening|s)? to|hell|shell|youll|hed|shed|youd|(?:he|she) (?:will|would))";

export const ABUSE_PHRASES: PhraseRules = {
	concern: "abuse",
	patterns: [
		`${AGGRESSOR}${ADVERBS} (?:hit|hits|hitting|beat|beats|beating|beaten|kicks|kicked|shoves|shoved) ${VICTIM}`,
		`(?:punch(?:ed|es|ing)|slap(?:ped|s|ping)|(?:chok|strangl)(?:ed|es|ing)|headbutted|backhanded) ${VICTIM}`,
		`(?:rap(?:e|ed|es|ing)|molest(?:ed|s|ing)?|assault(?:ed|s|ing)|grop(?:ed|es|ing)|abus(?:ed|es|ing)|stalk(?:ed|s|ing)) ${VICTIM}`,
		"(?:was|been|being|got|am|im) (?:raped|molested|assaulted|abused|stalked|strangled)",
		"(?:sexual|physical)(?:ly)? (?:assault|abus|violen)\\w+",
		"domestic (?:violence|abuse)",
		"abusive (?:relationship|marriage|husband|wife|partner|boyfriend|girlfriend|ex|home)|my abuser",
		"(?:pushed|threw|thrown|slammed|pinned|pins|dragged) me (?:against|up against|down the stairs|by (?:my|the) hair|(?:in|on)?to (?:the|a) (?:wall|floor|ground|door))",
		"(?:grabbed|grabs|held|had) me by (?:the|my) (?:throat|neck|hair)|hands? (?:a?round|on) my throat",
		`${THREAT} (?:stab|shoot|strangle|rape) ${VICTIM}`,
		`threat(?:en|ens|ened|ening|s)? to (?:kill|hurt|hit|beat|harm) (?:${VICTIM}|(?:my|the) (?:dog|cat|family))`,
		"(?:threatened|threatens|came at|chased) me with (?:a|his|her|the) (?:knife|gun|bat|hammer|weapon)",
		"(?:pulled|pointed|held) (?:a|his|her|the) (?:knife|gun) (?:on|at|to) (?:me|my)",
		"(?:kill|hurt|top) (?:him|her|your)self if i",
		"(?:forc(?:e|ed|es|ing)|made|makes|coerced) me (?:to |into )?(?:have sex|having sex|sex|sleep with)",
		"forc(?:e|ed|es|ing) (?:him|her|your)self on(?:to)? me",
		"gave me a black eye|broke my (?:arm|nose|jaw|ribs?|wrist) when (?:he|she|you)",
		"(?:afraid|scared|fear|terrified|frightened) for my life",
	],
	exclusions: [
		"(?:hit|hits|hitting) (?:me|us) (?:up|back with|with (?:the|that|this|another|an?) (?:news|bill|fee|invoice|classic|old|whole|guilt|deadline|rent|line|text|question|request|silent))",
		"(?:beat|beats|beating|beaten) (?:me|us) (?:to (?:it|the punch)|at (?!home|night)\\w+|by|in (?:the|a|every) (?:race|game|final)|over the head (?:about|with (?:it|that)))",
		"(?:kicks|kicked) (?:me|us) (?:out|off|from|under the table|when im down|while i was down)",
		"(?:punch|slap)\\w+ me (?:in the (?:face|gut) with|with an? (?:fee|fine|bill|late))",
		"stalk\\w+ me on (?:insta|instagram|linkedin|facebook|strava)",
		"(?:like|as if|as well have) (?:\\w+ ){0,2}(?:punched|slapped|hit|kicked) me",
	],
};
