import { selectUsageCount } from "@/src/database/usage-queries";
import { hasProStatus, type Plan } from "@/src/domain/plan";
import type { ActionContext } from "./action-context";
import { getSettings } from "./settings";

/** Answers from the cache and never waits on the store. */
export async function isProUser(context: ActionContext): Promise<boolean> {
	return hasProStatus(await getSettings(context), context.getCurrentTime());
}

export async function getPlan(context: ActionContext): Promise<Plan> {
	return {
		isPro: await isProUser(context),
		dailyLimit: context.flags.getDailyRewriteLimit(),
		glazeCount: await context.database.read((session) =>
			selectUsageCount(session, context.getCurrentTime()),
		),
	};
}
