import { screen } from "@testing-library/react-native";
import {
	advanceTime,
	enterText,
	getButton,
	pressButton,
	pressButtonTwice,
	queryButton,
	renderApp,
} from "@/test/support/render-app";
import { getVentField, seedExhaustedQuota, submitVent, VENT_TEXT } from "./flows";

describe("input", () => {
	test.each([
		["empty", ""],
		["whitespace-only", " \n\t "],
		["2,001-character", "a".repeat(2001)],
	])("%s text disables submission", async (_name, text) => {
		await renderApp();
		await enterText("Your vent", text);
		expect(getButton("Glaze")).toBeDisabled();
	});

	test("a 1 MB paste is kept whole, with an explanation", async () => {
		await renderApp();
		await enterText("Your vent", "a".repeat(1_000_000));
		expect(getVentField().props.value).toHaveLength(1_000_000);
		expect(screen.getByText(/over 2,000 characters/)).toBeOnTheScreen();
	});

	test("the counter counts an emoji as one character", async () => {
		await renderApp();
		await enterText("Your vent", "😡".repeat(2000));
		expect(screen.getByLabelText("2000 of 2000 characters")).toBeOnTheScreen();
	});

	test("a 41-character label disables submission, with an explanation", async () => {
		await renderApp();
		await enterText("Your vent", VENT_TEXT);
		await enterText("Who is this about", "a".repeat(41));
		expect(getButton("Glaze")).toBeDisabled();
		expect(screen.getByText(/40 characters/)).toBeOnTheScreen();
	});

	test.each([
		["emoji-only", "😡😡😡"],
		["right-to-left", "لا أريد أن أذهب إلى الحفلة"],
		["placeholder-like", "Tell [PERSON] that I am not coming."],
	])("%s text gets three replies", async (_name, text) => {
		await renderApp();
		await submitVent(text);
		expect(screen.getAllByRole("button", { name: /^Copy/ })).toHaveLength(3);
	});

	test("a starter chip fills the empty composer", async () => {
		await renderApp();
		await pressButton("They want money");
		expect(getVentField()).toHaveDisplayValue(/borrow money/);
	});

	test("a double tap sends one request", async () => {
		const { store } = await renderApp();
		await enterText("Your vent", VENT_TEXT);
		await pressButtonTwice("Glaze");
		expect(store.getState().rewriteRequests).toHaveLength(1);
	});
});

describe("draft", () => {
	test("the text and label survive a restart", async () => {
		const { restartApp } = await renderApp();
		await enterText("Who is this about", "Dana");
		await enterText("Your vent", VENT_TEXT);
		await restartApp();
		expect(screen.getByLabelText("Who is this about")).toHaveDisplayValue("Dana");
		expect(getVentField()).toHaveDisplayValue(VENT_TEXT);
	});

	test("View replies reopens the replies after a restart, without a request", async () => {
		const { restartApp, store } = await renderApp();
		await submitVent();
		await restartApp();
		await pressButton("View replies");
		expect(queryButton("Copy Cold reply")).toBeOnTheScreen();
		expect(store.getState().rewriteRequests).toHaveLength(1);
	});

	test("Clear discards the text and its replies", async () => {
		await renderApp();
		await submitVent();
		await pressButton("Back");
		await pressButton("Clear");
		expect(getVentField()).toHaveDisplayValue("");
		expect(queryButton("View replies")).not.toBeOnTheScreen();
	});

	test("Undo restores the text and its replies", async () => {
		await renderApp();
		await submitVent();
		await pressButton("Back");
		await pressButton("Clear");
		await pressButton("Undo");
		expect(getVentField()).toHaveDisplayValue(VENT_TEXT);
		expect(queryButton("View replies")).toBeOnTheScreen();
	});
});

describe("quota and connection", () => {
	test("the badge counts a rewrite", async () => {
		await renderApp();
		await submitVent();
		await pressButton("Back");
		expect(screen.getByLabelText("4 of 5 rewrites left today")).toBeOnTheScreen();
	});

	test("at the limit, submitting shows the banner instead of sending", async () => {
		const { store } = await renderApp({ seed: seedExhaustedQuota });
		await submitVent();
		expect(screen.getByText("That’s today’s five")).toBeOnTheScreen();
		expect(store.getState().rewriteRequests).toEqual([]);
	});

	test("the quota resets at midnight while the app is open", async () => {
		await renderApp({ seed: seedExhaustedQuota });
		await advanceTime(15 * 3_600_000 + 1000);
		expect(screen.getByLabelText("5 of 5 rewrites left today")).toBeOnTheScreen();
	});

	test("losing the connection disables submission to a server", async () => {
		const { setFakeState } = await renderApp();
		await enterText("Your vent", VENT_TEXT);
		await setFakeState({ isOnline: false });
		expect(getButton("Glaze")).toBeDisabled();
		expect(screen.getByText("Needs a connection to glaze")).toBeOnTheScreen();
	});

	test("offline, the banner rewrites on the device", async () => {
		await renderApp({ fakeState: { isOnline: false } });
		await enterText("Your vent", VENT_TEXT);
		await pressButton("Glaze on this phone");
		expect(screen.getByText(/From built-in phrases/)).toBeOnTheScreen();
	});

	test("the request preview shows exactly what the server then receives", async () => {
		const { store } = await renderApp();
		await enterText("Who is this about", "Dana");
		await enterText("Your vent", "Dana keeps writing from dana@example.com");
		const expectedText = "[PERSON] keeps writing from [EMAIL]";
		await pressButton("See what’s sent");
		expect(screen.getByText(expectedText)).toBeOnTheScreen();
		await pressButton("Close");
		await pressButton("Glaze");
		expect(store.getState().rewriteRequests).toEqual([expectedText]);
	});
});

test("a new rewrite withdraws the Undo of an earlier Clear", async () => {
	await renderApp();
	await enterText("Your vent", "An earlier vent");
	await pressButton("Clear");
	await enterText("Your vent", VENT_TEXT);
	await pressButton("Glaze");
	expect(screen.queryByText("Undo")).not.toBeOnTheScreen();
});
