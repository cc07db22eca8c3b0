import { screen } from "@testing-library/react-native";
import { waitForever } from "@/dev/fakes/fake-state";
import { getButton, pressButton, queryHeading, renderApp } from "@/test/support/render-app";
import { openTab, SEAL_ID, seedSeal } from "./flows";

async function renderExportedApp() {
	const app = await renderApp({ url: "/settings", seed: seedSeal });
	await pressButton("Export and import");
	await pressButton("Export my history");
	await pressButton("Export");
	return { ...app, fileText: app.files.sharedFiles[0].fileText };
}

async function importFile(files, fileText) {
	files.pickedFileText = fileText;
	await pressButton("Choose a file");
}

test("export warns before it shares anything", async () => {
	const { files } = await renderApp({ url: "/settings/transfer" });
	await pressButton("Export my history");
	expect(queryHeading("This file is readable")).toBeOnTheScreen();
	expect(files.sharedFiles).toEqual([]);
});

test("export, Delete all data and import restore the records and the reminder", async () => {
	const { files, fileText, store } = await renderExportedApp();
	await pressButton("Back");
	await pressButton("Delete all data");
	await pressButton("Delete all");
	await pressButton("Start venting");
	await openTab("Settings");
	await pressButton("Export and import");
	await importFile(files, fileText);
	expect(screen.getByText("Added 1 vent, 3 replies and 1 seal.")).toBeOnTheScreen();
	expect(store.getState().scheduledNotifications).toMatchObject([{ sealId: SEAL_ID }]);
});

test("importing existing records reports them", async () => {
	const { files, fileText } = await renderExportedApp();
	await importFile(files, fileText);
	expect(screen.getByText(/1 vent was already here/)).toBeOnTheScreen();
});

test.each([
	["truncated", (text) => text.slice(0, -20), /cut off or damaged/],
	["foreign", () => "name,age\n", /isn’t a Leeway export/],
	["newer", (text) => text.replace('"version":1', '"version":2'), /newer version/],
	["hand-edited", (text) => text.replace('"cold"', '"icy"'), /incomplete or was altered/],
])("a %s file gets a message that names the cause", async (_name, editText, message) => {
	const { files, fileText } = await renderExportedApp();
	await importFile(files, editText(fileText));
	expect(screen.getByText(message)).toBeOnTheScreen();
});

test("a file over 100 MB is refused", async () => {
	const { files } = await renderApp({ url: "/settings/transfer" });
	files.pickFile = async () => ({ byteCount: 100_000_001, deleteCopy() {} });
	await pressButton("Choose a file");
	expect(screen.getByText(/over 100 MB/)).toBeOnTheScreen();
});

test("a slow import shows progress", async () => {
	const { files } = await renderApp({ url: "/settings/transfer" });
	files.pickFile = async () => ({ byteCount: 1, readText: waitForever });
	await pressButton("Choose a file");
	expect(screen.getByRole("progressbar", { name: "Import progress" })).toBeOnTheScreen();
});

test("cancelling the picker leaves the screen unchanged", async () => {
	await renderApp({ url: "/settings/transfer" });
	await pressButton("Choose a file");
	expect(getButton("Choose a file")).toBeEnabled();
	expect(screen.queryByText(/Import finished|Nothing was imported/)).not.toBeOnTheScreen();
});
