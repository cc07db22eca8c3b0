import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { advanceTime, enterText, pressButton, renderApp } from "@/test/support/render-app";
import { openTab, seedSeal, submitVent } from "./flows";

const { announceForAccessibility } = AccessibilityInfo;

test.each([
	["fixed", "Three replies are ready"],
	["fail", "The server had a problem"],
])("rewrite mode %s announces %p", async (rewriteMode, message) => {
	await renderApp({ fakeState: { rewriteMode } });
	await submitVent();
	expect(announceForAccessibility).toHaveBeenLastCalledWith(message);
});

test("Copy is announced", async () => {
	await renderApp();
	await submitVent();
	await pressButton("Copy Warm reply");
	expect(announceForAccessibility).toHaveBeenLastCalledWith("Copied");
});

test("an input error is announced once, not on each keystroke", async () => {
	await renderApp();
	await enterText("Your vent", "a".repeat(2001));
	await enterText("Your vent", "a".repeat(2002));
	expect(announceForAccessibility.mock.calls).toEqual([[expect.stringMatching(/over 2,000/)]]);
});

test("a countdown is neither announced nor exposed", async () => {
	await renderApp({ url: "/seals", seed: seedSeal });
	await advanceTime(3000);
	expect(screen.getByText("23:59:57", { hidden: true })).toBeOnTheScreen();
	expect(screen.queryByText("23:59:57")).not.toBeOnTheScreen();
	expect(announceForAccessibility).not.toHaveBeenCalled();
});

test("a sheet hides the tab bar from screen readers until it closes", async () => {
	await renderApp();
	await pressButton("See what’s sent");
	expect(screen.queryByLabelText("Settings")).not.toBeOnTheScreen();
	await pressButton("Close");
	expect(screen.getByLabelText("Settings")).toBeOnTheScreen();
});

test("the current tab is marked as selected", async () => {
	await renderApp();
	await openTab("Vault");
	expect(screen.getByLabelText("Vault")).toBeSelected();
});
