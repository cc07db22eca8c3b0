import type { Situation } from "../catalog-entry";
import { BELONGING } from "./belongings";

const TAKING_VERBS =
	"(?:takes?|taking|took|borrow\\w*|uses?|using|used|wears?|wearing|wore|steal\\w*|stole)";
const FOODS = "food|leftovers|groceries|snacks|lunch|yogh?urts?|eggs|cereal|bread|cheese";
const GROCERY_EMPATHY = "it’s tempting when it’s right there";
const BORROWING_EMPATHY = "it’s handy to grab what’s there";
const CHORE_EMPATHY = "chores are no fun after a long day";

export const HOUSEHOLD_RULES: readonly Situation[] = [
	{
		cues: [
			`(?:${TAKING_VERBS}|finish\\w*|hands off)(?: all| all of)? my(?: \\w+)? (?:${FOODS})`,
			"(?<!(?:dog|puppy|cat) )(?:eats?|eating|ate)(?: up)?(?: all| all of)? my(?! (?:time|money|savings|data|day|evenings?|weekends?|words|head|soul)\\b)",
		],
		slots: {
			request: "ask before you take my food",
			rule: "stop eating my food",
			empathy: GROCERY_EMPATHY,
		},
	},
	{
		cues: [
			`(?:${TAKING_VERBS}|drinks?|drinking|drank|finish\\w*)(?: all| all of)? my(?: \\w+)? (milk|coffee|beer|wine|juice|soda)`,
		],
		slots: {
			request: "ask before you take my {capture}",
			rule: "stop drinking my {capture}",
			empathy: GROCERY_EMPATHY,
		},
	},
	{
		cues: [
			"(?:park|block)\\w*(?: \\w+){0,3} (?:my|our) (driveway|(?:parking )?(?:spot|space)|garage)",
			"my (parking (?:spot|space))",
		],
		slots: {
			request: "keep my {capture} clear",
			rule: "park somewhere else",
			empathy: "parking is a pain",
		},
	},
	{
		cues: [`${TAKING_VERBS} my ${BELONGING}(?!,| and my)`],
		slots: {
			request: "ask before you borrow my {capture}",
			rule: "check with me before using my {capture}",
			empathy: BORROWING_EMPATHY,
		},
	},
	{
		cues: [
			`${TAKING_VERBS}(?: all| up)? my(?: \\w+)? (?:stuff|things|shit|shampoo|makeup|skincare|towels?|razor|mug|stapler)`,
			"leave my (?:stuff|things|shit) alone|(?:hands off|touch\\w*) my(?! food)",
		],
		slots: {
			request: "ask before you use my things",
			rule: "check with me before using my stuff",
			empathy: BORROWING_EMPATHY,
		},
	},
	{
		cues: [
			"dishes|(?:dirty|crusty) (?:plates|pans)|(?:pans|plates|pots) (?:soaking|in the sink)|washing up|sink(?: \\w+){0,2} full",
		],
		exclusions: ["laundry|trash|rubbish|garbage|socks|towels|bathroom"],
		slots: {
			request: "wash your dishes the same day",
			rule: "do your dishes",
			empathy: CHORE_EMPATHY,
		},
	},
	{
		cues: [
			"nois[ey]|(?<!\\bout )loud(?:ly)?|blast\\w+(?: \\w+)? (?:music|tv)|blaring|full volume|bass|drums|drumming|stomping|(?:screaming|yelling|shouting) (?:until|till|all night)|bark(?:s|ed|ing)",
		],
		slots: {
			request: "keep the noise down",
			rule: "keep it down",
			empathy: "it’s hard to tell how far sound carries",
		},
	},
	{
		cues: [
			"(?<!(?:up in|blowing) )smok(?:es?|ed|ing)(?! alarm| detector| salmon| cheese| ham| meat| paprika| hot| gun)|(?<=(?:of|like) )weed|weed smell",
		],
		exclusions: ["burn(?:s|t|ed|ing)|oven|toast|grill|bbq|barbecue|bonfire"],
		slots: {
			request: "take the smoking somewhere else",
			rule: "smoke somewhere else",
			empathy: "it’s hard to tell how far the smell travels",
		},
	},
	{
		cues: [
			"(?:people|friends|guests|strangers|randoms|boyfriend|girlfriend|bf|gf)(?: is| are| stays?| sleeps?)?(?: always)? (?:over|round)|(?:throws?|throwing|threw)(?: a)? part(?:y|ies)",
			"(?:boyfriend|girlfriend|bf|gf)(?: \\w+)? (?:lives here|moved in)",
		],
		slots: {
			request: "check with me before having people over",
			rule: "ask me before you have people over",
			empathy: "it’s your home too",
		},
	},
	{
		cues: ["dogs?(?: \\w+){0,2} (?:poo|crap|shit)\\w*"],
		slots: { request: "clean up after your dog", rule: "pick up after your dog" },
	},
	{
		cues: ["chores?|housework|rota|lifts? a finger"],
		slots: {
			request: "do your share of the chores",
			rule: "pitch in more around the house",
			empathy: CHORE_EMPATHY,
		},
	},
	{
		cues: [
			"tak\\w+ out the (trash|garbage|rubbish|bins?|recycling)|the (trash|garbage|rubbish|bins?|recycling) out",
		],
		slots: {
			request: "take your turn with the {capture}",
			rule: "take the {capture} out",
			empathy: CHORE_EMPATHY,
		},
	},
	{
		cues: ["(towels|clothes|socks) (?:on|all over) the (?:\\w+ )?floor"],
		slots: {
			request: "keep your {capture} off the floor",
			rule: "pick up your {capture}",
			empathy: "it’s easy to forget",
		},
	},
	{
		cues: ["in the (?:washer|dryer|washing machine)"],
		slots: {
			request: "move your laundry when it’s done",
			rule: "take your laundry out when it’s done",
			empathy: "it’s easy to forget",
		},
	},
	{
		cues: ["doors?(?: \\w+)? unlocked|lock the(?: front)? door"],
		slots: {
			request: "lock the door behind you",
			rule: "keep the door locked",
			empathy: "it’s easy to forget",
		},
	},
	{
		cues: ["(?:leaves?|leaving|left)(?: \\w+){1,2} lights? on"],
		slots: {
			request: "turn the lights off when you leave",
			rule: "turn the lights off",
			empathy: "it’s easy to forget",
		},
	},
	{
		cues: ["thermostat"],
		slots: {
			request: "check with me before changing the thermostat",
			rule: "ask before you change the thermostat",
		},
	},
	{
		cues: [
			"(?<!(?:im|i am) a )mess(?! with| around| up)|messy|(?:filthy?|dirty)(?! looks?| jokes?| mouth)|pigsty|slob|crumbs|dishes|maid(?! of)",
			"clean(?:s|ing)? up|never cleans?|(?<!(?:like|talks?|talking) )(?:trash|rubbish|garbage)(?! talk)|on the floor|hairs? in the (?:drain|sink|shower)|mou?ldy",
		],
		isFallback: true,
		slots: {
			request: "clean up after yourself",
			rule: "help keep the place clean",
			empathy: CHORE_EMPATHY,
		},
	},
];
