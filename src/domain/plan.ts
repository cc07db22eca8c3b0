import { millisecondsInWeek } from "date-fns/constants";
import type { Settings } from "./settings";

export const FREE_HISTORY_LIMIT = 10;
export const FREE_INTENT_CHANGE_LIMIT = 3;

export type Plan = { isPro: boolean; dailyLimit: number; glazeCount: number };

/** Every successful store check writes the cache, so the cache is also the live status. */
export function hasProStatus(
	{ proCached, proCheckedAt }: Pick<Settings, "proCached" | "proCheckedAt">,
	now: Date,
): boolean {
	if (!proCached || proCheckedAt === null) return false;
	const cacheAgeMs = now.getTime() - Date.parse(proCheckedAt);
	return cacheAgeMs >= 0 && cacheAgeMs < millisecondsInWeek;
}

export function getRemainingRewriteCount({ isPro, dailyLimit, glazeCount }: Plan): number {
	return isPro ? Number.POSITIVE_INFINITY : Math.max(0, dailyLimit - glazeCount);
}
