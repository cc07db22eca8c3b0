import { screen } from "@testing-library/react-native";
import { millisecondsInDay } from "date-fns/constants";
import {
	advanceTime,
	enterText,
	getButton,
	pressButton,
	pressButtonTwice,
	queryButton,
	queryHeading,
	renderApp,
} from "@/test/support/render-app";
import { openTab, SEAL_ID, seedSeal, VENT_TEXT } from "./flows";

function renderSeal() {
	return renderApp({ url: `/seal/${SEAL_ID}`, seed: seedSeal });
}

function renderAlmostDueSeal(url) {
	const getCurrentTime = () => new Date(Date.now() + millisecondsInDay - 2000);
	return renderApp({ url, seed: seedSeal, services: { getCurrentTime } });
}

test("the empty list leads to the composer", async () => {
	await renderApp({ url: "/seals" });
	await pressButton("Start a vent");
	expect(queryHeading("Vent")).toBeOnTheScreen();
});

test.each(["/seals", `/seal/${SEAL_ID}`])("a seal turns Due while %s is open", async (url) => {
	await renderAlmostDueSeal(url);
	expect(screen.getByText("Sealed")).toBeOnTheScreen();
	await advanceTime(3000);
	expect(screen.getByText("Due")).toBeOnTheScreen();
});

test("the tab counts a seal that turns Due", async () => {
	await renderAlmostDueSeal("/");
	await advanceTime(3000);
	expect(screen.getByLabelText("Orbit, 1 due")).toBeOnTheScreen();
});

test("a seal that fell due in the background is Due on return", async () => {
	const { setFakeState } = await renderApp({ url: "/seals", seed: seedSeal });
	await setFakeState({ appState: "background" });
	await setFakeState({ appState: "active", clockOffsetMs: millisecondsInDay });
	expect(queryButton(/^Dana, Cold, Due/)).toBeOnTheScreen();
});

test("Snooze adds 24 hours once, even on a double tap", async () => {
	await renderSeal();
	await pressButton("Snooze");
	await pressButtonTwice(/^Snooze until/);
	await pressButton("Back");
	await openTab("Orbit");
	expect(getButton(/^Dana, Cold, Snoozed/)).toHaveTextContent(/48:00:00/);
});

test("a released seal shows as Released in history", async () => {
	await renderSeal();
	await pressButton("Release");
	await pressButton("Release");
	await openTab("Vault");
	expect(queryButton(/^Dana, Released/)).toBeOnTheScreen();
});

test("cancelling the release keeps the seal", async () => {
	await renderSeal();
	await pressButton("Release");
	await pressButton("Cancel");
	expect(screen.getByText("Sealed")).toBeOnTheScreen();
});

test("a seal that is marked sent shows as Sent in history", async () => {
	await renderSeal();
	await pressButton("Mark sent");
	await openTab("Vault");
	expect(queryButton(/^Dana, Sent/)).toBeOnTheScreen();
});

test("deleting the last seal returns to the empty list", async () => {
	await renderSeal();
	await pressButton("Delete seal");
	await pressButton("Delete");
	expect(queryHeading("Nothing in orbit.")).toBeOnTheScreen();
});

test.each(["Copy", "Share"])("%s does not mark the seal sent", async (verb) => {
	await renderSeal();
	await pressButton(`${verb} Cold reply`);
	expect(screen.getByText("Sealed")).toBeOnTheScreen();
});

test("the held text can be edited", async () => {
	await renderSeal();
	await pressButton("Edit Cold reply");
	await enterText("Cold reply text", "The answer is no.");
	await pressButton("Finish editing Cold reply");
	expect(screen.getByText("The answer is no.")).toBeOnTheScreen();
});

test("the original vent appears only on request", async () => {
	await renderSeal();
	expect(screen.queryByText(VENT_TEXT)).not.toBeOnTheScreen();
	await pressButton("What I vented");
	expect(screen.getByText(VENT_TEXT)).toBeOnTheScreen();
});
