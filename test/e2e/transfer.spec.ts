import { expect, test } from "@playwright/test";
import { getText, openTab, pressButton, startApp } from "./support/app";

async function openTransferScreen(page) {
	await openTab(page, "Settings");
	await pressButton(page, "Export and import");
}

test("an export restores every record after Delete all data", async ({ page }) => {
	await startApp(page, { launch: { pendingSampleData: "12 vents" } });
	await openTransferScreen(page);
	await pressButton(page, "Export my history");
	const [download] = await Promise.all([
		page.waitForEvent("download"),
		pressButton(page, "Export"),
	]);
	for (const name of ["Back", "Delete all data", "Delete all", "Start venting"])
		await pressButton(page, name);

	await openTransferScreen(page);
	const [fileChooser] = await Promise.all([
		page.waitForEvent("filechooser"),
		pressButton(page, "Choose a file"),
	]);
	await fileChooser.setFiles(await download.path());

	await expect(getText(page, "Added 12 vents, 36 replies and 5 seals.")).toBeVisible();
});
