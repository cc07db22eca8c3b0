import type { Patterns, Situation } from "../catalog-entry";
import { LENDING_SITUATIONS } from "./lending";

const THEIR = "(?:her|his|their|your|the)(?: \\w+)?";
const THEM = "(?:her|him|them|you|person)";
const LOOK_AFTER =
	"(?:watch(?:ing)?|look(?:ing)? after|mind(?:ing)?|tak(?:e|ing)(?: care of)?|keep)";
const CHILDREN = "(?:kids?|child|children|baby|toddler|son|daughter|twins|boys|girls|grandkids)";
const CHILDCARE_SLOTS = { empathy: "childcare is hard to juggle", wish: "you find someone great" };
const PET_SLOTS = {
	empathy: "it’s hard to find someone you trust",
	wish: "you find a good sitter",
};
const CHORE_SLOTS = { empathy: "it’s a big job", wish: "it goes quickly" };
const RIDE_SLOTS = {
	empathy: "getting around can be a hassle",
	wish: "you find another way there",
};

export const MOVE_CUES: Patterns = [
	`help(?:ing)?(?: ${THEM}| my \\w+)?(?: to)? mov(?:e|ing)(?: house)?(?! (?:an?|the|her|his|their|your|some|past|forward|on(?! \\w+day))\\b)`,
	`help(?:ing)? with ${THEIR} move|moving day|(?:hire|free) movers?`,
];

