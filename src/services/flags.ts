import { getAppConfig } from "./app-config";

export interface Flags {
	getDailyRewriteLimit(): number;
}

export const appConfigFlags: Flags = {
	getDailyRewriteLimit: () => getAppConfig().dailyRewriteLimit,
};
