import { createFakeRewriteService } from "@/dev/fakes/fake-rewrite-service";
import { createBuiltInEngine } from "@/src/rewrite/built-in/create-built-in-engine";
import { generateReplies } from "@/src/rewrite/generate-replies";

const TEXT = "My brother wants to borrow money again";

const onRequest = jest.fn();

beforeEach(() => {
	jest.useFakeTimers();
	onRequest.mockClear();
});

afterEach(() => jest.useRealTimers());

function createFake(mode) {
	return createFakeRewriteService({ getMode: () => mode, onRequest });
}

async function getReplies(service, text = TEXT) {
	const engine = { id: "server", service };
	return (await generateReplies({ text, label: null, region: "US", engine, generation: 2 }))
		.replies;
}

test("mode composed returns the built-in engine's replies", async () => {
	expect(await getReplies(createFake("composed"))).toEqual(await getReplies(createBuiltInEngine()));
});

test("mode fixed returns the same replies for different vents", async () => {
	const service = createFake("fixed");
	expect(await getReplies(service, "Stop calling me at night")).toEqual(await getReplies(service));
});

test("mode fixed has no straight apostrophe", async () => {
	expect(JSON.stringify(await getReplies(createFake("fixed")))).not.toContain("'");
});

test.each(["composed", "fixed"])(
	"mode %s echoes emails and phone numbers in every tier",
	async (mode) => {
		const replies = await getReplies(createFake(mode), "He uses a@example.com and 555-1234");
		const expected = expect.stringContaining("a@example.com and 555-1234");
		expect(replies).toEqual({ cold: expected, neutral: expected, warm: expected });
	},
);

test.each([
	["fail", "server_error"],
	["malformed", "malformed"],
	["hang", "timeout"],
])("mode %s rejects as %s", async (mode, expectedKind) => {
	const result = getReplies(createFake(mode)).catch((error) => error);
	await jest.runAllTimersAsync();
	expect(await result).toMatchObject({ kind: expectedKind });
});

test("reports the outgoing text", async () => {
	await getReplies(createFake("fixed"), "He uses a@example.com");
	expect(onRequest.mock.calls).toEqual([["He uses [EMAIL]"]]);
});