export const FAVORS: readonly Situation[] = [
	...LENDING_SITUATIONS,
	{
		cues: [
			...MOVE_CUES,
			"(?:hes|shes|theyre|youre|is|are) moving(?= again| house| on \\w+day| this| next| tomorrow| and|[.,])",
		],
		slots: { action: "help with the move", empathy: "moving is a lot", wish: "it goes smoothly" },
	},
	{
		cues: [
			`(?:${LOOK_AFTER}|baby ?sit|feed) ${THEIR} (dogs?|cats?|puppy|kitten|pets?|rabbit)(?! to\\b| out| for a walk)`,
		],
		slots: { ...PET_SLOTS, action: "look after your {capture}" },
	},
	{
		cues: ["(dog|cat|pet|house) ?sit(?:ting|ter)?"],
		slots: { ...PET_SLOTS, action: "{capture}-sit" },
	},
	{ cues: [`walk(?:ing)? ${THEIR} (dogs?)`], slots: { action: "walk your {capture}" } },
	{
		cues: [
			`baby ?sit(?:ting|ter)?(?: ${THEIR} ${CHILDREN})?|(?:free|unpaid) (?:childcare|nanny|daycare)`,
			`${LOOK_AFTER} ${THEIR} (?:kid|child|baby|toddler|son|daughter)(?! to\\b| out)`,
		],
		slots: { ...CHILDCARE_SLOTS, action: "babysit" },
	},
	{
		cues: [
			`${LOOK_AFTER} ${THEIR} ${CHILDREN}(?! to\\b| out)|have ${THEIR} ${CHILDREN}(?= overnight)|(?<=you )watch my kids|dump\\w* ${THEIR} kids on me`,
		],
		slots: { ...CHILDCARE_SLOTS, action: "watch the kids" },
	},
	{
		cues: [`pick(?:ing)? up (?:${THEIR}|(?<=you pick up )my) (kids|son|daughter)(?: from school)?`],
		slots: { ...CHILDCARE_SLOTS, action: "pick up your {capture}" },
	},
	{
		cues: [`school (?:run|pick ?up|drop off)s?|${CHILDREN}(?: up)? (?:to|from) school`],
		slots: { action: "do the school run", empathy: "school days are a juggle" },
	},
	{
		cues: [
			`(?:ride|lift|${THEM}(?: up| off)?) (?:to|from|at) the airport|airport (?:runs?|rides?|pick ?up|drop off)|^(?:the )?airport`,
		],
		slots: {
			action: "do the airport run",
			empathy: "travel days are stressful",
			wish: "the trip goes well",
		},
	},
	{
		cues: ["(?:a|another)(?: free)? (ride|lift)"],
		slots: { ...RIDE_SLOTS, action: "give you a {capture}" },
	},
	{ cues: ["(rides|lifts)"], slots: { empathy: RIDE_SLOTS.empathy, action: "give you {capture}" } },
	{
		cues: [
			`driv(?:e|ing) ${THEM}(?= (?:to|home|around|everywhere|back|there|on|tomorrow)\\b)`,
			`(?:her|his|their|your|not a)(?: \\w+)? (?:taxi|chauffeur|uber|driver)`,
		],
		slots: { empathy: RIDE_SLOTS.empathy, action: "drive you" },
	},
	{
		cues: [`(?:fix(?:ing)?|repair|look at) ${THEIR} (car|computer|laptop|phone|printer|bike|sink)`],
		slots: {
			action: "fix your {capture}",
			empathy: "it’s a pain when things stop working",
			wish: "it’s an easy fix",
		},
	},
	{
		cues: ["(?:tech|it) support"],
		isFallback: true,
		slots: { action: "be your tech support", empathy: "tech trouble is maddening" },
	},
	{
		cues: [
			`(?:do|doing|write|writing|edit|proofread|build|design|with) (?:${THEIR}|${THEM} an?) (taxes|tax return|homework|essay|thesis|assignment|resume|cover letter|application|paperwork|website|logo)`,
		],
		slots: {
			action: "help with your {capture}",
			empathy: "you want to get it right",
			wish: "it turns out well",
		},
	},
	{
		cues: [
			`(?:photograph(?:ing)?|shoot(?:ing)?) ${THEIR} (wedding|party|event)`,
			"free (wedding) photo\\w+",
		],
		slots: { action: "photograph the {capture}", empathy: "there’s a lot to organize" },
	},
	{
		cues: ["(?:bake|baking|make|making|free)(?: \\w+){0,3} (cake|cupcakes|costumes?)"],
		slots: { action: "make the {capture}", empathy: "you want it to be special" },
	},
	{
		cues: [`(?:plan|organi[sz]e|throw) ${THEIR} (party|baby shower|bridal shower|wedding|trip)`],
		slots: { action: "organize the {capture}", empathy: "there’s a lot to pull together" },
	},
	{
		cues: [`paint(?:ing)? ${THEIR} (?:house|flat|apartment|kitchen|\\w*room|fence)`],
		slots: { ...CHORE_SLOTS, action: "help with the painting" },
	},
	{
		cues: [`clean(?:ing)?(?: out)? ${THEIR} (?:house|flat|apartment|garage|place)`],
		slots: { ...CHORE_SLOTS, action: "help with the cleaning" },
	},
	{ cues: [`mow(?:ing)? ${THEIR} (?:lawn|grass|yard)`], slots: { action: "mow your lawn" } },
	{
		cues: [
			`(?:assembl\\w+|build|put together) (?:${THEIR}|an?(?: ikea)?) (furniture|wardrobe|bed|shelves|desk|crib)`,
		],
		slots: { ...CHORE_SLOTS, action: "put your {capture} together" },
	},
	{
		cues: [`(?:run|running|do|doing)(?: ${THEIR})? errands`],
		slots: { action: "run errands for you" },
	},
	{
		cues: [`(?:do|doing) ${THEIR} (shopping|laundry|ironing|gardening|yard work)`],
		slots: { action: "do your {capture}" },
	},
	{ cues: [`water(?:ing)? ${THEIR} plants`], slots: { action: "water your plants" } },
	{
		cues: [`(?:do|doing|cut) ${THEIR} (hair and makeup|hair|makeup|nails)`],
		slots: { action: "do your {capture}" },
	},
	{
		cues: [`stor(?:e|ing)(?: all)? ${THEIR} (?:stuff|things|boxes|furniture|junk|crap)`],
		slots: { action: "store your things" },
	},
	{ cues: ["a (reference|recommendation|referral)"], slots: { action: "give you a {capture}" } },
	{
		cues: ["(?<=me to )drive (?!her|him|them|you|person)\\w+ to"],
		slots: { action: "do the driving", empathy: RIDE_SLOTS.empathy },
	},
	{
		cues: ["for free|free (?:work|labou?r)|for exposure"],
		isFallback: true,
		slots: { action: "do this for free", empathy: "costs add up" },
	},
	{ cues: [`help(?: ${THEM})?(?: out)?`], isFallback: true, slots: { action: "help" } },
];
