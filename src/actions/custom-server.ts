import { generateReplies } from "@/src/rewrite/generate-replies";
import { createServerEngine } from "@/src/rewrite/server/create-server-engine";
import type { ServerConfig } from "@/src/rewrite/server/server-config";
import type { ActionContext } from "./action-context";
import { getSettings, updateSettings } from "./settings";

const CONNECTION_TEST_VENT = "They invited me to dinner again and I would rather stay home.";

export async function getCustomServer(context: ActionContext): Promise<ServerConfig | null> {
	const { serverUrl, serverModel } = await getSettings(context);
	if (serverUrl === null || serverModel === null) return null;
	return {
		url: serverUrl,
		model: serverModel,
		apiKey: await context.secureStorage.getSecret("server-api-key"),
	};
}

/** Stores config and selects the server engine. */
export async function saveCustomServer(
	context: ActionContext,
	{ url, model, apiKey }: ServerConfig,
): Promise<void> {
	// In this order, an interruption never pairs one server's key with another server's address.
	await context.secureStorage.deleteSecret("server-api-key");
	await updateSettings(context, { serverUrl: url, serverModel: model, preferredEngine: "server" });
	if (apiKey !== null) await context.secureStorage.setSecret("server-api-key", apiKey);
}

/** Deselects the server engine, so that vents do not move to the build's server unasked. */
export async function removeCustomServer(context: ActionContext): Promise<void> {
	const { preferredEngine } = await getSettings(context);
	await updateSettings(context, {
		serverUrl: null,
		serverModel: null,
		preferredEngine: preferredEngine === "apple" ? "apple" : "built-in",
	});
	await context.secureStorage.deleteSecret("server-api-key");
}

/** Rewrites a fixed sample, which costs no rewrite. Rejects with a RewriteError. */
export async function testServerConnection(
	context: ActionContext,
	config: ServerConfig,
): Promise<void> {
	await generateReplies({
		text: CONNECTION_TEST_VENT,
		label: null,
		region: context.getRegion(),
		engine: { id: "server", service: createServerEngine(config) },
		generation: 1,
	});
}
