export const SAFETY_CONCERNS = ["self_harm", "abuse"] as const;

export type SafetyConcern = (typeof SAFETY_CONCERNS)[number];
