import { sql } from "drizzle-orm";
import { searchSavedVents } from "@/src/actions/history";
import { importData } from "@/src/actions/import-data";
import { releaseSeal } from "@/src/actions/seals";
import { editReply } from "@/src/actions/vents";
import exportFixture from "./fixtures/export-version-1.json";
import { app, getScheduledNotifications, selectAllRecords } from "./test-app";

const FILE_TEXT = JSON.stringify(exportFixture);
const [FIRST_VENT, LAST_VENT] = exportFixture.vents;
const NO_RECORDS = { vents: [], replies: [], seals: [] };

function importText(fileText: string) {
	app.files.pickedFileText = fileText;
	return importData(app.context);
}

function buildFileText(changes: object) {
	return JSON.stringify({ ...exportFixture, ...changes });
}

/** The first vent stays valid, so that a partial import would show. */
function changeLastVent(changes: object) {
	return buildFileText({ vents: [FIRST_VENT, { ...LAST_VENT, ...changes }] });
}

test("a version 1 file is imported and counted", async () => {
	expect(await importText(FILE_TEXT)).toEqual({
		ventCount: 2,
		replyCount: 9,
		sealCount: 2,
		existingVentCount: 0,
	});
});

test("imported active seals get reminders", async () => {
	app.store.setState({ notificationPermission: "granted" });
	await importText(FILE_TEXT);
	expect(getScheduledNotifications()).toMatchObject([{ sealId: "seal-2" }]);
});

test("importing twice changes nothing, local edits included", async () => {
	await importText(FILE_TEXT);
	await editReply(app.context, { replyId: "reply-1", text: "Edited later." });
	await releaseSeal(app.context, "seal-2");
	const initialRecords = await selectAllRecords();
	expect(await importText(FILE_TEXT)).toMatchObject({ ventCount: 0, existingVentCount: 2 });
	expect(await selectAllRecords()).toEqual(initialRecords);
});

test("a new generation of an existing vent is merged and searchable", async () => {
	const earlierVent = { ...FIRST_VENT, replies: FIRST_VENT.replies.slice(0, 3) };
	await importText(buildFileText({ vents: [earlierVent] }));
	await importText(FILE_TEXT);
	const { entries } = await searchSavedVents(app.context, "book somewhere");
	expect(entries).toMatchObject([{ id: FIRST_VENT.id }]);
});

test.each([
	["a BOM", `\uFEFF${FILE_TEXT}`],
	["CRLF line endings", JSON.stringify(exportFixture, null, 2).replaceAll("\n", "\r\n")],
	["tabs and blank lines", `\n\n${JSON.stringify(exportFixture, null, "\t")}\n\n`],
])("a file with %s imports the same", async (_name, fileText) => {
	expect(await importText(fileText)).toMatchObject({ replyCount: 9, sealCount: 2 });
	expect((await selectAllRecords()).vents).toMatchObject([
		{ rawText: LAST_VENT.rawText },
		{ rawText: FIRST_VENT.rawText },
	]);
});

test.each([
	["an empty file", "file_foreign", ""],
	["plain text", "file_foreign", "A shopping list"],
	["other JSON", "file_foreign", '{"version":1,"vents":[]}'],
	["JSON null", "file_foreign", "null"],
	["a truncated file", "file_truncated", FILE_TEXT.slice(0, -100)],
	["a newer version", "file_too_new", buildFileText({ version: 2, vents: undefined })],
	["a file without vents", "file_invalid", buildFileText({ vents: undefined })],
	["a repeated id", "file_invalid", changeLastVent(FIRST_VENT)],
	["an id with a slash", "file_invalid", FILE_TEXT.replaceAll("vent-1", "vent/1")],
	["an impossible date", "file_invalid", changeLastVent({ savedAt: "2026-02-30T00:00:00.000Z" })],
	["a vent of 2,001 characters", "file_invalid", changeLastVent({ rawText: "a".repeat(2001) })],
	["a vent without replies", "file_invalid", changeLastVent({ replies: [], seals: [] })],
	["a reply of another vent", "file_invalid", changeLastVent({ id: "vent-3" })],
	[
		"a seal of another vent's reply",
		"file_invalid",
		changeLastVent({ seals: [{ ...LAST_VENT.seals[0], replyId: "reply-4" }] }),
	],
])("%s is refused as %s and changes nothing", async (_name, kind, fileText) => {
	await expect(importText(fileText)).rejects.toMatchObject({ kind });
	expect(await selectAllRecords()).toEqual(NO_RECORDS);
});

test("a file over 100 MB is refused without being read", async () => {
	const file = { byteCount: 100_000_001, readText: jest.fn(), deleteCopy: jest.fn() };
	jest.spyOn(app.files, "pickFile").mockResolvedValue(file);
	await expect(importData(app.context)).rejects.toMatchObject({ kind: "file_too_large" });
	expect(file.readText).not.toHaveBeenCalled();
});

test.each([
	["syntax", "confidential"],
	["validation", changeLastVent({ id: "confidential text", inputMode: "confidential" })],
])("a %s error does not quote the file", async (_name, fileText) => {
	await expect(importText(fileText)).rejects.toMatchObject({
		message: expect.not.stringContaining("confidential"),
	});
});

test("a failed write rolls back the whole import", async () => {
	await app.context.database.write((session) =>
		session.run(sql`CREATE TRIGGER reject_seal BEFORE INSERT ON seals
			BEGIN SELECT raise(ABORT, 'seal write failed'); END`),
	);
	await expect(importText(FILE_TEXT)).rejects.toThrow("seal write failed");
	expect(await selectAllRecords()).toEqual(NO_RECORDS);
});

test.each([
	["a valid", FILE_TEXT],
	["a refused", "A shopping list"],
])("the picker's copy of %s file is deleted", async (_name, fileText) => {
	await Promise.allSettled([importText(fileText)]);
	expect(app.files.pickedFileText).toBeNull();
});

test("cancelling the picker returns null", async () => {
	expect(await importData(app.context)).toBeNull();
});
