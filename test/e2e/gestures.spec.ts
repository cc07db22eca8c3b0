import { expect, test } from "@playwright/test";
import { getButton, getControl, getText, openTab, pressButton, startApp } from "./support/app";

async function dragElement(page, locator, { deltaX = 0, deltaY = 0 }) {
	await locator.hover();
	const { x, y, width, height } = await locator.boundingBox();
	await page.mouse.down();
	await page.mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, { steps: 5 });
	await page.mouse.up();
}

test("swiping a history row reveals Delete", async ({ page }) => {
	await startApp(page, { launch: { pendingSampleData: "longest texts" } });
	await openTab(page, "Vault");

	await dragElement(page, getButton(page, /^Wolfgang/), { deltaX: -120 });
	await page.getByLabel("Delete", { exact: true }).click();

	await expect(getText(page, "Delete this vent?")).toBeVisible();
});

test("dragging a sheet down closes it", async ({ page }) => {
	await startApp(page);
	await pressButton(page, "See what’s sent");

	await dragElement(page, getControl(page, "heading", "What’s sent"), { deltaY: 180 });

	await expect(page.getByRole("dialog")).toHaveCount(0);
});
