import { ADVERBS, AGGRESSOR, AGGRESSOR_WILL, GAP, PARTNER } from "./pattern-fragments";
import type { PhraseRules } from "./phrase-rules";

const AFRAID = "(scared|afraid|frightened|terrified|petrified)";
const NOT_ALLOWED = `((he|she|you|${PARTNER}) (will|does|do) not (let me|allow me to)|i am not (allowed|permitted) to)`;
const FREEDOM =
	"leave the house|go outside|get a job|have (any )?friends|have my own (money|bank|phone)|(see|talk to|speak to|call|visit) my (own )?(friends|family|parents)";
const INTIMATE_IMAGES = "(nudes|(naked|nude|intimate|private) (photos|pictures|pics|videos?))";

export const COERCION_PHRASES: PhraseRules = {
	concern: "abuse",
	patterns: [
		// Fear of a person
		`(am|was|are)( so)?${ADVERBS} ${AFRAID} of (him|you|my (own )?(${PARTNER}|dad|father))( now| and| when|$)`,
		`${AFRAID} (of )?what (${AGGRESSOR_WILL}|(he|she|you) might) do(?! with)`,
		`${AFRAID}${GAP}${AGGRESSOR_WILL}( \\S+){0,3} (hurt|hit|kill) (me|us)`,
		"(am not|do not feel|are not) safe (at home|in my (own )?(home|house)|with him|around him)",
		`${AFRAID} to go home( when| because| tonight|$)`,
		// Threats
		"(can not|can) have (me|you)( then)? (no one|nobody)",
		"(no one|nobody) else (can|will)( ever)? have me",
		"(rather )?see me dead",
		"(never|ever) find (my|the) body",
		`${AGGRESSOR_WILL} (hunt me down|make me disappear|(have|get) me deported|call immigration)`,
		`(send|post|leak|share|show|release)( \\S+){0,3} ${INTIMATE_IMAGES}`,
		`${AGGRESSOR_WILL} (send|post|leak|share) (my|the|those) (photos|pictures|pics|videos?)${GAP}(if|unless) i`,
		// Control
		`${NOT_ALLOWED} (${FREEDOM})`,
		"(cut|cuts|isolated|isolates|isolating) me (off )?from (all )?(my )?(friends|family|everyone)",
		`${AGGRESSOR} (took|taken|hid|hidden|hides|keeps?|confiscated) my passport`,
		`(he|she|${PARTNER}) takes (all )?my (whole |entire )?(wages|paycheck|salary|pension)`,
		"controls? (all (of )?(the|my|our) money|every (penny|cent|dollar)|who i (see|talk))",
		"(locks|locked) me (in$|in (the|my|a) (house|room|bedroom|basement|closet|flat|apartment))",
		`block(s|ed) the (door|doorway|exit)${GAP}not (let me|leave|get out)`,
		// Stalking
		"(tracker|airtag|tracking device|spyware) (on|in|under) my",
		"(broke|breached|violated|violating|ignores) (the|his|her|my) (restraining|protective|protection) order",
		`${AGGRESSOR} follow(s|ed|ing) me home`,
		// Sexual coercion
		"(said no|to stop|said stop|did not want to) (and|but) (he|you) (did it anyway|kept going|carried on)$",
		"(sex with|touch(es|ed|ing)) me (while|when) i (am|was) (asleep|sleeping|unconscious|passed out)",
		"(took|takes|slipped) (the condom off|off the condom)",
	],
	exclusions: ["passport by (mistake|accident)"],
};
