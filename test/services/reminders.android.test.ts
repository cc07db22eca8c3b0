import { createDeviceReminders } from "@/src/services/reminders";
import { notificationsModule } from "@/test/support/native-modules/notifications";

test("the channel is created before the permission prompt", async () => {
	await createDeviceReminders().requestPermission();
	const { requestPermissionsAsync, setNotificationChannelAsync } = notificationsModule;
	expect(setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
		requestPermissionsAsync.mock.invocationCallOrder[0],
	);
});
