import { screen } from "@testing-library/react-native";
import { pressButton, pressControl, queryHeading, renderApp } from "@/test/support/render-app";
import { HELD_TEXT, SEAL_ID, seedSeal } from "./flows";

const LOCK_TITLE = "Leeway is locked";

function getLockSwitch() {
	return screen.getByRole("switch", { name: "App lock" });
}

function renderLockedApp({ url = "/", fakeState = {} } = {}) {
	return renderApp({
		url,
		seed: seedSeal,
		settings: { appLockEnabled: true },
		fakeState: { authenticationResult: "rejected", ...fakeState },
	});
}

/** The prompt at launch succeeds, and every later one is rejected. */
async function renderUnlockedApp() {
	const app = await renderApp({ url: "/settings", settings: { appLockEnabled: true } });
	await app.setFakeState({ authenticationResult: "rejected" });
	return app;
}

async function unlockApp({ setFakeState }) {
	await setFakeState({ authenticationResult: "authenticated" });
	await pressButton("Unlock");
}

describe("the setting", () => {
	test("is off by default", async () => {
		await renderApp({ url: "/settings" });
		expect(getLockSwitch()).not.toBeChecked();
	});

	test("turns on after authentication", async () => {
		await renderApp({ url: "/settings" });
		await pressControl("switch", "App lock");
		expect(getLockSwitch()).toBeChecked();
	});

	test("cannot turn on without a passcode", async () => {
		await renderApp({ url: "/settings", fakeState: { authenticationResult: "passcode_missing" } });
		await pressControl("switch", "App lock");
		expect(getLockSwitch()).not.toBeChecked();
		expect(screen.getByText(/^Set a passcode/)).toBeOnTheScreen();
	});

	test("cannot turn off without authentication", async () => {
		await renderUnlockedApp();
		await pressControl("switch", "App lock");
		expect(getLockSwitch()).toBeChecked();
	});

	test("turns off by itself once the passcode is removed", async () => {
		await renderLockedApp({
			url: "/settings",
			fakeState: { authenticationResult: "passcode_missing" },
		});
		expect(getLockSwitch()).not.toBeChecked();
	});
});

describe("while locked", () => {
	test("Unlock is the only control", async () => {
		await renderLockedApp();
		expect(screen.getByRole("button")).toHaveAccessibleName("Unlock");
	});

	test.each([
		["reminder tap", { fakeState: { tappedSealId: SEAL_ID } }],
		["deep link", { url: `/seal/${SEAL_ID}` }],
	])("a %s shows its seal only after unlocking", async (_name, options) => {
		const app = await renderLockedApp(options);
		expect(screen.queryByText(HELD_TEXT)).not.toBeOnTheScreen();
		await unlockApp(app);
		expect(screen.getByText(HELD_TEXT)).toBeVisible();
	});
});

describe("leaving the app", () => {
	test("locks it on return from the background", async () => {
		const { setFakeState } = await renderUnlockedApp();
		await setFakeState({ appState: "background" });
		await setFakeState({ appState: "active" });
		expect(queryHeading(LOCK_TITLE)).toBeOnTheScreen();
	});

	test("shows an open sheet again after the prompt on return", async () => {
		const { setFakeState } = await renderUnlockedApp();
		await pressButton(/^Appearance/);
		await setFakeState({ appState: "background" });
		await setFakeState({ appState: "active", authenticationResult: "authenticated" });
		expect(queryHeading("Appearance")).toBeOnTheScreen();
	});

	test("does not lock it for a system prompt", async () => {
		const { setFakeState } = await renderUnlockedApp();
		await setFakeState({ appState: "inactive" });
		await setFakeState({ appState: "active" });
		expect(queryHeading("Settings")).toBeOnTheScreen();
	});

	test("does not prompt again after a cancelled Face ID prompt", async () => {
		const { setFakeState } = await renderLockedApp();
		await setFakeState({ appState: "inactive" });
		await setFakeState({ appState: "active", authenticationResult: "authenticated" });
		expect(queryHeading(LOCK_TITLE)).toBeOnTheScreen();
	});

	test("covers the iOS app switcher even with the lock off", async () => {
		const { setFakeState } = await renderApp();
		await setFakeState({ appState: "inactive" });
		expect(screen.getByTestId("app-switcher-cover")).toBeOnTheScreen();
	});
});
