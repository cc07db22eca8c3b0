import type { Situation } from "../catalog-entry";
import { LENDING_SITUATIONS } from "./lending";

const THEIR = "(?:her|his|their|your|the)(?: \\w+)?";
const THEM = "(?:her|him|them|you|person)";
const LOOK_AFTER = "(?:watch(?:ing)?|look(?:ing)? after|mind(?:ing)?|tak(?:e|ing) care of)";
const CHILDREN = "(?:kids?|child|children|baby|toddler|son|daughter|twins|boys|girls|grandkids)";
const RIDE_SLOTS = {
	empathy: "getting around can be a hassle",
	wish: "you find another way there",
};

export const FAVORS: readonly Situation[] = [
	...LENDING_SITUATIONS,
	{
		cues: [
			`help(?:ing)?(?: ${THEM})?(?: to)? mov(?:e|ing)(?: house)?(?! (?:an?|the|her|his|their|your|some|past|forward|on(?! \\w+day))\\b)`,
			`help(?:ing)? with ${THEIR} move`,
		],
		slots: { action: "help with the move", empathy: "moving is a lot", wish: "it goes smoothly" },
	},
	{
		cues: [`(?:${LOOK_AFTER}|baby ?sit|feed) ${THEIR} (dogs?|cats?|puppy|kitten|pets?|rabbit)`],
		slots: { action: "look after your {capture}", empathy: "good pet care is hard to find" },
	},
	{
		cues: ["(dog|cat|pet|house) ?sit(?:ting|ter)?"],
		slots: { action: "{capture}-sit", empathy: "it’s hard to find someone you trust" },
	},
	{ cues: [`walk(?:ing)? ${THEIR} (dogs?)`], slots: { action: "walk your {capture}" } },
	{
		cues: [
			`baby ?sit(?:ting|ter)?(?: ${THEIR} ${CHILDREN})?|(?:free|unpaid) (?:childcare|nanny|daycare)`,
			`${LOOK_AFTER} ${THEIR} ${CHILDREN}`,
		],
		slots: { action: "babysit", empathy: "childcare is hard to juggle" },
	},
	{
		cues: [`school (?:run|pick ?up|drop off)s?|${CHILDREN}(?: up)? (?:to|from) school`],
		slots: { action: "do the school run", empathy: "school days are a juggle" },
	},
	{
		cues: [`(?:ride|lift|${THEM}(?: up| off)?) (?:to|from|at) the airport|airport (?:run|ride)s?`],
		slots: { action: "do the airport run", empathy: "travel days are stressful" },
	},
	{
		cues: ["(?:a|another)(?: free)? (ride|lift)"],
		slots: { ...RIDE_SLOTS, action: "give you a {capture}" },
	},
	{ cues: ["(rides|lifts)"], slots: { empathy: RIDE_SLOTS.empathy, action: "give you {capture}" } },
	{
		cues: [
			`driv(?:e|ing) ${THEM}(?= (?:to|home|around|everywhere|back|there|on|tomorrow)\\b)`,
			`${THEIR} (?:taxi|chauffeur|uber|driver)`,
		],
		slots: { empathy: RIDE_SLOTS.empathy, action: "drive you" },
	},
	{
		cues: [`(?:fix(?:ing)?|repair|look at) ${THEIR} (car|computer|laptop|phone|printer|bike|sink)`],
		slots: { action: "fix your {capture}", empathy: "it’s a pain when things stop working" },
	},
	{
		cues: [
			`(?:do|doing|write|writing|edit|proofread|build|design|with) (?:${THEIR}|${THEM} an?) (taxes|tax return|homework|essay|thesis|assignment|resume|cover letter|application|paperwork|website|logo)`,
		],
		slots: { action: "help with your {capture}" },
	},
	{
		cues: [`(?:photograph(?:ing)?|shoot(?:ing)?) ${THEIR} (wedding|party|event)`],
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
		slots: { action: "help with the painting" },
	},
	{
		cues: [`clean(?:ing)?(?: out)? ${THEIR} (?:house|flat|apartment|garage|place)`],
		slots: { action: "help with the cleaning" },
	},
	{ cues: [`mow(?:ing)? ${THEIR} (?:lawn|grass|yard)`], slots: { action: "mow your lawn" } },
	{
		cues: [`(?:assembl\\w+|build|put together) ${THEIR} (furniture|wardrobe|bed|shelves)`],
		slots: { action: "put your {capture} together" },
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
		cues: ["for free|free (?:work|labou?r)|for exposure"],
		isFallback: true,
		slots: { action: "do this for free", empathy: "costs add up" },
	},
	{ cues: [`help(?: ${THEM})?(?: out)?`], isFallback: true, slots: { action: "help" } },
];
