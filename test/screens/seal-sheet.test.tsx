import { fireEvent, screen } from "@testing-library/react-native";
import { addHours } from "date-fns/addHours";
import { millisecondsInMinute } from "date-fns/constants";
import { NativeDateTimePicker } from "@/components/seals/native-date-time-picker";
import { listActiveSeals } from "@/src/actions/seals";
import {
	advanceTime,
	dispatchEvent,
	enterText,
	getButton,
	LAUNCH_TIME,
	pressButton,
	pressButtonTwice,
	pressControl,
	queryButton,
	renderApp,
} from "@/test/support/render-app";
import { getVentField, HELD_TEXT, openTab, PRO_STATE, submitVent } from "./flows";

const CONFIRM_LABEL = /^Seal until/;

async function renderSealSheet(options = {}) {
	const app = await renderApp(options);
	await submitVent();
	await pressButton("Seal");
	return app;
}

async function pickCustomTime(date) {
	await pressButton("Pick a time");
	await dispatchEvent(() =>
		fireEvent(screen.UNSAFE_getByType(NativeDateTimePicker), "change", date),
	);
}

test("confirming opens the seal list with the chosen tier and delay", async () => {
	await renderSealSheet();
	await pressControl("radio", "Warm");
	await pressControl("radio", /^48 hours/);
	await pressButton(CONFIRM_LABEL);
	expect(getButton(/Warm, Sealed/)).toHaveTextContent(/48:00:00/);
});

test("confirming clears the composer", async () => {
	await renderSealSheet();
	await pressButton(CONFIRM_LABEL);
	await openTab("Vent");
	expect(getVentField()).toHaveDisplayValue("");
});

test("confirming twice creates one seal and one reminder", async () => {
	const { context, store } = await renderSealSheet();
	await pressButtonTwice(CONFIRM_LABEL);
	expect(await listActiveSeals(context)).toHaveLength(1);
	expect(store.getState().scheduledNotifications).toHaveLength(1);
});

test("the default preset is selected", async () => {
	await renderSealSheet({ settings: { defaultRecallHours: 48 } });
	expect(screen.getByRole("radio", { name: /^48 hours/ })).toBeChecked();
});

test("the preview shows the edited text", async () => {
	await renderApp();
	await submitVent();
	await pressButton("Edit Neutral reply");
	await enterText("Neutral reply text", HELD_TEXT);
	await pressButton("Seal");
	expect(screen.getByText(HELD_TEXT)).toBeOnTheScreen();
});

test("a Pro user's custom time becomes the reminder's time", async () => {
	const { store } = await renderSealSheet({ fakeState: PRO_STATE });
	const recallAt = addHours(LAUNCH_TIME, 3);
	await pickCustomTime(recallAt);
	await pressButton(CONFIRM_LABEL);
	expect(store.getState().scheduledNotifications).toMatchObject([{ at: recallAt.toISOString() }]);
});

test("a custom time that goes stale disables confirmation", async () => {
	await renderSealSheet({ fakeState: PRO_STATE });
	await pickCustomTime(addHours(LAUNCH_TIME, 1));
	expect(getButton(CONFIRM_LABEL)).toBeEnabled();
	await advanceTime(millisecondsInMinute);
	expect(getButton(CONFIRM_LABEL)).toBeDisabled();
});

test("a custom time that goes stale between two renders is refused on confirmation", async () => {
	const { context, setFakeState } = await renderSealSheet({ fakeState: PRO_STATE });
	await pickCustomTime(addHours(LAUNCH_TIME, 1));
	await setFakeState({ clockOffsetMs: millisecondsInMinute });
	await pressButton(CONFIRM_LABEL);
	expect(screen.getByText(/at least 1 hour from now/)).toBeOnTheScreen();
	expect(await listActiveSeals(context)).toEqual([]);
});

test.each([
	[{ notificationPermission: "blocked" }, "Turn on"],
	[{ isSchedulingFailing: true }, "Retry"],
])("after sealing with %j, the banner's %p schedules the reminder", async (fakeState, label) => {
	const { store, setFakeState } = await renderSealSheet({ fakeState });
	await pressButton(CONFIRM_LABEL);
	await setFakeState({ isSchedulingFailing: false });
	await pressButton(label);
	expect(store.getState().scheduledNotifications).toHaveLength(1);
	expect(queryButton(label)).not.toBeOnTheScreen();
});
