import { type EngineId, selectEngine } from "@/src/domain/engine";
import type { AppleEngine } from "@/src/rewrite/apple/create-apple-engine";
import { createBuiltInEngine } from "@/src/rewrite/built-in/create-built-in-engine";
import type { Engine } from "@/src/rewrite/generate-replies";
import { createServerEngine } from "@/src/rewrite/server/create-server-engine";
import type { ActionContext } from "./action-context";
import { getCustomServer } from "./custom-server";
import { getSettings } from "./settings";

export type EngineStatus = {
	selectedEngineId: EngineId;
	/** The best available engine that keeps the vent on the phone. */
	onDeviceEngineId: EngineId;
	/** The server in use: the user's own, else the build's. */
	server: { host: string; isCustom: boolean } | null;
	appleAvailability: ReturnType<AppleEngine["getAvailability"]>;
};

export async function getEngineStatus(context: ActionContext): Promise<EngineStatus> {
	const { preferredEngine, serverUrl } = await getSettings(context);
	const url = serverUrl ?? context.defaultServer?.url;
	const appleAvailability = context.appleEngine.getAvailability();
	const availability = {
		server: url !== undefined,
		apple: appleAvailability === "available",
		"built-in": true,
	};
	return {
		selectedEngineId: selectEngine(preferredEngine, availability),
		onDeviceEngineId: selectEngine(null, { ...availability, server: false }),
		server: url === undefined ? null : { host: new URL(url).host, isCustom: serverUrl !== null },
		appleAvailability,
	};
}

export async function loadEngine(context: ActionContext, id: EngineId): Promise<Engine> {
	if (id === "built-in") return { id, service: createBuiltInEngine() };
	if (id === "apple") return { id, service: context.appleEngine };

	const customServer = await getCustomServer(context);
	const service = customServer ? createServerEngine(customServer) : context.defaultServer?.service;
	if (!service) throw new Error('Engine "server" was requested, but no server is configured');
	return { id, service };
}
