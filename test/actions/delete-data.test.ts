import { readFileSync, writeFileSync } from "node:fs";
import { closeActionContext, openActionContext } from "@/src/actions/action-context";
import { deleteAllData, deleteUnreadableDatabase } from "@/src/actions/delete-data";
import { updateDraft } from "@/src/actions/draft";
import { isProUser } from "@/src/actions/plan";
import { createSeal } from "@/src/actions/seals";
import { getSettings, updateSettings } from "@/src/actions/settings";
import { deleteVent } from "@/src/actions/vents";
import { DEFAULT_SETTINGS } from "@/src/domain/settings";
import { insertVent } from "@/test/support/insert-vent";
import {
	advanceClockByHours,
	app,
	countRemainingRewrites,
	getScheduledNotifications,
	restartApp,
	rewriteText,
	sealNewVent,
	selectAllRecords,
	setEntitlement,
} from "./test-app";

const MARKER = "confidential";

function isMarkerInFile() {
	return readFileSync(app.databasePath).includes(MARKER);
}

/** Stores MARKER in a vent that is long enough for overflow pages, a reply and a seal. */
async function insertMarkedVent() {
	const { vent, replies } = await insertVent(app.context, {
		rawText: `${MARKER} ${"😤".repeat(20)}`.repeat(60),
		label: MARKER,
		replyTexts: { cold: MARKER },
	});
	const sealId = app.context.generateId();
	await createSeal(app.context, { sealId, replyId: replies[0].id, recall: 24 });
	return vent;
}

test("after a restart, the state is that of a fresh install", async () => {
	await updateSettings(app.context, { welcomeCompleted: true, appLockEnabled: true });
	await sealNewVent();
	await rewriteText();
	await deleteAllData(app.context);
	await restartApp();
	expect(await selectAllRecords()).toEqual({ vents: [], replies: [], seals: [] });
	expect(await getSettings(app.context)).toMatchObject(DEFAULT_SETTINGS);
	expect(await countRemainingRewrites()).toBe(5);
	expect(app.context.draftStore.getState().text).toBe("");
});

test("the composer is emptied at once", async () => {
	await updateDraft(app.context, { text: MARKER, label: MARKER });
	await deleteAllData(app.context);
	expect(app.context.draftStore.getState()).toMatchObject({ text: "", label: "" });
});

test("an unencrypted file holds no deleted text after deleteAllData", async () => {
	for (let index = 0; index < 30; index++) await insertMarkedVent();
	await rewriteText(MARKER, MARKER);
	await updateSettings(app.context, { serverModel: MARKER });
	expect(isMarkerInFile()).toBe(true);
	await deleteAllData(app.context);
	expect(isMarkerInFile()).toBe(false);
});

test("an unencrypted file holds no deleted text after deleteVent", async () => {
	const vent = await insertMarkedVent();
	await deleteVent(app.context, vent.id);
	expect(isMarkerInFile()).toBe(false);
});

test("a queued draft write does not restore deleted text", async () => {
	await updateDraft(app.context, { text: MARKER });
	await Promise.all([deleteAllData(app.context), updateDraft(app.context, { label: "Dana" })]);
	expect(isMarkerInFile()).toBe(false);
});

test("scheduled and delivered notifications are removed", async () => {
	await sealNewVent(24);
	await sealNewVent(48);
	advanceClockByHours(30);
	await deleteAllData(app.context);
	expect(app.store.getState()).toMatchObject({
		scheduledNotifications: [],
		deliveredNotifications: [],
	});
});

test("notifications are removed although VACUUM fails", async () => {
	await sealNewVent();
	jest.spyOn(app.context.database, "read").mockRejectedValueOnce(new Error("VACUUM failed"));
	await expect(deleteAllData(app.context)).rejects.toThrow("VACUUM failed");
	expect(getScheduledNotifications()).toEqual([]);
});

test("the server key is deleted and the database key stays", async () => {
	const { secureStorage } = app.context;
	await secureStorage.setSecret("server-api-key", "server key");
	await secureStorage.setSecret("database-key", "database key");
	await deleteAllData(app.context);
	expect(await secureStorage.getSecret("server-api-key")).toBeNull();
	expect(await secureStorage.getSecret("database-key")).toBe("database key");
});

test("recordings and export files are deleted", async () => {
	app.files.recordingUris = ["file:///recording.m4a"];
	await app.files.shareJsonFile("export.json", ["{}"]);
	await deleteAllData(app.context);
	expect(app.files).toMatchObject({ recordingUris: [], sharedFiles: [] });
});

test("a subscriber stays Pro", async () => {
	await setEntitlement("pro");
	await deleteAllData(app.context);
	expect(await isProUser(app.context)).toBe(true);
});

test("a fresh start replaces a corrupt database", async () => {
	await sealNewVent();
	await closeActionContext(app.context);
	writeFileSync(app.databasePath, "corrupt".repeat(1000));
	await deleteUnreadableDatabase(app.services);
	app.context = await openActionContext(app.services);
	expect((await selectAllRecords()).vents).toEqual([]);
});

test("a fresh start removes the old notifications", async () => {
	await sealNewVent();
	await closeActionContext(app.context);
	await deleteUnreadableDatabase(app.services);
	app.context = await openActionContext(app.services);
	expect(getScheduledNotifications()).toEqual([]);
});
