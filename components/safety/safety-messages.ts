import type { SafetyConcern } from "@/src/safety/detect-safety-concern";

export const SAFETY_MESSAGES: Record<SafetyConcern, { title: string; description: string }> = {
	self_harm: {
		title: "That sounds really heavy",
		description:
			"If you’re thinking about hurting yourself, you deserve more than a well-worded text. Someone will listen, right now.",
	},
	abuse: {
		title: "Your safety comes first",
		description:
			"If someone frightens or hurts you, a boundary can provoke them. Not replying at all is fine. You can talk it through with someone first.",
	},
};
