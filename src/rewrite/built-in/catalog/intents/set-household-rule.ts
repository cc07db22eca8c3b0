import type { CatalogEntry } from "../catalog-entry";
import { BELONGING } from "../lexicons/belongings";

const TAKING_VERBS =
	"(?:takes?|taking|took|borrow\\w*|uses?|using|used|wears?|wearing|wore|steal\\w*|stole)";
const FOODS = "food|leftovers|groceries|snacks|lunch|milk|coffee|yogh?urts?|eggs|cereal|beer|wine";

export const SET_HOUSEHOLD_RULE: CatalogEntry = {
	slots: {
		request: "be more considerate of my space and my things",
		rule: "take more care with shared space and with what’s mine",
	},
	situations: [
		{
			cues: [
				`(?:${TAKING_VERBS}|drinks?|drinking|drank|finish\\w*|hands off)(?: all| all of)? my(?: \\w+)? (?:${FOODS})`,
				"(?<!(?:dog|puppy|cat) )(?:eats?|eating|ate)(?: up)?(?: all| all of)? my",
			],
			slots: {
				request: "check with me before you have any of my food or drinks",
				rule: "leave my food and drinks for me",
			},
		},
		{
			cues: [
				"(?:park|block)\\w*(?: \\w+){0,3} (?:my|our) (driveway|(?:parking )?(?:spot|space)|garage)",
				"my (parking (?:spot|space))",
			],
			slots: { request: "keep my {capture} clear", rule: "leave my {capture} free for me" },
		},
		{
			cues: [`${TAKING_VERBS} my ${BELONGING}(?!,| and my)`],
			slots: {
				request: "get my okay before you borrow my {capture}",
				rule: "check with me before using my {capture}",
			},
		},
		{
			cues: [
				`${TAKING_VERBS}(?: all| up)? my(?: \\w+)? (?:stuff|things|shit|shampoo|makeup|skincare|towels?|razor|mug|stapler)`,
				"leave my (?:stuff|things|shit) alone|(?:hands off|touch\\w*) my(?! food)",
			],
			slots: {
				request: "get my okay before you use my things",
				rule: "check with me before borrowing anything of mine",
			},
		},
		{
			cues: ["dishes|(?:dirty|crusty) (?:plates|pans)|washing up"],
			exclusions: ["laundry|trash|rubbish|garbage|socks|towels|bathroom"],
			slots: { request: "wash your dishes after you use them", rule: "keep on top of your dishes" },
		},
		{
			cues: [
				"nois[ey]|loud(?:ly)?|blast\\w+(?: \\w+)? (?:music|tv)|blaring|full volume|bass|stomping|bark(?:s|ed|ing)",
			],
			slots: { request: "keep the noise down", rule: "keep things quieter" },
		},
		{
			cues: ["smok(?:es?|ed|ing)(?! alarm| detector)"],
			slots: { request: "keep smoke away from my space", rule: "smoke somewhere else" },
		},
		{
			cues: [
				"(?:people|friends|guests|strangers|randoms|boyfriend|girlfriend|bf|gf)(?: is| are| stays?| sleeps?)?(?: always)? (?:over|round)|(?:throws?|throwing|threw)(?: a)? part(?:y|ies)",
			],
			slots: {
				request: "check with me before having people over",
				rule: "talk to me first about guests",
			},
		},
		{
			cues: ["dogs?(?: \\w+){0,2} (?:poo|crap|shit)\\w*"],
			slots: { request: "clean up after your dog", rule: "pick up after your dog" },
		},
		{
			cues: ["chores?|housework|rota|lifts? a finger"],
			slots: { request: "do your share of the chores", rule: "take on your part of the housework" },
		},
		{
			cues: ["doors?(?: \\w+)? unlocked|lock the(?: front)? door"],
			slots: { request: "lock the door behind you", rule: "make sure the door is locked" },
		},
		{
			cues: ["thermostat"],
			slots: {
				request: "check with me before changing the thermostat",
				rule: "talk to me before you adjust the thermostat",
			},
		},
		{
			cues: [
				"mess|messy|filthy?|pigsty|slob|dirty|crumbs|dishes|maid|clean(?:s|ing)? up|never cleans?|trash|rubbish|garbage|on the floor",
			],
			isFallback: true,
			slots: { request: "clean up after yourself", rule: "do your part to keep things clean" },
		},
	],
	templates: {
		cold: [
			"Please {request}.",
			"I need you to {rule}.",
			"From now on, {request}.",
			"Please {rule}.",
			"I’m asking you to {request}.",
			"I expect you to {rule}.",
			"I need you to {request}, starting now.",
		],
		neutral: [
			"I know we all have our own habits. I do need you to {rule}. Thanks.",
			"There’s one thing I’d like to sort out: please {request}. It would make a real difference.",
			"You may not have noticed that this affects me. Please {rule}. I’d appreciate it.",
			"I’d rather mention this than let it build up. I need you to {request}. Thanks for understanding.",
			"It might seem minor, but it matters to me. Please {rule} from now on.",
			"I’d like things to run smoothly for both of us. For that, I need you to {request}. Thank you.",
			"I realize we may see this differently. Even so, I’m asking you to {rule}. That would help a lot.",
		],
		warm: [
			"I know you’re not doing it to bother me. It does get to me, though, so I need you to {rule}. I’m bringing it up because I want us to get along.",
			"I know it’s easy to lose track of these things when life is busy. Please {request}. It would mean a lot, and I’d really appreciate the effort.",
			"This is a bit awkward to raise, and I don’t want it to become a sore spot. I need you to {rule}. Thank you for hearing me out.",
			"I’m sure I have habits that take some patience too. This one matters to me, so please {request}. I’d like us both to feel comfortable here.",
			"You may not realize how much this affects my day, so I wanted to say it kindly. I need you to {rule}. I’d be really grateful.",
			"I know nobody enjoys getting a message like this. I’m just asking you to {request}. Being on good terms with you is important to me.",
			"I understand it may not feel like a big deal from your side. It is for me, so please {rule}. I’d much rather talk about it than quietly stew.",
		],
	},
};
