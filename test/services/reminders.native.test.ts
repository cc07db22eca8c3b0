import { IosAuthorizationStatus } from "expo-notifications";
import { createDeviceReminders } from "@/src/services/reminders";
import {
	notificationEvents,
	notificationsModule,
} from "@/test/support/native-modules/notifications";

const reminders = createDeviceReminders();
const notification = { request: { identifier: "id-1", content: { data: { sealId: "seal-1" } } } };

test.each([
	[{ granted: false, canAskAgain: true, status: "denied" }, "requestable"],
	[{ granted: false, canAskAgain: false, status: "denied" }, "blocked"],
	[{ granted: false, ios: { status: IosAuthorizationStatus.PROVISIONAL } }, "granted"],
])("native permission %j is %s", async (response, expectedStatus) => {
	notificationsModule.getPermissionsAsync.mockResolvedValueOnce(response);
	expect(await reminders.getPermission()).toBe(expectedStatus);
});

test("a reminder has a date trigger, and the seal id as its only data", async () => {
	const recallAt = new Date("2027-01-13T09:00:00Z");
	const notificationId = await reminders.schedule(recallAt, "Ready", "seal-1");
	expect(notificationsModule.scheduleNotificationAsync).toHaveBeenCalledWith(
		notificationId,
		{ body: "Ready", data: { sealId: "seal-1" }, sound: true },
		{ type: "date", timestamp: recallAt.getTime(), channelId: "seal-reminders" },
	);
});

test("cancel also dismisses a delivered notification", async () => {
	await reminders.cancel("id-1");
	expect(notificationsModule.cancelScheduledNotificationAsync).toHaveBeenCalledWith("id-1");
	expect(notificationsModule.dismissNotificationAsync).toHaveBeenCalledWith("id-1");
});

test("the tap that launched the app is reported and cleared", () => {
	notificationsModule.getLastNotificationResponse.mockReturnValueOnce({ notification });
	const listener = jest.fn();
	const unsubscribe = reminders.subscribeToTaps(listener);
	unsubscribe();
	expect(listener).toHaveBeenCalledWith("seal-1");
	expect(notificationsModule.clearLastNotificationResponse).toHaveBeenCalled();
});

test("taps are reported until the listener unsubscribes", () => {
	const listener = jest.fn();
	const unsubscribe = reminders.subscribeToTaps(listener);
	notificationEvents.emit("onDidReceiveNotificationResponse", { notification });
	unsubscribe();
	notificationEvents.emit("onDidReceiveNotificationResponse", { notification });
	expect(listener.mock.calls).toEqual([["seal-1"]]);
});

test("a reminder shows a banner while the app is open", async () => {
	notificationEvents.emit("onHandleNotification", { id: "id-1", notification });
	await new Promise(setImmediate);
	expect(notificationsModule.handleNotificationAsync).toHaveBeenCalledWith(
		"id-1",
		expect.objectContaining({ shouldShowBanner: true }),
	);
});
