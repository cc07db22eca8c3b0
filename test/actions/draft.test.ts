import { clearDraft, getDraftReplies, restoreDraft, updateDraft } from "@/src/actions/draft";
import { deleteVent, saveVent, saveVentKeepingDraft } from "@/src/actions/vents";
import { app, restartApp, rewriteText, selectAllRecords, VENT_TEXT } from "./test-app";

function getComposerContent() {
	return app.context.draftStore.getState();
}

test("the text and label survive a restart", async () => {
	await updateDraft(app.context, { text: VENT_TEXT, label: "Dana" });
	await restartApp();
	expect(getComposerContent()).toMatchObject({ text: VENT_TEXT, label: "Dana" });
});

test("unsaved replies survive a restart", async () => {
	const draftReplies = await rewriteText();
	await restartApp();
	expect(await getDraftReplies(app.context)).toEqual(draftReplies);
});

test("a 1 MB paste is stored in full", async () => {
	await updateDraft(app.context, { text: "a".repeat(1_000_000) });
	await restartApp();
	expect(getComposerContent().text).toHaveLength(1_000_000);
});

test("the last of several overlapping keystrokes is stored", async () => {
	await Promise.all(["n", "no", "nop", "nope"].map((text) => updateDraft(app.context, { text })));
	await restartApp();
	expect(getComposerContent().text).toBe("nope");
});

test("a keystroke is stored although the action queued before it fails", async () => {
	await Promise.allSettled([
		saveVent(app.context, "missing"),
		updateDraft(app.context, { text: "typed" }),
	]);
	await restartApp();
	expect(getComposerContent().text).toBe("typed");
});

test("a failed write rejects and keeps the text in the composer", async () => {
	jest.spyOn(app.context.database, "write").mockRejectedValue(new Error("write failed"));
	await expect(updateDraft(app.context, { text: "typed" })).rejects.toThrow("write failed");
	expect(getComposerContent().text).toBe("typed");
});

describe("clearDraft", () => {
	test("empties the composer", async () => {
		await updateDraft(app.context, { text: VENT_TEXT, label: "Dana", inputMode: "spoken" });
		await clearDraft(app.context);
		expect(getComposerContent()).toEqual({ text: "", label: "", inputMode: "typed" });
	});

	test("deletes an unsaved vent and its replies", async () => {
		await rewriteText();
		await clearDraft(app.context);
		expect(await selectAllRecords()).toMatchObject({ vents: [], replies: [] });
	});

	test("keeps a vent that is in history", async () => {
		const { vent } = await rewriteText();
		await saveVentKeepingDraft(app.context, vent.id);
		await clearDraft(app.context);
		expect((await selectAllRecords()).vents).toHaveLength(1);
	});
});

describe("restoreDraft", () => {
	test("restores the text, the label and unsaved replies", async () => {
		const draftReplies = await rewriteText(VENT_TEXT, "Dana");
		await restoreDraft(app.context, await clearDraft(app.context));
		expect(getComposerContent()).toMatchObject({ text: VENT_TEXT, label: "Dana" });
		expect(await getDraftReplies(app.context)).toEqual(draftReplies);
	});

	test("restores the replies of a vent that is in history", async () => {
		const { vent, replies } = await rewriteText();
		await saveVentKeepingDraft(app.context, vent.id);
		await restoreDraft(app.context, await clearDraft(app.context));
		expect(await getDraftReplies(app.context)).toMatchObject({ replies });
	});

	test("does not restore a vent that was deleted from history", async () => {
		const { vent } = await rewriteText();
		await saveVentKeepingDraft(app.context, vent.id);
		const clearedDraft = await clearDraft(app.context);
		await deleteVent(app.context, vent.id);
		await restoreDraft(app.context, clearedDraft);
		expect((await selectAllRecords()).vents).toEqual([]);
	});

	test("keeps text typed since clearDraft", async () => {
		await updateDraft(app.context, { text: "First." });
		const clearedDraft = await clearDraft(app.context);
		await updateDraft(app.context, { text: "Second." });
		await restoreDraft(app.context, clearedDraft);
		expect(getComposerContent().text).toBe("First. Second.");
	});

	test("leaves no unreachable vent from a rewrite since clearDraft", async () => {
		const { vent } = await rewriteText();
		const clearedDraft = await clearDraft(app.context);
		await rewriteText("My boss texts me all weekend.");
		await restoreDraft(app.context, clearedDraft);
		expect((await selectAllRecords()).vents).toMatchObject([{ id: vent.id }]);
	});
});
