import { expect, test } from "@playwright/test";
import { addMinutes } from "date-fns/addMinutes";
import { lightFormat } from "date-fns/lightFormat";
import {
	exhaustDailyLimit,
	getApp,
	getButton,
	getControl,
	getText,
	getVentField,
	openTab,
	pressButton,
	pressDevControl,
	rewriteVent,
	sealVent,
	startApp,
	VENT_TEXT,
} from "./support/app";

function expectScheduledCount(page, count) {
	return expect(page.getByText(`Notifications: ${count} scheduled`)).toBeAttached();
}

test("acceptance check 1: a fresh install has an empty field, Glaze disabled and 5 of 5 left", async ({
	page,
}) => {
	await startApp(page);

	await expect(getVentField(page)).toHaveValue("");
	await expect(getButton(page, "Glaze")).toBeDisabled();
	await expect(getText(page, "5 of 5 left")).toBeVisible();
});

test("acceptance check 2: Glaze shows Cold, Neutral and Warm, and leaves 4", async ({ page }) => {
	await startApp(page);
	await rewriteVent(page);

	for (const tier of ["Cold", "Neutral", "Warm"]) {
		await expect(getControl(page, "heading", tier)).toBeVisible();
	}
	await pressButton(page, "Done");
	await expect(getText(page, "4 of 5 left")).toBeVisible();
});

test("acceptance check 3: at the limit, Glaze shows the paywall banner and sends nothing", async ({
	page,
}) => {
	await startApp(page);
	await exhaustDailyLimit(page);
	await pressButton(page, "Back");

	await pressButton(page, "Glaze");

	await expect(getText(page, "That’s today’s five")).toBeVisible();
	await expect(getButton(page, "See Pro")).toBeVisible();
	await expect(page.getByTestId("last-request")).toHaveText(/^#5:/);
});

test("acceptance check 4: an email address is sent as [EMAIL] and restored in the reply", async ({
	page,
}) => {
	await startApp(page);
	await rewriteVent(page, { text: "Stop sending work to me@example.com at night." });

	await expect(page.getByTestId("last-request")).toHaveText(
		"#1: Stop sending work to [EMAIL] at night.",
	);
	await expect(page.getByTestId("neutral-card")).toContainText("me@example.com");
});

test("acceptance check 5: in airplane mode, the offline message shows and the text stays", async ({
	page,
	context,
}) => {
	await startApp(page);
	await getVentField(page).fill(VENT_TEXT);
	await context.setOffline(true);
	await expect(getButton(page, "Glaze")).toBeDisabled();

	await getButton(page, "Glaze").click({ force: true });

	await expect(getText(page, "Needs a connection to glaze")).toBeVisible();
	await expect(getVentField(page)).toHaveValue(VENT_TEXT);
	await expect(page.getByTestId("last-request")).toHaveText("None");
});

test("acceptance check 6: a 24 h seal counts down in Orbit and schedules a notification", async ({
	page,
}) => {
	await startApp(page);
	await sealVent(page);

	await expect(getButton(page, /^Dana, Neutral, Sealed/)).toContainText(/23:59:\d\d/);
	await expectScheduledCount(page, 1);
});

test("acceptance check 7: after the clock passes recallAt, the seal opens as Due", async ({
	page,
}) => {
	await startApp(page);
	await sealVent(page);

	await page.clock.setSystemTime(addMinutes(new Date(), 24 * 60 + 1));
	await page.reload();

	await expect(getText(page, "Due")).toBeVisible();
});

test("acceptance check 8: the custom timer opens the paywall, then rejects 30 minutes ahead", async ({
	page,
}) => {
	await startApp(page);
	await rewriteVent(page);
	await pressButton(page, "Seal");

	await pressButton(page, "Pick a time, Pro");
	await pressButton(page, "Subscribe");
	await pressButton(page, "Continue");
	await pressButton(page, "Pick a time");
	await page
		.getByLabel("Reminder time")
		.fill(lightFormat(addMinutes(new Date(), 30), "yyyy-MM-dd'T'HH:mm"));

	await expect(getText(page, "Pick a time at least 1 hour from now.")).toBeVisible();
	await expect(getButton(page, /^Seal until/)).toBeDisabled();
});

test("acceptance check 9: of 12 entries, a free user can read 10 and 2 are blurred", async ({
	page,
}) => {
	// A narrow window gives the app its full height, so the list renders all 12 rows.
	await page.setViewportSize({ width: 390, height: 2000 });
	await startApp(page, { launch: { pendingSampleData: "12 vents" } });

	await openTab(page, "Vault");

	await expect(page.getByTestId("history-row")).toHaveCount(10);
	await expect(page.getByTestId("locked-history-row")).toHaveCount(2);
	await expect(getApp(page)).not.toContainText(/In-laws|My brother/);
});

test("acceptance check 10: with notifications denied, the seal is saved and Reminders off shows", async ({
	page,
}) => {
	await startApp(page);
	await pressDevControl(page, "Notification permission", "blocked");

	await sealVent(page);

	await expect(getButton(page, /^Dana, Neutral, Sealed/)).toBeVisible();
	await expect(getText(page, "Reminders off")).toBeVisible();
});

test("acceptance check 11: deleting a vent removes its seal and its notification", async ({
	page,
}) => {
	await startApp(page);
	await sealVent(page);
	await openTab(page, "Vault");
	await pressButton(page, /^Dana, In orbit/);

	await pressButton(page, "Delete vent");
	await pressButton(page, "Delete");

	await expect(getText(page, "No history yet.")).toBeVisible();
	await openTab(page, "Orbit");
	await expect(getText(page, "Nothing in orbit.")).toBeVisible();
	await expectScheduledCount(page, 0);
});

test("acceptance check 12: after Delete all data and a restart, every tab is empty", async ({
	page,
}) => {
	await startApp(page);
	await sealVent(page);
	await openTab(page, "Vent");
	await getVentField(page).fill("An unfinished draft");
	await openTab(page, "Settings");

	await pressButton(page, "Delete all data");
	await pressButton(page, "Delete all");
	await expect(getButton(page, "Start venting")).toBeVisible();
	await page.reload();
	await pressButton(page, "Start venting");

	await expect(getVentField(page)).toHaveValue("");
	await openTab(page, "Orbit");
	await expect(getText(page, "Nothing in orbit.")).toBeVisible();
	await openTab(page, "Vault");
	await expect(getText(page, "No history yet.")).toBeVisible();
	await openTab(page, "Settings");
	await expect(getText(page, "5 of 5 rewrites left today")).toBeVisible();
});
