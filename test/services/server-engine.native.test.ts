import { Platform } from "react-native";
import { createServerEngine } from "@/src/rewrite/server/create-server-engine";

// Babel inlines process.env.EXPO_OS, so this test needs the iOS and Android projects.
test("the server engine sends Cache-Control: no-store on iOS only", async () => {
	const fetchMock = jest.fn(async () => ({ ok: false, status: 500, text: async () => "" }));
	globalThis.fetch = fetchMock;
	const engine = createServerEngine({ url: "http://localhost", model: "test-model" });

	await expect(engine.rewrite("No")).rejects.toMatchObject({ kind: "server_error" });

	const expectedHeader = Platform.select({ ios: "no-store" });
	expect(fetchMock.mock.calls[0][1].headers["Cache-Control"]).toBe(expectedHeader);
});
