import { getApp, getControl, rewriteVent, sealVent } from "../support/app";

const SAMPLES = { pendingSampleData: "12 vents" };
const LONGEST_TEXTS = { pendingSampleData: "longest texts" };

async function scrollToEnd(page) {
	await getApp(page).getByTestId("history-row").first().hover();
	for (let scrollCount = 0; scrollCount < 3; scrollCount += 1) {
		await page.mouse.wheel(0, 3000);
		await page.waitForTimeout(200);
	}
}

export const SEAL_SCENARIOS = {
	"seal-sheet": { steps: [rewriteVent, "Seal"], expected: "Seal it for later" },
	"seal-sheet-custom-error": {
		fakes: { entitlementMode: "pro" },
		steps: [
			rewriteVent,
			"Seal",
			"Pick a time",
			(page) => page.getByLabel("Reminder time").fill("2020-01-01T09:00"),
		],
		expected: "Pick a time at least 1 hour from now.",
	},
	"seals-empty": { tab: "Orbit", expected: "Nothing in orbit." },
	seals: {
		launch: SAMPLES,
		fakes: { notificationPermission: "granted" },
		tab: "Orbit",
		expected: "Ready when you are",
	},
	"seals-reminders-off": {
		fakes: { notificationPermission: "blocked" },
		steps: [sealVent],
		expected: "Reminders off",
	},
	"seals-scheduling-failed": {
		launch: LONGEST_TEXTS,
		fakes: { notificationPermission: "granted", isSchedulingFailing: true },
		tab: "Orbit",
		expected: "A reminder wasn’t set",
	},
	"seals-100": {
		launch: { pendingSampleData: "100 seals" },
		fakes: { notificationPermission: "granted" },
		tab: "Orbit",
		expected: "Waiting",
	},
	"seal-detail": { launch: SAMPLES, tab: "Orbit", steps: [/^Work chat/], expected: "Mark sent" },
	"seal-detail-due": { launch: SAMPLES, tab: "Orbit", steps: [/^Mom/], expected: "Mark sent" },
	"seal-detail-longest": {
		launch: LONGEST_TEXTS,
		tab: "Orbit",
		steps: [/^Wolfgang/],
		expected: "Mark sent",
	},
	"seal-original-vent": {
		launch: SAMPLES,
		tab: "Orbit",
		steps: [/^Mom/, "What I vented"],
		expected: /^Six missed calls/,
	},
	"seal-snooze": {
		launch: SAMPLES,
		tab: "Orbit",
		steps: [/^Mom/, "Snooze"],
		expected: "Take more time",
	},
	"seal-release": {
		launch: SAMPLES,
		tab: "Orbit",
		steps: [/^Mom/, "Release"],
		expected: "Let this one go?",
	},
	"seal-delete": {
		launch: SAMPLES,
		tab: "Orbit",
		steps: [/^Mom/, "Delete seal"],
		expected: "Delete this seal?",
	},
	"history-empty": { tab: "Vault", expected: "No history yet." },
	history: { launch: SAMPLES, tab: "Vault", expected: "Dana" },
	"history-longest": { launch: LONGEST_TEXTS, tab: "Vault", expected: "In orbit" },
	"history-locked": {
		launch: SAMPLES,
		tab: "Vault",
		steps: [scrollToEnd],
		expected: "2 older entries",
	},
	"history-no-matches": {
		launch: SAMPLES,
		tab: "Vault",
		steps: [(page) => getControl(page, "searchbox", "Search your history").fill("zebra")],
		expected: "No matches",
	},
	"history-detail": { launch: SAMPLES, tab: "Vault", steps: [/^Dana/], expected: "Seal again" },
	"history-detail-longest": {
		launch: LONGEST_TEXTS,
		tab: "Vault",
		steps: [/^Wolfgang/, (page) => page.getByTestId("neutral-card").scrollIntoViewIfNeeded()],
		expected: "Seal again",
	},
	"history-seal-longest": {
		launch: LONGEST_TEXTS,
		tab: "Vault",
		steps: [/^Wolfgang/, "Seal again"],
		expected: "Seal it for later",
	},
	"history-detail-locked": {
		launch: SAMPLES,
		steps: [(page) => page.goto("/vent/12-vents-11")],
		expected: "This one is locked",
	},
	"history-delete": {
		launch: SAMPLES,
		tab: "Vault",
		steps: [/^Dana/, "Delete vent"],
		expected: "Delete this vent?",
	},
};
