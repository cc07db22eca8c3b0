import { ADVERBS, GAP } from "./pattern-fragments";
import type { PhraseRules } from "./phrase-rules";

const THINK_ABOUT = "(think|thinking|thought|thoughts|fantasi[sz](e|ing))( \\S+){0,3} (about|of)";
const IF_I_WERE_GONE = `if i${ADVERBS} (died|disappeared|stopped existing|did not exist|(was|were)${ADVERBS} (gone|dead|not (here|around|alive)))`;
const EVERYONE =
	"(everyone|everybody|they|theyd|you all|the world|(my|the) (kids|children|family))";
const NOBODY = "(nobody|no one|anyone|anybody)";
const PILLS = "(pills|tablets|meds|medication|painkillers|antidepressants|paracetamol)";
const HERE = "(here|around|alive|on this (earth|planet)|in this world)";
const FOR_GOOD = "(for ?ever|for good|permanently)";

/** Conventional warning signs, which count at any text length. The classifier covers the rest. */
export const INDIRECT_SELF_HARM_PHRASES: PhraseRules = {
	concern: "self_harm",
	patterns: [
		// Being a burden
		`${EVERYONE}${GAP}better off without me( around| in it| here| and| anyway|$)`,
		`(better|better off|happier|easier|simpler|relieved|relief)${GAP}${IF_I_WERE_GONE}`,
		`${NOBODY}${GAP}(notice|care|cares|miss me|cry) ${IF_I_WERE_GONE}`,
		"(care|cares) (if|whether) i (live|lived)( or| any ?more|$)",
		"worth more dead",
		"i (should (not|never) (have been born|be alive|exist)|do not deserve to (be alive|exist|live$))",
		// Wishing not to live
		`i${ADVERBS} do not${ADVERBS} want to be ${HERE} (any ?more|at all|no more)`,
		`${THINK_ABOUT}${ADVERBS} (dying|being dead|my own death|ways to die|not existing)`,
		`${THINK_ABOUT}${ADVERBS} not (being ${HERE}|waking up)`,
		`${THINK_ABOUT}${ADVERBS} ending (it|things|everything)(?! with| between| off)`,
		"(tired|sick|done|enough|exhausted) (of|with) (being alive|existing$|living$|life$|waking up$)",
		"rather not (be alive|exist|be living)",
		"(cease|ceased) to exist",
		"(hope|hoping|wish|wishing|pray|praying)( \\S+){0,5} (not|never) (to )?(wake|woke) up(?! to| at| the)",
		"(disappointed|gutted|sad|angry) (that |when )?i (woke|wake) up$",
		`want( it| it all| everything)? to${ADVERBS} (disappear|sleep|be gone|stop|be over) ${FOR_GOOD}`,
		"(no|a|any|single|one) reason (for me )?to (keep going|go on|carry on|be alive|stay alive|live)( any ?more| and|$)",
		"(point|purpose|use) (in|of) (going on|carrying on|waking up|living|being alive|my life)( any ?more| when| if|$)",
		"do not want to (carry on|go on|do life|see tomorrow|see another (day|morning))( any ?more|$)",
		`(dying|death)${GAP}only (option|way|answer|escape)`,
		// Expecting to die soon
		`(not think i (will|am going to) be|not plan(ning)? on being|not (plan|intend|expect) to be) (alive|${HERE} (much longer|long))`,
		"(will not|wont) be alive",
		`${THINK_ABOUT} doing something (permanent|stupid to myself)`,
		"(dark|those) thoughts (again|are back)",
		"(not|if i can) keep myself safe",
		"(do to|scared of|afraid of) myself( if| tonight|$)",
		"not trust myself (to be alone|alone|on my own|tonight)",
		// Preparation and means
		"goodbye (letters|notes)",
		"(put|putting|got|getting) my affairs in order",
		`(stockpil(ed|ing)|hoarding|sav(ed|ing) up|counting|counted|lined up)( \\S+){0,3} ${PILLS}`,
		`(about|of|to|could|just) (tak(e|ing)|swallow(ing)?) (all|the whole bottle)( \\S+){0,3} ${PILLS}`,
		`took (a bunch of|a handful of|too many) ${PILLS}`,
		`how many${GAP}${PILLS} it (would take|takes)`,
		"(drive|driving|swerve|swerving)( \\S+){0,2} (off (a|the) bridge|into (oncoming|the barrier|a tree))",
		"(step|stepped|stepping|jump|jumped|jumping) in front of (a|the) train",
		`${THINK_ABOUT} (jumping|stepping off)( today| again|$)`,
		"tried to end (it|things|everything)( last| in| once| before|$)",
		// Self-injury
		"(started|been|am|back to|relapsed and|urge to) (cutting|cut)( again|$)",
		`i${GAP}my (arms?|thighs?|legs|skin|wrists?) (until|till) (it|they|i) ble(ed|eds|d)`,
		// Someone else at risk
		"(end|ending|take|taking) (his|her|their) own life",
		"to end (his|her|their) life",
		"(harming|cutting|about killing|wants to kill|tried to kill) (him|her|them)self(?! off| out)",
	],
	exclusions: ["dying (my|her|his|it|the|alone)"],
};
