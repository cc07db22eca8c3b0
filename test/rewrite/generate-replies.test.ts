import { createBuiltInEngine } from "@/src/rewrite/built-in/create-built-in-engine";
import { generateReplies } from "@/src/rewrite/generate-replies";
import { rankIntents } from "@/src/rewrite/intent-ranking/rank-intents";
import { RewriteError } from "@/src/rewrite/rewrite-error";
import { VALID_REPLIES } from "@/test/support/chat-server";

const VENT = { text: "Dana keeps asking to borrow money from dana@example.com", label: "Dana" };
const MALFORMED_REPLIES = { cold: "No." };

const rewrite = jest.fn();

beforeEach(() => {
	jest.useFakeTimers();
	rewrite.mockReset().mockResolvedValue(VALID_REPLIES);
});

afterEach(() => jest.useRealTimers());

function runPipeline({ engineId = "server", ...overrides } = {}) {
	const engine = { id: engineId, service: { rewrite } };
	return generateReplies({ ...VENT, region: "US", engine, generation: 1, ...overrides });
}

/** The engine ignores its signal. */
function delayOutput(output, delayMs) {
	rewrite.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, delayMs, output)));
}

describe("the engine request", () => {
	test("has the anonymized text and the classifier's unconfirmed intent", async () => {
		await runPipeline({ generation: 3 });
		expect(rewrite).toHaveBeenCalledWith("[PERSON] keeps asking to borrow money from [EMAIL]", {
			signal: expect.any(AbortSignal),
			intent: rankIntents(VENT).selectedIntent,
			isIntentConfirmed: false,
			relationship: "personal",
			generation: 3,
		});
	});

	test("has the intent that the user confirmed", async () => {
		await runPipeline({ confirmedIntent: "leave_group" });
		expect(rewrite.mock.calls[0][1]).toMatchObject({
			intent: "leave_group",
			isIntentConfirmed: true,
		});
	});

	test("has the relationship of the raw label", async () => {
		await runPipeline({ text: "My boss is impossible", label: "my boss" });
		expect(rewrite.mock.calls[0][1].relationship).toBe("work");
	});
});

describe("the result", () => {
	test("has the confirmed intent beside the classifier's ranking", async () => {
		expect(await runPipeline({ confirmedIntent: "leave_group" })).toMatchObject({
			intent: "leave_group",
			topIntents: rankIntents(VENT).topIntents,
		});
	});

	test("has restored placeholders", async () => {
		rewrite.mockResolvedValue({ ...VALID_REPLIES, cold: "[PERSON], stop using [EMAIL]." });
		expect((await runPipeline()).replies.cold).toBe("Dana, stop using dana@example.com.");
	});

	test("keeps a placeholder that the user typed", async () => {
		rewrite.mockResolvedValue({ ...VALID_REPLIES, cold: "[PERSON_2], I'm not [PERSON]." });
		const { replies } = await runPipeline({ text: "Dana called me [PERSON]" });
		expect(replies.cold).toBe("Dana, I'm not [PERSON].");
	});

	test("can have a reply of 600 code points", async () => {
		const replies = { ...VALID_REPLIES, warm: "💛".repeat(600) };
		rewrite.mockResolvedValue(replies);
		expect((await runPipeline()).replies).toEqual(replies);
	});

	test.each(["😡😡😡", "אני לא יכולה יותר", "もう無理です", "[PERSON] [x] $&", "\uD83D"])(
		"of the built-in engine has three distinct replies for %j",
		async (text) => {
			const engine = { id: "built-in", service: createBuiltInEngine() };
			const { replies } = await runPipeline({ text, label: "(.*", engine });
			expect(new Set(Object.values(replies)).size).toBe(3);
		},
	);
});

describe("malformed output", () => {
	test("is replaced by the output of the retry", async () => {
		rewrite.mockResolvedValueOnce(MALFORMED_REPLIES);
		expect((await runPipeline()).replies).toEqual(VALID_REPLIES);
	});

	test.each([
		["null", null],
		["a tier that is not a string", { ...VALID_REPLIES, cold: 1 }],
		[
			"a reply that is too long once restored",
			{ ...VALID_REPLIES, warm: "[EMAIL]".padEnd(600, "!") },
		],
	])("includes %s", async (_description, output) => {
		rewrite.mockResolvedValue(output);
		await expect(runPipeline()).rejects.toMatchObject({ kind: "malformed" });
	});
});

test("an unexpected error becomes a RewriteError without its message", async () => {
	rewrite.mockRejectedValue(new TypeError(VENT.text));
	await expect(runPipeline()).rejects.toMatchObject({
		kind: "server_error",
		message: expect.not.stringContaining("Dana"),
	});
});

describe("the timeout", () => {
	test("allows output that arrives just before 20 s", async () => {
		delayOutput(VALID_REPLIES, 19_999);
		const result = runPipeline();
		await jest.runAllTimersAsync();
		expect((await result).replies).toEqual(VALID_REPLIES);
	});

	test("covers the attempt and its retry together", async () => {
		delayOutput(MALFORMED_REPLIES, 15_000);
		const result = runPipeline().catch((error) => error);
		await jest.advanceTimersByTimeAsync(20_000);
		expect(await result).toMatchObject({ kind: "timeout" });
	});

	test("aborts the engine's signal", async () => {
		delayOutput(VALID_REPLIES, 25_000);
		await Promise.allSettled([runPipeline(), jest.runAllTimersAsync()]);
		expect(rewrite.mock.calls[0][1].signal.aborted).toBe(true);
	});

	test("prevents a retry of late malformed output", async () => {
		delayOutput(MALFORMED_REPLIES, 25_000);
		await Promise.allSettled([runPipeline(), jest.runAllTimersAsync()]);
		expect(rewrite).toHaveBeenCalledTimes(1);
	});

	test("is cleared after a result", async () => {
		await runPipeline();
		expect(jest.getTimerCount()).toBe(0);
	});
});

describe.each(["server", "apple"])("an abort with the %s engine", (engineId) => {
	test("rejects without waiting for the engine", async () => {
		delayOutput(VALID_REPLIES, 1000);
		const controller = new AbortController();
		const result = runPipeline({ engineId, signal: controller.signal });
		controller.abort();
		await expect(result).rejects.toMatchObject({ kind: "aborted" });
	});

	test("before the call sends nothing", async () => {
		await expect(runPipeline({ engineId, signal: AbortSignal.abort() })).rejects.toThrow(
			RewriteError,
		);
		expect(rewrite).not.toHaveBeenCalled();
	});
});

describe("the apple engine", () => {
	test("is reported when it wrote the replies", async () => {
		expect(await runPipeline({ engineId: "apple" })).toMatchObject({
			engineId: "apple",
			replies: VALID_REPLIES,
		});
	});

	test.each([
		["a refusal", () => rewrite.mockRejectedValue(new RewriteError("refused", "Refused"))],
		["an unexpected error", () => rewrite.mockRejectedValue(new Error("Native failure"))],
		["malformed output", () => rewrite.mockResolvedValue(MALFORMED_REPLIES)],
		["a timeout", () => delayOutput(VALID_REPLIES, 25_000)],
	])("falls back to the built-in engine after %s", async (_description, injectFault) => {
		const expected = await runPipeline({
			engine: { id: "built-in", service: createBuiltInEngine() },
		});
		injectFault();
		const result = runPipeline({ engineId: "apple" });
		await jest.runAllTimersAsync();
		expect(await result).toEqual(expected);
	});
});
