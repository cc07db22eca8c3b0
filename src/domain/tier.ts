export const TIERS = ["cold", "neutral", "warm"] as const;

export type Tier = (typeof TIERS)[number];

/** One reply text per tier. */
export type ReplySet = Record<Tier, string>;

export const MAX_REPLY_LENGTH = 600;
