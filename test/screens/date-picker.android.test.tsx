import { screen } from "@testing-library/react-native";
import { addHours } from "date-fns/addHours";
import { NativeModules } from "react-native";
import { getButton, LAUNCH_TIME, pressButton, renderApp } from "@/test/support/render-app";
import { PRO_STATE, SEAL_ID, seedSeal } from "./flows";

const { RNCDatePicker: datePickerModule, RNCTimePicker: timePickerModule } = NativeModules;

const DISMISSAL = { action: "dismissedAction" };
const PICKED_DAY = addHours(LAUNCH_TIME, 72);
const PICKED_TIME = addHours(PICKED_DAY, 5);

async function renderPicker() {
	const app = await renderApp({ url: `/seal/${SEAL_ID}`, seed: seedSeal, fakeState: PRO_STATE });
	await pressButton("Snooze");
	await pressButton("Pick a time");
	return app;
}

beforeEach(() => {
	datePickerModule.open.mockResolvedValue({
		action: "dateSetAction",
		timestamp: PICKED_DAY.getTime(),
	});
	timePickerModule.open.mockResolvedValue({
		action: "timeSetAction",
		timestamp: PICKED_TIME.getTime(),
	});
});

test("the date dialog opens once, bounded from 1 hour to 30 days", async () => {
	await renderPicker();
	expect(datePickerModule.open.mock.calls).toMatchObject([
		[
			{
				minimumDate: addHours(LAUNCH_TIME, 1).getTime(),
				maximumDate: addHours(LAUNCH_TIME, 30 * 24).getTime(),
			},
		],
	]);
});

test("the time dialog starts on the picked day", async () => {
	await renderPicker();
	expect(timePickerModule.open.mock.calls).toMatchObject([[{ value: PICKED_DAY.getTime() }]]);
});

test("the time dialog's result becomes the reminder's time", async () => {
	const { store } = await renderPicker();
	await pressButton(/^Snooze until/);
	expect(store.getState().scheduledNotifications).toMatchObject([
		{ at: PICKED_TIME.toISOString() },
	]);
});

test("dismissing the date dialog skips the time dialog", async () => {
	datePickerModule.open.mockResolvedValue(DISMISSAL);
	await renderPicker();
	expect(timePickerModule.open).not.toHaveBeenCalled();
});

test("the dialogs can be reopened after a dismissal", async () => {
	timePickerModule.open.mockResolvedValue(DISMISSAL);
	await renderPicker();
	await pressButton(/^Change the time/);
	expect(datePickerModule.open).toHaveBeenCalledTimes(2);
});

test("a time before the minimum, which the time dialog allows, is refused", async () => {
	timePickerModule.open.mockResolvedValue({
		action: "timeSetAction",
		timestamp: LAUNCH_TIME.getTime(),
	});
	await renderPicker();
	expect(getButton(/^Snooze until/)).toBeDisabled();
});

test("a dialog that fails to open is reported", async () => {
	datePickerModule.open.mockRejectedValue(new Error("No activity is attached"));
	await renderPicker();
	expect(screen.getByText(/That didn’t work/)).toBeOnTheScreen();
});
