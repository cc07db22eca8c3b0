import { screen } from "@testing-library/react-native";
import { enterText, pressButton, queryHeading, renderApp } from "@/test/support/render-app";
import { HELD_TEXT, SEAL_ID, seedHistory, seedSeal, submitVent } from "./flows";

describe("a reminder tap", () => {
	test("opens its seal", async () => {
		const { setFakeState } = await renderApp({ seed: seedSeal });
		await setFakeState({ tappedSealId: SEAL_ID });
		expect(screen.getByText(HELD_TEXT)).toBeOnTheScreen();
	});

	test("opens its seal from a cold start", async () => {
		await renderApp({ seed: seedSeal, fakeState: { tappedSealId: SEAL_ID } });
		expect(screen.getByText(HELD_TEXT)).toBeOnTheScreen();
	});

	test("opens the seal list from a cold start if its seal was deleted", async () => {
		await renderApp({ fakeState: { tappedSealId: SEAL_ID } });
		expect(queryHeading("Orbit")).toBeOnTheScreen();
	});

	test("opens the seal list from a pushed screen if its seal was deleted", async () => {
		const { setFakeState } = await renderApp();
		await submitVent();
		await setFakeState({ tappedSealId: SEAL_ID });
		expect(queryHeading("Orbit")).toBeOnTheScreen();
	});

	test("over an unsaved form leads to the discard prompt once its seal is finished", async () => {
		const { setFakeState } = await renderApp({ url: "/settings/server", seed: seedSeal });
		await enterText("Model", "small");
		await setFakeState({ tappedSealId: SEAL_ID });
		await pressButton("Mark sent");
		expect(queryHeading("Discard your changes?")).toBeOnTheScreen();
	});
});

describe("a deep link", () => {
	test.each([
		["/seal/unknown", "Orbit"],
		["/vent/unknown", "Vault"],
		["/results", "Vent"],
		["/welcome", "Vent"],
		["/no/such/route", "Vent"],
	])("to %s falls back to the %s tab", async (url, title) => {
		await renderApp({ url });
		expect(queryHeading(title)).toBeOnTheScreen();
	});

	test("to a readable vent shows it", async () => {
		await renderApp({ url: "/vent/vent-10", seed: seedHistory });
		expect(screen.getByText("Complaint 10.")).toBeOnTheScreen();
	});

	test("to a locked vent loads none of its text", async () => {
		await renderApp({ url: "/vent/vent-11", seed: seedHistory });
		expect(queryHeading("This one is locked")).toBeOnTheScreen();
		expect(screen.queryByText(/(Complaint|Person) 11/, { hidden: true })).not.toBeOnTheScreen();
	});

	test("has the tabs below it", async () => {
		await renderApp({ url: "/privacy" });
		await pressButton("Back");
		expect(queryHeading("Vent")).toBeOnTheScreen();
	});
});
