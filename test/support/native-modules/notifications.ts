import { EventEmitter } from "node:events";

export const notificationEvents = new EventEmitter();

const GRANTED_PERMISSION = { granted: true, canAskAgain: true };

/** The functions of all of expo-notifications' native modules that the app reaches. */
export const notificationsModule = {
	// Without this name, Expo routes the module's events through the legacy bridge.
	__expo_module_name__: "ExpoNotifications",
	getPermissionsAsync: jest.fn(async () => GRANTED_PERMISSION),
	requestPermissionsAsync: jest.fn(async () => GRANTED_PERMISSION),
	setNotificationChannelAsync: jest.fn(async () => {}),
	scheduleNotificationAsync: jest.fn(async (identifier: string) => identifier),
	getAllScheduledNotificationsAsync: jest.fn(async () => []),
	cancelScheduledNotificationAsync: jest.fn(async () => {}),
	cancelAllScheduledNotificationsAsync: jest.fn(async () => {}),
	getPresentedNotificationsAsync: jest.fn(async () => []),
	dismissNotificationAsync: jest.fn(async () => {}),
	dismissAllNotificationsAsync: jest.fn(async () => {}),
	getLastNotificationResponse: jest.fn(() => null),
	clearLastNotificationResponse: jest.fn(),
	handleNotificationAsync: jest.fn(async () => {}),
	addListener(eventName: string, listener: () => void) {
		notificationEvents.on(eventName, listener);
		return { remove: () => notificationEvents.off(eventName, listener) };
	},
};
