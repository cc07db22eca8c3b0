import { deleteAllData } from "@/src/actions/delete-data";
import { exportData } from "@/src/actions/export-data";
import { importData } from "@/src/actions/import-data";
import { markSealSent } from "@/src/actions/seals";
import { editReply } from "@/src/actions/vents";
import { insertVent } from "@/test/support/insert-vent";
import exportFixture from "./fixtures/export-version-1.json";
import {
	app,
	insertVents,
	rewriteText,
	sealNewVent,
	selectAllRecords,
	setEntitlement,
} from "./test-app";

async function exportFileText() {
	await exportData(app.context);
	return app.files.sharedFiles[0].fileText;
}

async function expectLosslessRoundTrip() {
	const initialRecords = await selectAllRecords();
	app.files.pickedFileText = await exportFileText();
	await deleteAllData(app.context);
	await importData(app.context);
	expect(await selectAllRecords()).toEqual(initialRecords);
}

test("export, deleteAllData and import restore every record", async () => {
	app.store.setState({ notificationPermission: "blocked" });
	const { replyId } = await sealNewVent();
	await editReply(app.context, { replyId, text: "My own words." });
	await markSealSent(app.context, (await sealNewVent()).sealId);
	await expectLosslessRoundTrip();
});

test("a round trip of several batches keeps every vent, locked ones included", async () => {
	await insertVents(501);
	await expectLosslessRoundTrip();
});

test.each(["null", "007", '{"a":[1]}', "a\r\nb\t\\n\u2028", "a\0b", "\uFEFFلا 👩‍👩‍👧"])(
	"a round trip keeps the text %j",
	async (text) => {
		await insertVent(app.context, { rawText: text, label: text, replyTexts: { cold: text } });
		await expectLosslessRoundTrip();
	},
);

test("an empty history exports a file without vents", async () => {
	expect(JSON.parse(await exportFileText())).toEqual({ ...exportFixture, vents: [] });
});

test("the file holds no key, entitlement, usage, notification id or unsaved vent", async () => {
	app.store.setState({ notificationPermission: "granted" });
	app.files.pickedFileText = JSON.stringify(exportFixture);
	await importData(app.context);
	await app.context.secureStorage.setSecret("server-api-key", "secret-key");
	await setEntitlement("pro");
	await rewriteText();
	expect(JSON.parse(await exportFileText())).toEqual(exportFixture);
});

test.each([
	["exportData", exportData],
	["importData", importData],
])("%s reports increasing progress up to 1", async (_name, action) => {
	await insertVents(251);
	app.files.pickedFileText = await exportFileText();
	const fractions: number[] = [];
	await action(app.context, (fraction) => fractions.push(fraction));
	expect(fractions[0]).toBeLessThan(1);
	expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
	expect(fractions.at(-1)).toBe(1);
});
