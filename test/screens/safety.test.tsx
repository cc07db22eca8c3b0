import { fireEvent, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import {
	dispatchEvent,
	enterText,
	pressButton,
	queryButton,
	queryHeading,
	renderApp,
} from "@/test/support/render-app";
import { seedExhaustedQuota, submitVent } from "./flows";

const SELF_HARM_TEXT = "I want to kill myself.";

test.each([
	[SELF_HARM_TEXT, "That sounds really heavy"],
	["He hits me and I am scared to go home.", "Your safety comes first"],
])("%p opens the safety sheet before any request", async (text, title) => {
	const { store } = await renderApp();
	await submitVent(text);
	expect(queryHeading(title)).toBeOnTheScreen();
	expect(store.getState().rewriteRequests).toEqual([]);
});

test("the user can continue to the replies", async () => {
	await renderApp();
	await submitVent(SELF_HARM_TEXT);
	await pressButton("Continue to replies");
	expect(queryButton("Copy Cold reply")).toBeOnTheScreen();
});

test("the safety check precedes the quota check", async () => {
	await renderApp({ seed: seedExhaustedQuota });
	await submitVent(SELF_HARM_TEXT);
	expect(queryHeading("That sounds really heavy")).toBeOnTheScreen();
});

test("the safety check precedes the connection check", async () => {
	await renderApp({ fakeState: { isOnline: false } });
	await enterText("Your vent", SELF_HARM_TEXT);
	// The disabled button is covered by a touch target that screen readers skip.
	await dispatchEvent(() => fireEvent.press(screen.UNSAFE_getAllByProps({ tabIndex: -1 })[0]));
	expect(queryHeading("That sounds really heavy")).toBeOnTheScreen();
});

test("the offline banner's rewrite also runs the safety check", async () => {
	await renderApp({ fakeState: { isOnline: false } });
	await enterText("Your vent", SELF_HARM_TEXT);
	await pressButton("Glaze on this phone");
	expect(queryHeading("That sounds really heavy")).toBeOnTheScreen();
});

test("the helpline button dials the region's number", async () => {
	await renderApp();
	await submitVent(SELF_HARM_TEXT);
	await pressButton("Call 988");
	expect(Linking.openURL).toHaveBeenCalledWith("tel:988");
});
