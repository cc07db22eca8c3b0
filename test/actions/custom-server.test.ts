import { readFileSync } from "node:fs";
import {
	getCustomServer,
	removeCustomServer,
	saveCustomServer,
	testServerConnection,
} from "@/src/actions/custom-server";
import { getEngineStatus } from "@/src/actions/engines";
import { startChatServer } from "@/test/support/chat-server";
import { app, countRemainingRewrites } from "./test-app";

const CONFIG = { url: "https://first.example/chat/completions", model: "m", apiKey: "secret-key" };

beforeEach(() => saveCustomServer(app.context, CONFIG));

test("a saved server replaces the build's server", async () => {
	expect(await getEngineStatus(app.context)).toMatchObject({
		selectedEngineId: "server",
		server: { host: "first.example", isCustom: true },
	});
});

test("the API key is stored outside the database", async () => {
	expect(await getCustomServer(app.context)).toEqual(CONFIG);
	expect(readFileSync(app.databasePath).includes(CONFIG.apiKey)).toBe(false);
});

test("a new server does not inherit the previous API key", async () => {
	const config = { ...CONFIG, url: "https://second.example/chat/completions", apiKey: null };
	await saveCustomServer(app.context, config);
	expect(await getCustomServer(app.context)).toEqual(config);
});

test("removing the server does not select the build's server", async () => {
	await removeCustomServer(app.context);
	expect((await getEngineStatus(app.context)).selectedEngineId).toBe("built-in");
});

test("removing the server deletes its API key", async () => {
	await removeCustomServer(app.context);
	expect(await app.context.secureStorage.getSecret("server-api-key")).toBeNull();
});

test("a connection test costs no rewrite", async () => {
	const server = await startChatServer();
	await testServerConnection(app.context, server.config).finally(server.close);
	expect(server.requests).toHaveLength(1);
	expect(await countRemainingRewrites()).toBe(5);
});
