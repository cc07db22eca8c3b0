import { timeoutManager } from "@tanstack/react-query";
import { screen } from "@testing-library/react-native";
import {
	advanceTime,
	getButton,
	pressButton,
	queryButton,
	queryHeading,
	renderApp,
} from "@/test/support/render-app";
import { PRO_STATE, seedExhaustedQuota, seedHistory, submitVent } from "./flows";

function renderPaywall(fakeState = {}) {
	return renderApp({ url: "/paywall", fakeState });
}

describe("entry points", () => {
	test.each([
		["/settings", "See Pro"],
		["/history", "See Pro"],
		["/history", /^Locked entry/],
		["/vent/vent-11", "See Pro"],
	])("on %s, %p opens the paywall", async (url, buttonName) => {
		await renderApp({ url, seed: seedHistory });
		await pressButton(buttonName);
		expect(queryButton("Subscribe")).toBeOnTheScreen();
	});

	test("subscribing from the limit banner returns to a draft that can be submitted", async () => {
		await renderApp({ seed: seedExhaustedQuota });
		await submitVent();
		await pressButton("See Pro");
		await pressButton("Subscribe");
		await pressButton("Continue");
		await pressButton("Glaze");
		expect(queryButton("Copy Cold reply")).toBeOnTheScreen();
	});

	test("subscribing from the seal sheet returns to it with custom times unlocked", async () => {
		await renderApp();
		await submitVent();
		await pressButton("Seal");
		await pressButton("Pick a time, Pro");
		await pressButton("Subscribe");
		await pressButton("Continue");
		expect(getButton("Pick a time")).toHaveAccessibleName("Pick a time");
	});

	test("Close returns to the previous screen", async () => {
		await renderApp({ url: "/settings" });
		await pressButton("See Pro");
		await pressButton("Close");
		expect(queryHeading("Settings")).toBeOnTheScreen();
	});
});

describe("offer", () => {
	test("shows the store's price and renewal terms", async () => {
		await renderPaywall();
		expect(screen.getByText("$4.99 a month")).toBeOnTheScreen();
		expect(screen.getByText(/renews monthly until you cancel/)).toBeOnTheScreen();
	});

	test("is busy while the price loads", async () => {
		await renderPaywall({ storeMode: "hang" });
		expect(getButton("Getting the price…")).toBeBusy();
	});

	test("can be retried when the store is unreachable", async () => {
		const { setFakeState } = await renderPaywall({ storeMode: "unreachable" });
		expect(screen.getByText("Can’t reach the App Store")).toBeOnTheScreen();
		await setFakeState({ storeMode: "reachable" });
		await pressButton("Retry");
		expect(queryButton("Subscribe")).toBeOnTheScreen();
	});

	test("is not made to a subscriber", async () => {
		await renderPaywall(PRO_STATE);
		expect(queryHeading("You have Pro")).toBeOnTheScreen();
		expect(queryButton("Subscribe")).not.toBeOnTheScreen();
	});

	test.each([
		["Terms", "Terms of Use"],
		["Privacy", "Privacy Policy"],
	])("links to %s", async (linkName, title) => {
		await renderPaywall();
		await pressButton(linkName);
		expect(queryHeading(title)).toBeOnTheScreen();
	});
});

test.each([
	["purchased", "You have Pro"],
	["pending", "Waiting for approval"],
	["cancelled", "Purchase cancelled"],
	["fail", "The purchase didn’t go through"],
	["hang", "Purchasing…"],
])("purchase mode %s shows %p", async (purchaseMode, message) => {
	await renderPaywall({ purchaseMode });
	await pressButton("Subscribe");
	expect(screen.getByText(message)).toBeOnTheScreen();
});

test("a pending purchase grants Pro only once it is approved", async () => {
	const { setFakeState } = await renderPaywall({ purchaseMode: "pending" });
	await pressButton("Subscribe");
	expect(queryHeading("You have Pro")).not.toBeOnTheScreen();
	await setFakeState(PRO_STATE);
	expect(queryHeading("You have Pro")).toBeOnTheScreen();
});

test("a purchase that outlives the paywall does not poll", async () => {
	await renderPaywall({ purchaseMode: "hang" });
	await pressButton("Subscribe");
	await pressButton("Close");
	await advanceTime(1000);
	const setTimeoutSpy = jest.spyOn(timeoutManager, "setTimeout");
	await advanceTime(1000);
	expect(setTimeoutSpy).toHaveBeenCalledTimes(0);
});

test.each([
	[{ entitlementMode: "restorable" }, /^Pro is restored/],
	[{ entitlementMode: "free" }, /^Nothing to restore/],
	[{ storeMode: "unreachable" }, /Try again later/],
])("Restore with %j shows %p", async (fakeState, message) => {
	await renderPaywall(fakeState);
	await pressButton("Restore");
	expect(screen.getByText(message)).toBeOnTheScreen();
});
