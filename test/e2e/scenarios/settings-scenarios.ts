import { getControl, openTab, pressButton, pressDevControl } from "../support/app";

const OPEN_SERVER_FORM = [/^Replies written by/, /^Your own server/];

async function lockApp(page) {
	await getControl(page, "switch", "App lock").click();
	await page.getByRole("switch", { checked: true }).waitFor();
	await pressDevControl(page, "Biometrics", "rejected");
	await pressDevControl(page, "Lifecycle", "Leave and return");
}

async function importFile(page, fileText) {
	const fileChooser = page.waitForEvent("filechooser");
	await pressButton(page, "Choose a file");
	await (await fileChooser).setFiles({
		name: "leeway.json",
		mimeType: "application/json",
		buffer: Buffer.from(fileText),
	});
}

/** Fills the form with a loopback address that the page answers with status. */
async function enterServer(page, status = 200) {
	const content = JSON.stringify({
		cold: "No.",
		neutral: "No, thanks.",
		warm: "Thank you, but no.",
	});
	await page.route("**/chat/completions", (route) =>
		route.fulfill({ status, json: { choices: [{ message: { content } }] } }),
	);
	await getControl(page, "textbox", "Address").fill(`${new URL(page.url()).origin}/v1`);
	await getControl(page, "textbox", "Model").fill("small");
}

function stallFileReading(page) {
	return page.evaluate(() => {
		File.prototype.text = () => new Promise(() => {});
	});
}

function stallDatabase(page) {
	return page.evaluate(() => {
		Worker.prototype.postMessage = () => {};
	});
}

const tab = "Settings";

export const SETTINGS_SCENARIOS = {
	paywall: { tab, steps: ["See Pro"], expected: "Subscribe" },
	"paywall-loading": {
		tab,
		fakes: { storeMode: "hang" },
		steps: ["See Pro"],
		expected: "Getting the price…",
	},
	"paywall-unreachable": {
		tab,
		fakes: { storeMode: "unreachable" },
		steps: ["See Pro"],
		expected: "Retry",
	},
	"paywall-purchasing": {
		tab,
		fakes: { purchaseMode: "hang" },
		steps: ["See Pro", "Subscribe"],
		expected: "Purchasing…",
	},
	"paywall-pending": {
		tab,
		fakes: { purchaseMode: "pending" },
		steps: ["See Pro", "Subscribe"],
		expected: "Waiting for approval",
	},
	"paywall-cancelled": {
		tab,
		fakes: { purchaseMode: "cancelled" },
		steps: ["See Pro", "Subscribe"],
		expected: "Purchase cancelled",
	},
	"paywall-failed": {
		tab,
		fakes: { purchaseMode: "fail" },
		steps: ["See Pro", "Subscribe"],
		expected: "The purchase didn’t go through",
	},
	"paywall-success": { tab, steps: ["See Pro", "Subscribe"], expected: "You have Pro" },
	"paywall-already-pro": {
		fakes: { entitlementMode: "pro" },
		steps: [(page) => page.goto("/paywall")],
		expected: "You already have all of this.",
	},
	"paywall-nothing-to-restore": {
		tab,
		steps: ["See Pro", "Restore"],
		expected: "Nothing to restore",
	},
	settings: { tab, expected: "Free plan" },
	"settings-pro": { tab, fakes: { entitlementMode: "pro" }, expected: "Leeway Pro" },
	"settings-appearance": { tab, steps: [/^Appearance/], expected: "Light" },
	"settings-delete-all": { tab, steps: ["Delete all data"], expected: "Delete all data?" },
	"settings-deleting": {
		tab,
		steps: ["Delete all data", stallDatabase, "Delete all"],
		expected: "Deleting everything…",
	},
	"settings-engine": {
		tab,
		launch: { hasDefaultServer: true },
		steps: [/^Replies written by/],
		expected: "Your own server",
	},
	"settings-server": { tab, steps: OPEN_SERVER_FORM, expected: "Test connection" },
	"settings-server-errors": {
		tab,
		steps: [...OPEN_SERVER_FORM, "Save"],
		expected: "Enter the model’s name.",
	},
	"settings-server-connected": {
		tab,
		steps: [...OPEN_SERVER_FORM, (page) => enterServer(page, 200), "Test connection"],
		expected: "Connected",
	},
	"settings-server-refused": {
		tab,
		steps: [...OPEN_SERVER_FORM, (page) => enterServer(page, 401), "Test connection"],
		expected: "The server refused access",
	},
	"settings-server-discard": {
		tab,
		steps: [...OPEN_SERVER_FORM, enterServer, "Back"],
		expected: "Discard your changes?",
	},
	"settings-server-remove": {
		tab,
		steps: [...OPEN_SERVER_FORM, enterServer, "Save", "Remove server"],
		expected: "Remove this server?",
	},
	"settings-restore-failed": {
		tab,
		fakes: { storeMode: "unreachable" },
		steps: ["Restore purchases"],
		expected: "Couldn’t restore",
	},
	"paywall-restored": {
		tab,
		fakes: { entitlementMode: "restorable" },
		steps: ["See Pro", "Restore"],
		expected: "Pro is restored",
	},
	"transfer-progress": {
		tab,
		steps: ["Export and import", stallFileReading, (page) => importFile(page, "{}")],
		expected: "Choose a file",
	},
	transfer: { tab, steps: ["Export and import"], expected: "Choose a file" },
	"transfer-export-warning": {
		tab,
		steps: ["Export and import", "Export my history"],
		expected: "This file is readable",
	},
	"transfer-imported": {
		tab,
		steps: [
			"Export and import",
			(page) => importFile(page, '{"format":"leeway-export","version":1,"vents":[]}'),
		],
		expected: "Import finished",
	},
	"transfer-import-failed": {
		tab,
		steps: ["Export and import", (page) => importFile(page, "{}")],
		expected: "Nothing was imported",
	},
	privacy: { tab, steps: ["How your words stay private"], expected: "We collect nothing" },
	terms: { tab, steps: ["Terms of Use"], expected: "Replies are suggestions" },
	help: { tab, steps: ["Talk to someone"], expected: "Call 988" },
	lock: { tab, steps: [lockApp], expected: "Leeway is locked" },
	recovery: {
		isFirstLaunch: true,
		launch: { databaseMode: "open_fails" },
		expected: "Your history won’t open",
	},
	"recovery-confirm": {
		isFirstLaunch: true,
		launch: { databaseMode: "open_fails" },
		steps: ["Start fresh"],
		expected: "Start fresh?",
	},
	error: {
		steps: [
			(page) => pressDevControl(page, "Database", "queries_fail"),
			(page) => openTab(page, "Vault"),
		],
		expected: "Something went wrong",
	},
};
