import Constants from "expo-constants";
import * as z from "zod/v4";

const appConfigSchema = z.object({
	dailyRewriteLimit: z.int().positive().default(5),
	proProductId: z.string().min(1),
});

/** Reads the `extra` section of app.json. */
export function getAppConfig(): z.infer<typeof appConfigSchema> {
	return appConfigSchema.parse(Constants.expoConfig?.extra);
}
