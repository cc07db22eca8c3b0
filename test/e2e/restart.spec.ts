import { expect, test } from "@playwright/test";
import {
	getText,
	getVentField,
	pressButton,
	rewriteVent,
	startApp,
	submitVent,
	VENT_TEXT,
} from "./support/app";

test("a restart during loading keeps the text and costs no rewrite", async ({ page }) => {
	await startApp(page, { fakes: { rewriteMode: "hang" } });
	await submitVent(page);
	await expect(page.getByTestId("last-request")).toHaveText(/^#1:/);

	await page.reload();

	await expect(getVentField(page)).toHaveValue(VENT_TEXT);
	await expect(getText(page, "5 of 5 left")).toBeVisible();
});

test("unsaved replies survive a restart", async ({ page }) => {
	await startApp(page);
	await rewriteVent(page);
	const expectedText = await page.getByTestId("warm-card").textContent();

	await page.goto("/");
	await pressButton(page, "View replies");

	await expect(page.getByTestId("warm-card")).toHaveText(expectedText);
});
