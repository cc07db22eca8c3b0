import type { CatalogEntry } from "../catalog-entry";

export const REPEAT_REFUSAL: CatalogEntry = {
	templates: {
		cold: [
			"My answer is still no.",
			"I’ve given you my answer. Please stop asking.",
			"I said no, and that hasn’t changed.",
			"My decision is final. Please don’t ask again.",
			"It’s still a no. I won’t be discussing it further.",
			"I’m not going to change my mind.",
			"The answer is the same. Please let it go.",
		],
		neutral: [
			"I understand you’d like a different answer. Mine hasn’t changed, so please don’t keep asking.",
			"I’ve heard your reasons, and it’s still a no. I’d appreciate it if we could leave it there.",
			"I know this isn’t what you wanted. My decision stands, and I’d like us to move on.",
			"I did think about it before I answered. It’s still no, and asking again won’t change that. Thanks for respecting it.",
			"I don’t want to give you the impression that this is still open. I’ve decided, and the answer is no.",
			"I realize you feel strongly about this. My answer is the same as before, so let’s put it to rest.",
			"We see this differently, and that’s okay. I’ve said no, and I need you to accept that.",
		],
		warm: [
			"I know you’re disappointed, and I can see how much you want this. My answer hasn’t changed. I’d really like us to leave it there and not let it come between us.",
			"I understand why you keep coming back to it, and I have listened. It’s still a no. It would mean a lot to me if you could accept that.",
			{
				personal:
					"I know no is hard to hear, and I don’t enjoy repeating it. My decision stands. I’m saying no to this, and I still care about you.",
				work: "I know no is hard to hear, and I don’t enjoy repeating it. My decision stands. I’m saying no to this, and I still value working with you.",
			},
			"I can tell this is important to you, so I didn’t answer lightly. It’s still no, and I need you to stop asking. Thank you for respecting that, even if you don’t agree.",
			"It’s okay to be frustrated with me about this. I’m not going to change my mind, and I don’t want to give you false hope. I’d like things to be good between us all the same.",
			"I appreciate that you see it differently, and you’ve made your case. The answer is still no. I’d much rather we moved on than kept going in circles.",
			"I realize you were hoping I’d come around. I haven’t, and I’m asking you to let it rest. I’m being this clear because I respect you.",
		],
	},
};
