import { getSavedVent } from "@/src/actions/history";
import {
	createSeal,
	deleteSeal,
	editHeldText,
	getSealedVent,
	listActiveSeals,
	markSealSent,
	releaseSeal,
	snoozeSeal,
} from "@/src/actions/seals";
import { editReply } from "@/src/actions/vents";
import { insertVent } from "@/test/support/insert-vent";
import {
	advanceClockByHours,
	app,
	getScheduledNotifications,
	insertVents,
	rewriteText,
	sealNewVent,
	selectAllRecords,
	VENT_TEXT,
} from "./test-app";

function sealReply(replyId: string) {
	return createSeal(app.context, { sealId: "seal", replyId, recall: 24 });
}

test("a seal holds the edited text, the tier and the label", async () => {
	const { replies } = await insertVent(app.context, { label: "Dana" });
	await editReply(app.context, { replyId: replies[2].id, text: "My own words." });
	await sealReply(replies[2].id);
	expect(await listActiveSeals(app.context)).toMatchObject([
		{ heldText: "My own words.", tier: "warm", label: "Dana", state: "sealed" },
	]);
});

test("sealing moves the vent from the draft to history", async () => {
	const { vent, replies } = await rewriteText();
	await sealReply(replies[0].id);
	expect(await getSavedVent(app.context, vent.id)).toMatchObject({ access: "readable" });
	expect(app.context.draftStore.getState().text).toBe("");
});

test("sealing from history keeps an unrelated draft", async () => {
	await rewriteText();
	await sealNewVent();
	expect(app.context.draftStore.getState().text).toBe(VENT_TEXT);
});

test("confirming twice creates one seal and one notification", async () => {
	const { replies } = await rewriteText();
	await Promise.all([sealReply(replies[0].id), sealReply(replies[0].id)]);
	expect(await listActiveSeals(app.context)).toHaveLength(1);
	expect(getScheduledNotifications()).toHaveLength(1);
});

test("active seals are sorted by recallAt", async () => {
	const later = await sealNewVent(48);
	const sooner = await sealNewVent(24);
	expect(await listActiveSeals(app.context)).toMatchObject([
		{ id: sooner.sealId },
		{ id: later.sealId },
	]);
});

test("a snoozed seal becomes due", async () => {
	await snoozeSeal(app.context, await sealNewVent());
	advanceClockByHours(48);
	expect(await listActiveSeals(app.context)).toMatchObject([{ state: "due" }]);
});

test("a due seal can be snoozed", async () => {
	const { sealId } = await sealNewVent();
	advanceClockByHours(30);
	await snoozeSeal(app.context, { sealId });
	expect(await listActiveSeals(app.context)).toMatchObject([{ state: "snoozed" }]);
});

test("editHeldText changes only heldText", async () => {
	await sealNewVent();
	const [seal] = await listActiveSeals(app.context);
	await editHeldText(app.context, { sealId: seal.id, heldText: "No." });
	expect(await listActiveSeals(app.context)).toEqual([{ ...seal, heldText: "No." }]);
});

test.each([
	["sent", markSealSent],
	["released", releaseSeal],
])("a %s seal leaves the active list and stays in history", async (state, finishSeal) => {
	const { sealId, ventId } = await sealNewVent();
	await finishSeal(app.context, sealId);
	expect(await listActiveSeals(app.context)).toEqual([]);
	expect(await getSavedVent(app.context, ventId)).toMatchObject({ seals: [{ state }] });
});

test("deleting a seal keeps its vent", async () => {
	const { sealId, ventId } = await sealNewVent();
	await deleteSeal(app.context, sealId);
	expect(await getSavedVent(app.context, ventId)).toMatchObject({ access: "readable", seals: [] });
});

test("an active seal gives access to its locked vent", async () => {
	const { sealId, ventId } = await sealNewVent();
	await insertVents(10);
	expect(await getSealedVent(app.context, sealId)).toMatchObject({ id: ventId });
});

test("a finished seal gives no access to its vent", async () => {
	const { sealId } = await sealNewVent();
	await markSealSent(app.context, sealId);
	await expect(getSealedVent(app.context, sealId)).rejects.toMatchObject({ kind: "not_found" });
});

test.each([
	["createSeal", () => sealReply("unknown")],
	["getSealedVent", () => getSealedVent(app.context, "unknown")],
	["snoozeSeal", () => snoozeSeal(app.context, { sealId: "unknown" })],
	["markSealSent", () => markSealSent(app.context, "unknown")],
])("%s rejects an unknown id", async (_name, action) => {
	await expect(action()).rejects.toMatchObject({ kind: "not_found" });
});

test("the last of many quick edits is stored before the seal is marked sent", async () => {
	const { sealId } = await sealNewVent();
	const edits = ["N", "No", "No."].map((heldText) =>
		editHeldText(app.context, { sealId, heldText }),
	);
	await Promise.all([...edits, markSealSent(app.context, sealId)]);
	expect((await selectAllRecords()).seals).toMatchObject([{ heldText: "No.", state: "sent" }]);
});
