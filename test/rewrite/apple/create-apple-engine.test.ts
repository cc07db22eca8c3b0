import { buildPromptMessages, REPLY_SET_JSON_SCHEMA } from "@/src/rewrite/model-prompt";
import { VALID_REPLIES } from "@/test/support/chat-server";

const IOS_26 = { OS: "ios", Version: "26.0.1" };
const IOS_18 = { OS: "ios", Version: "18.6" };
const ANDROID = { OS: "android", Version: 36 };

function loadEngine(platform) {
	const model = {
		isAvailable: jest.fn().mockReturnValue(true),
		generateText: jest
			.fn()
			.mockResolvedValue([{ type: "text", text: JSON.stringify(VALID_REPLIES) }]),
	};
	const loadPackage = jest.fn(() => ({ AppleFoundationModels: model }));
	jest.resetModules();
	jest.doMock("react-native", () => ({ Platform: platform }));
	jest.doMock("@react-native-ai/apple", loadPackage);
	const { createAppleEngine } = require("@/src/rewrite/apple/create-apple-engine");
	return { engine: createAppleEngine(), model, loadPackage };
}

test.each([
	[IOS_26, "available"],
	[IOS_18, "unsupported_os_version"],
	[ANDROID, "unsupported_platform"],
])("the availability on %j is %s", (platform, expected) => {
	expect(loadEngine(platform).engine.getAvailability()).toBe(expected);
});

test("the availability follows the system setting", () => {
	const { engine, model } = loadEngine(IOS_26);
	model.isAvailable.mockReturnValueOnce(false);
	expect([engine.getAvailability(), engine.getAvailability()]).toEqual([
		"unavailable",
		"available",
	]);
});

test("the package never loads on Android", async () => {
	const { engine, loadPackage } = loadEngine(ANDROID);
	engine.getAvailability();
	await expect(engine.rewrite("No.")).rejects.toMatchObject({ kind: "unreachable" });
	expect(loadPackage).not.toHaveBeenCalled();
});

test("parses the structured output", async () => {
	expect(await loadEngine(IOS_26).engine.rewrite("No.")).toEqual(VALID_REPLIES);
});

test("requests sampled, structured output for the shared prompt", async () => {
	const { engine, model } = loadEngine(IOS_26);
	const options = { intent: "decline_loan", isIntentConfirmed: true };
	await engine.rewrite("No.", options);
	// The native module samples greedily without topP, and throws if topK is set as well.
	expect(model.generateText).toHaveBeenCalledWith(buildPromptMessages("No.", options), {
		schema: REPLY_SET_JSON_SCHEMA,
		temperature: expect.any(Number),
		topP: expect.any(Number),
		maxTokens: expect.any(Number),
	});
});

test("a native rejection is a refusal", async () => {
	const { engine, model } = loadEngine(IOS_26);
	model.generateText.mockRejectedValue(Object.assign(new Error("Guardrail"), { code: "AppleLLM" }));
	await expect(engine.rewrite("No.")).rejects.toMatchObject({ kind: "refused" });
});

test("a response without a text part is malformed", async () => {
	const { engine, model } = loadEngine(IOS_26);
	model.generateText.mockResolvedValue([]);
	await expect(engine.rewrite("No.")).rejects.toMatchObject({ kind: "malformed" });
});
