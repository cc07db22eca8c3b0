import { getDraftReplies, updateDraft } from "@/src/actions/draft";
import { changeIntent, regenerateReplies, rewriteVent } from "@/src/actions/rewrite";
import { editReply } from "@/src/actions/vents";
import { filterByGeneration } from "@/src/domain/vent";
import { app, countRemainingRewrites, rewriteText, selectAllRecords, VENT_TEXT } from "./test-app";

async function getGeneration(generation: number) {
	return filterByGeneration((await getDraftReplies(app.context))?.replies ?? [], generation);
}

test("a rewrite stores an unsaved vent with one reply per tier", async () => {
	expect(await rewriteText(VENT_TEXT, " Dana ")).toMatchObject({
		vent: { rawText: VENT_TEXT, label: "Dana", inputMode: "typed", savedAt: null },
		replies: [{ tier: "cold" }, { tier: "neutral" }, { tier: "warm" }],
	});
});

test("the server receives only anonymized text", async () => {
	await rewriteText("Dana wrote from dana@example.com", "Dana");
	expect(app.store.getState().rewriteRequests).toEqual(["[PERSON] wrote from [EMAIL]"]);
});

test("stored replies have their placeholders restored", async () => {
	const { replies } = await rewriteText("Stop writing to dana@example.com");
	expect(replies[0].text).toContain("dana@example.com");
});

test("the next rewrite replaces unsaved replies", async () => {
	await rewriteText();
	const { vent } = await rewriteText("My boss texts me all weekend.");
	expect((await selectAllRecords()).vents).toMatchObject([{ id: vent.id }]);
});

test.each([
	{ name: "empty text", text: "", label: "", kind: "empty" },
	{ name: "whitespace", text: " \n\t", label: "", kind: "empty" },
	{ name: "2,001 characters", text: "a".repeat(2001), label: "", kind: "text_too_long" },
	{ name: "a 1 MB paste", text: "a".repeat(1_000_000), label: "", kind: "text_too_long" },
	{ name: "a 41-character label", text: "No.", label: "a".repeat(41), kind: "label_too_long" },
])("$name is refused as $kind before any request", async ({ text, label, kind }) => {
	await expect(rewriteText(text, label)).rejects.toMatchObject({ kind });
	expect(app.store.getState().rewriteRequests).toEqual([]);
	expect(await countRemainingRewrites()).toBe(5);
});

test.each([
	{ name: "emoji only", text: "😤".repeat(2000), label: "" },
	{ name: "right-to-left text", text: "لا أريد الذهاب إلى الحفلة", label: "سارة" },
	{ name: "text without spaces", text: "週末は一人で過ごしたい", label: "母" },
	{ name: "a label with regex characters", text: "(.*)+[ called again", label: "(.*)+[" },
	{ name: "a typed placeholder", text: "[PERSON] and Dana keep calling", label: "Dana" },
	{ name: "SQL syntax", text: "'); DROP TABLE vents; --", label: '"?"' },
])("$name is stored unchanged with three replies", async ({ text, label }) => {
	const { vent, replies } = await rewriteText(text, label);
	expect(vent.rawText).toBe(text);
	expect(replies).toHaveLength(3);
});

describe("offline", () => {
	beforeEach(async () => {
		app.store.setState({ isOnline: false });
		await updateDraft(app.context, { text: VENT_TEXT });
	});

	test("the server engine is refused before any request", async () => {
		await expect(rewriteVent(app.context)).rejects.toMatchObject({ kind: "offline" });
		expect(app.store.getState().rewriteRequests).toEqual([]);
	});

	test("the built-in engine works", async () => {
		await rewriteVent(app.context, { engineId: "built-in" });
		expect((await getGeneration(1))[0].engine).toBe("built-in");
	});
});

test("regenerating keeps earlier generations and their edits", async () => {
	const { replies } = await rewriteText();
	await editReply(app.context, { replyId: replies[0].id, text: "My own words." });
	await regenerateReplies(app.context);
	expect((await getGeneration(1))[0].editedText).toBe("My own words.");
	expect(await getGeneration(2)).toHaveLength(3);
});

test("regenerating requires an earlier rewrite", async () => {
	await expect(regenerateReplies(app.context)).rejects.toMatchObject({ kind: "not_found" });
});

test("an intent change uses the built-in engine", async () => {
	await rewriteText();
	await changeIntent(app.context, { intent: "cancel_plans" });
	expect((await getGeneration(2))[0]).toMatchObject({ engine: "built-in", intent: "cancel_plans" });
});

test("regenerating keeps the intent that the user chose", async () => {
	await rewriteText();
	await changeIntent(app.context, { intent: "cancel_plans" });
	await regenerateReplies(app.context);
	expect((await getGeneration(3))[0]).toMatchObject({ engine: "server", intent: "cancel_plans" });
});
