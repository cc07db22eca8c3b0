import { audioModule } from "./audio";
import { notificationsModule } from "./notifications";
import { sqliteModule } from "./sqlite";

const secrets = new Map<string, string>();

function mockAddListener() {
	return jest.fn(() => ({ remove() {} }));
}

/** Native modules by registered name. The libraries' own JavaScript runs on top of them. */
export const nativeModules = {
	ExpoAudio: audioModule,
	ExpoLocalAuthentication: {
		getEnrolledLevelAsync: jest.fn(async () => 3),
		authenticateAsync: jest.fn(async () => ({ success: true })),
	},
	ExpoNetwork: {
		getNetworkStateAsync: jest.fn(async () => ({ isConnected: true })),
		addListener: mockAddListener(),
	},
	ExpoNotificationChannelGroupManager: notificationsModule,
	ExpoNotificationChannelManager: notificationsModule,
	ExpoNotificationPermissionsModule: notificationsModule,
	ExpoNotificationPresenter: notificationsModule,
	ExpoNotificationScheduler: notificationsModule,
	ExpoNotificationsEmitter: notificationsModule,
	ExpoNotificationsHandlerModule: notificationsModule,
	ExpoScreenCapture: {
		allowScreenCapture: jest.fn(async () => {}),
		preventScreenCapture: jest.fn(async () => {}),
		enableAppSwitcherProtection: jest.fn(async () => {}),
	},
	ExpoSecureStore: {
		WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
		getValueWithKeyAsync: jest.fn(async (key: string) => secrets.get(key) ?? null),
		setValueWithKeyAsync: jest.fn(async (value: string, key: string) => secrets.set(key, value)),
		deleteValueWithKeyAsync: jest.fn(async (key: string) => secrets.delete(key)),
	},
	ExpoSharing: { shareAsync: jest.fn(async () => {}) },
	ExpoSpeechRecognition: { addListener: mockAddListener() },
	ExpoSQLite: sqliteModule,
	StoreBilling: {
		getCurrentTransactions: jest.fn(async () => []),
		getUnfinishedTransactions: jest.fn(async () => []),
		addListener: mockAddListener(),
	},
};

export const turboModulesByPlatform = {
	ios: {
		NativeAppleEmbeddings: {},
		NativeAppleLLM: { isAvailable: () => false },
		NativeAppleSpeech: {},
		NativeAppleTranscription: {},
		NativeAppleUtils: {},
	},
	android: {
		RNCDatePicker: { open: jest.fn() },
		RNCMaterialDatePicker: {},
		RNCMaterialTimePicker: {},
		RNCTimePicker: { open: jest.fn() },
	},
};
