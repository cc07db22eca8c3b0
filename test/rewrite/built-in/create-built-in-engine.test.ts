import fc from "fast-check";
import { INTENTS } from "@/src/domain/intent";
import { TIERS } from "@/src/domain/tier";
import { createBuiltInEngine } from "@/src/rewrite/built-in/create-built-in-engine";

const VENT = "[PERSON] wants me to help her move on Saturday.";
const engine = createBuiltInEngine();

test("defaults to the first personal replies of the general intent", async () => {
	const options = { intent: "general", relationship: "personal", generation: 1 };
	expect(await engine.rewrite(VENT)).toEqual(await createBuiltInEngine().rewrite(VENT, options));
});

test.each(TIERS)("names the favor and its day in the %s reply", async (tier) => {
	const replies = await engine.rewrite(VENT, { intent: "decline_favor" });
	expect(replies[tier]).toContain("help with the move on Saturday");
});

function rewriteSixTimes(options) {
	return Promise.all(
		[1, 2, 3, 4, 5, 6].map((generation) => engine.rewrite(VENT, { ...options, generation })),
	);
}

test.each(INTENTS)("repeats no reply in six generations of %s", async (intent) => {
	const replySets = await rewriteSixTimes({ intent });
	expect(new Set(replySets.flatMap(Object.values)).size).toBe(18);
});

test("uses work wording for a work relationship", async () => {
	const replySets = await rewriteSixTimes({
		intent: "decline_romantic_interest",
		relationship: "work",
	});
	expect(JSON.stringify(replySets)).toContain("professional");
});

test("starts different vents at different variants", async () => {
	const vents = ["ugh", "I can't believe this", "so annoyed", "what a day", "unbelievable"];
	const replySets = await Promise.all(vents.map((vent) => engine.rewrite(vent)));
	expect(new Set(replySets.map(({ cold }) => cold)).size).toBeGreaterThan(2);
});

test("returns plain sentences without placeholders for any text", async () => {
	const fragment = fc.oneof(
		fc.constantFrom("[PERSON]", "[EMAIL_2]", "[PHONE]", "{day}", "$&", "$20", "on Friday"),
		fc.constantFrom("wants to borrow my", "owes me", "has my", "invited me to", "wedding"),
		fc.string({ unit: "grapheme" }),
	);
	await fc.assert(
		fc.asyncProperty(fc.array(fragment), fc.constantFrom(...INTENTS), async (fragments, intent) => {
			const replies = await engine.rewrite(fragments.join(" "), { intent });
			expect(Object.values(replies).join(" ")).toMatch(/^[\w $£€’.,:?-]+$/);
		}),
		{ seed: 7, numRuns: 500 },
	);
});
