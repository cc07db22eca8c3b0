import { screen } from "@testing-library/react-native";
import {
	enterText,
	pressButton,
	pressControl,
	queryButton,
	queryHeading,
	renderApp,
} from "@/test/support/render-app";
import { COLORS } from "@/theme/colors";
import { getVentField, openTab, PRO_STATE, seedExhaustedQuota, seedSeal, VENT_TEXT } from "./flows";

test("the default reminder survives a restart", async () => {
	const { restartApp } = await renderApp({ url: "/settings" });
	await pressControl("radio", "48 hours");
	await restartApp();
	await openTab("Settings");
	expect(screen.getByRole("radio", { name: "48 hours" })).toBeChecked();
});

test("the dark appearance applies to the app", async () => {
	await renderApp({ url: "/settings" });
	await pressButton(/^Appearance/);
	await pressControl("radio", "Dark");
	expect(queryHeading("Appearance")).toHaveStyle({ color: COLORS.dark.text });
});

test("the dark appearance applies to native UI", async () => {
	const display = { setAppearance: jest.fn(), protectAppSwitcher: jest.fn() };
	await renderApp({ url: "/settings", services: { display } });
	await pressButton(/^Appearance/);
	await pressControl("radio", "Dark");
	expect(display.setAppearance).toHaveBeenLastCalledWith("dark");
});

test("a free user sees the remaining rewrites", async () => {
	await renderApp({ url: "/settings", seed: seedExhaustedQuota });
	expect(screen.getByText("0 of 5 rewrites left today")).toBeOnTheScreen();
});

test("a subscriber sees the renewal date and Manage", async () => {
	await renderApp({ url: "/settings", fakeState: PRO_STATE });
	expect(screen.getByText(/^Renews or ends/)).toBeOnTheScreen();
	expect(queryButton("Manage subscription")).toBeOnTheScreen();
});

test("Restore purchases updates the plan", async () => {
	await renderApp({ url: "/settings", fakeState: { entitlementMode: "restorable" } });
	await pressButton("Restore purchases");
	expect(screen.getByText("Leeway Pro")).toBeOnTheScreen();
});

describe("engine choice", () => {
	test("selecting the built-in engine updates the composer", async () => {
		await renderApp({ url: "/settings/engine" });
		await pressControl("radio", /^This phone/);
		await pressButton("Back");
		expect(screen.getByText("Stays on this phone")).toBeOnTheScreen();
	});

	test.each([/^Apple’s model, Unavailable/, /^A server, Unavailable/])(
		"%p is disabled",
		async (name) => {
			await renderApp({ url: "/settings/engine", services: { defaultServer: null } });
			expect(screen.getByRole("radio", { name })).toBeDisabled();
		},
	);
});

describe("Delete all data", () => {
	test("Cancel keeps the history", async () => {
		await renderApp({ url: "/settings", seed: seedSeal });
		await pressButton("Delete all data");
		await pressButton("Cancel");
		await openTab("Vault");
		expect(queryButton(/^Dana/)).toBeOnTheScreen();
	});

	test("confirming leads through Welcome to an empty app", async () => {
		await renderApp({ seed: seedSeal });
		await enterText("Your vent", VENT_TEXT);
		await openTab("Settings");
		await pressButton("Delete all data");
		await pressButton("Delete all");
		await pressButton("Start venting");
		expect(getVentField()).toHaveDisplayValue("");
		await openTab("Vault");
		expect(queryHeading("No history yet.")).toBeOnTheScreen();
	});
});

test("a failure of Delete all data is shown", async () => {
	const { services } = await renderApp({ url: "/settings" });
	jest.spyOn(services.reminders, "cancelAll").mockRejectedValue(new Error("cancelAll failed"));
	await pressButton("Delete all data");
	await pressButton("Delete all");
	expect(screen.getByText(/^That didn’t work/)).toBeOnTheScreen();
});
