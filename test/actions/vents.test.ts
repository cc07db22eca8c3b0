import { getDraftReplies, updateDraft } from "@/src/actions/draft";
import { listSavedVents } from "@/src/actions/history";
import { deleteVent, editReply, saveVent, saveVentKeepingDraft } from "@/src/actions/vents";
import {
	app,
	getScheduledNotifications,
	rewriteText,
	sealNewVent,
	selectAllRecords,
	VENT_TEXT,
} from "./test-app";

async function listHistoryIds() {
	return (await listSavedVents(app.context)).entries.map((entry) => entry.id);
}

test("saving twice adds one history entry", async () => {
	const { vent } = await rewriteText();
	await Promise.all([saveVent(app.context, vent.id), saveVent(app.context, vent.id)]);
	expect(await listHistoryIds()).toEqual([vent.id]);
});

test("saving resets the draft", async () => {
	const { vent } = await rewriteText(VENT_TEXT, "Dana");
	await saveVent(app.context, vent.id);
	expect(app.context.draftStore.getState()).toMatchObject({ text: "", label: "" });
	expect(await getDraftReplies(app.context)).toBeNull();
});

test("saving keeps text that was edited after the rewrite", async () => {
	const { vent } = await rewriteText();
	await updateDraft(app.context, { text: "One more thing." });
	await saveVent(app.context, vent.id);
	expect(app.context.draftStore.getState().text).toBe("One more thing.");
});

test("saveVentKeepingDraft keeps the draft", async () => {
	const { vent } = await rewriteText();
	await saveVentKeepingDraft(app.context, vent.id);
	expect(await listHistoryIds()).toEqual([vent.id]);
	expect(app.context.draftStore.getState().text).toBe(VENT_TEXT);
});

test("the next rewrite does not replace an edited reply", async () => {
	const { vent, replies } = await rewriteText();
	await editReply(app.context, { replyId: replies[0].id, text: "My own words." });
	await rewriteText("My boss texts me all weekend.");
	expect(await listHistoryIds()).toEqual([vent.id]);
});

test("editing a reply back to its original text clears editedText", async () => {
	const [reply] = (await rewriteText()).replies;
	await editReply(app.context, { replyId: reply.id, text: "My own words." });
	await editReply(app.context, { replyId: reply.id, text: reply.text });
	expect((await selectAllRecords()).replies).toContainEqual({ ...reply, editedText: null });
});

test("deleting a vent deletes its replies, seals and notifications", async () => {
	const { ventId } = await sealNewVent();
	await deleteVent(app.context, ventId);
	expect(await selectAllRecords()).toEqual({ vents: [], replies: [], seals: [] });
	expect(getScheduledNotifications()).toEqual([]);
});

test("deleting a vent removes its copy from the composer", async () => {
	const { vent } = await rewriteText();
	await saveVentKeepingDraft(app.context, vent.id);
	await deleteVent(app.context, vent.id);
	expect(app.context.draftStore.getState().text).toBe("");
});

test("deleting a vent keeps an unrelated draft", async () => {
	const { ventId } = await sealNewVent();
	await rewriteText();
	await deleteVent(app.context, ventId);
	expect(app.context.draftStore.getState().text).toBe(VENT_TEXT);
});
