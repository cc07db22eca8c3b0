import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { getPermissionStatus, type PermissionService, type PermissionStatus } from "./permission";

const CHANNEL_ID = "seal-reminders";

export interface Reminders extends PermissionService {
	/** Returns the notification id. sealId is the notification's only payload. */
	schedule(at: Date, body: string, sealId: string): Promise<string>;
	/** Removes a scheduled or delivered notification. */
	cancel(notificationId: string): Promise<void>;
	cancelAll(): Promise<void>;
	listScheduledIds(): Promise<string[]>;
	listDeliveredIds(): Promise<string[]>;
	/** Also reports the tap that launched the app. Returns the unsubscribe function. */
	subscribeToTaps(listener: (sealId: string) => void): () => void;
	/** Reports deliveries in the foreground. Returns the unsubscribe function. */
	subscribeToDeliveries(listener: () => void): () => void;
}

/** Android shows no permission prompt until a channel exists. */
async function createChannel(): Promise<void> {
	if (Platform.OS !== "android") return;
	await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
		name: "Sealed messages",
		importance: Notifications.AndroidImportance.DEFAULT,
	});
}

function getNotificationStatus(
	response: Notifications.NotificationPermissionsStatus,
): PermissionStatus {
	const isProvisional = response.ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL;
	return isProvisional ? "granted" : getPermissionStatus(response);
}

export function createDeviceReminders(): Reminders {
	Notifications.setNotificationHandler({
		handleNotification: async () => ({
			shouldShowBanner: true,
			shouldShowList: true,
			// Android shows no banner for a silent notification.
			shouldPlaySound: true,
			shouldSetBadge: false,
		}),
	});

	return {
		getPermission: async () => getNotificationStatus(await Notifications.getPermissionsAsync()),
		async requestPermission() {
			await createChannel();
			return getNotificationStatus(await Notifications.requestPermissionsAsync());
		},
		async schedule(at, body, sealId) {
			await createChannel();
			return Notifications.scheduleNotificationAsync({
				content: { body, data: { sealId }, sound: true },
				trigger: {
					type: Notifications.SchedulableTriggerInputTypes.DATE,
					date: at,
					channelId: CHANNEL_ID,
				},
			});
		},
		async cancel(notificationId) {
			await Notifications.cancelScheduledNotificationAsync(notificationId);
			await Notifications.dismissNotificationAsync(notificationId);
		},
		async cancelAll() {
			await Notifications.cancelAllScheduledNotificationsAsync();
			await Notifications.dismissAllNotificationsAsync();
		},
		async listScheduledIds() {
			const requests = await Notifications.getAllScheduledNotificationsAsync();
			return requests.map((request) => request.identifier);
		},
		async listDeliveredIds() {
			const notifications = await Notifications.getPresentedNotificationsAsync();
			return notifications.map((notification) => notification.request.identifier);
		},
		subscribeToTaps(listener) {
			function handleResponse(response: Notifications.NotificationResponse | null): void {
				const sealId = response?.notification.request.content.data?.sealId;
				if (typeof sealId !== "string") return;
				Notifications.clearLastNotificationResponse();
				listener(sealId);
			}
			handleResponse(Notifications.getLastNotificationResponse());
			const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
			return () => subscription.remove();
		},
		subscribeToDeliveries(listener) {
			const subscription = Notifications.addNotificationReceivedListener(listener);
			return () => subscription.remove();
		},
	};
}
