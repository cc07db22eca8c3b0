import type { CatalogEntry } from "../catalog-entry";

export const REQUEST_TIME_ALONE: CatalogEntry = {
	templates: {
		cold: [
			"I need some time to myself.",
			"I’m taking some time on my own. Please give me room.",
			"I need some space for now.",
			"Please give me some time alone.",
			"I’m going to keep to myself for a bit.",
			"I need a little quiet time. Please let me have it.",
			"I’m taking a breather. Please don’t press me.",
		],
		neutral: [
			"I wanted to let you know that I’m taking a bit of time on my own. It isn’t permanent. Thanks for understanding.",
			"I know you’d like more of my time. Right now I need some of it to myself, and I’d appreciate your patience.",
			"If I seem quiet, it’s because I need some time alone. There’s nothing you need to do except give me a little room.",
			"I’d rather tell you than just go quiet: I need some space for a bit. Thanks for respecting that.",
			"I realize the timing may not suit you. I need some time by myself to recharge, and I appreciate you giving me that.",
			"I do better when I get some time alone, and I need some now. Please don’t read too much into it.",
			"I understand you might want to talk. For the moment I need to be on my own. Thanks for bearing with me.",
		],
		warm: [
			{
				personal:
					"I know it can be worrying when someone asks for space. I just need a bit of time on my own. You matter to me, and that isn’t changing.",
				work: "I know it can be worrying when someone asks for space. I just need a bit of time on my own. I value working with you, and that isn’t changing.",
			},
			{
				personal:
					"It means a lot that you want to spend time with me. Right now I need some quiet time to myself. I’m better company when I’ve had it, so thank you for being patient.",
				work: "I appreciate that you like to check in. Right now I need some quiet time to myself. I’m better company when I’ve had it, so thank you for being patient.",
			},
			"I don’t want you to feel shut out, so I’m telling you what’s going on. I need some time alone to recharge. It’s a pause, and nothing more than that.",
			"I know we don’t always need the same amount of company, and that’s okay. I need a little time by myself. Giving me that is one of the kindest things you could do.",
			"This might not be easy to hear, and I don’t mean it to hurt. I need some space for a little while. I’m asking because I want things to be good between us.",
			"I realize my being quiet can be confusing. I’m running low, and time on my own is how I get back to myself. Thank you for giving me room, it means a lot.",
			"I appreciate you, and I’d like to be honest with you. I need a bit of time alone right now. Please don’t take it as me pulling away for good.",
		],
	},
};
