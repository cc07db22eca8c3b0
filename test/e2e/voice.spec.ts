import { expect, test } from "@playwright/test";
import { CANNED_TRANSCRIPT } from "@/dev/fakes/fake-transcriber";
import { getText, getVentField, pressButton, startApp } from "./support/app";

test("a recording from the microphone is appended as text", async ({ page }) => {
	await startApp(page);
	await getVentField(page).fill("Ugh.");

	await pressButton(page, "Speak instead");
	await expect(getText(page, /^0:\d[1-9] \/ 1:00$/)).toBeVisible();
	await pressButton(page, "Finish recording");

	await expect(getVentField(page)).toHaveValue(`Ugh. ${CANNED_TRANSCRIPT}`);
});
