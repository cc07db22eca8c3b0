import { screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import {
	dispatchEvent,
	enterText,
	pressButton,
	queryHeading,
	renderApp,
} from "@/test/support/render-app";
import { HELD_TEXT, SEAL_ID, seedSeal, submitVent } from "./flows";

function pressBackButton() {
	return dispatchEvent(() => DeviceEventEmitter.emit("hardwareBackPress"));
}

async function renderSealSheet() {
	await renderApp();
	await submitVent();
	await pressButton("Seal");
}

test("Back closes a sheet before its screen", async () => {
	await renderSealSheet();
	await pressBackButton();
	expect(queryHeading("Your replies")).toBeOnTheScreen();
	await pressBackButton();
	expect(queryHeading("Vent")).toBeOnTheScreen();
});

test("Back closes the paywall before the sheet below it", async () => {
	await renderSealSheet();
	await pressButton("Pick a time, Pro");
	await pressBackButton();
	expect(queryHeading("Seal it for later")).toBeOnTheScreen();
});

test("Back cancels a dialog", async () => {
	await renderApp({ url: `/seal/${SEAL_ID}`, seed: seedSeal });
	await pressButton("Delete seal");
	await pressBackButton();
	expect(queryHeading("Delete this seal?")).not.toBeOnTheScreen();
	expect(screen.getByText(HELD_TEXT)).toBeOnTheScreen();
});

test("Back asks before discarding a form", async () => {
	await renderApp({ url: "/settings/server" });
	await enterText("Model", "small");
	await pressBackButton();
	expect(queryHeading("Discard your changes?")).toBeOnTheScreen();
});

test("Back does not close the screen behind the lock", async () => {
	const { setFakeState } = await renderApp({
		seed: seedSeal,
		settings: { appLockEnabled: true },
		fakeState: { authenticationResult: "rejected", tappedSealId: SEAL_ID },
	});
	await pressBackButton();
	await setFakeState({ authenticationResult: "authenticated" });
	await pressButton("Unlock");
	expect(screen.getByText(HELD_TEXT)).toBeOnTheScreen();
});
