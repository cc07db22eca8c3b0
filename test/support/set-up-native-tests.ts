import "react-native-gesture-handler/jestSetup";
import { format } from "node:util";
import { Dimensions, NativeModules, Platform } from "react-native";
import { nativeModules, turboModulesByPlatform } from "./native-modules";

Object.assign(globalThis.expo.modules, nativeModules);
Object.assign(NativeModules, Platform.select(turboModulesByPlatform));
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

// jest-expo simulates Expo Go, and the app is a standalone build.
jest.mock("expo/src/environment/ExpoGo", () => ({ isRunningInExpoGo: () => false }));
jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock("expo-constants", () => ({
	...jest.requireActual("expo-constants"),
	__esModule: true,
	default: { expoConfig: require("@/app.json").expo, executionEnvironment: "bare" },
}));
jest.mock("expo-crypto", () => ({ getRandomValues: require("node:crypto").randomFillSync }));
jest.mock("react-native-keyboard-controller", () =>
	require("react-native-keyboard-controller/jest"),
);
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
// expo-router's testing library installs this mock, which lacks useReducedMotion.
jest.mock("react-native-reanimated/mock", () => ({
	...jest.requireActual("react-native-reanimated/mock"),
	useReducedMotion: () => false,
}));
// FlashList renders only the rows that fit its measured size, and Jest has no layout.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
	...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
	measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
	measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
	measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

// A warning or an error on the console fails the test that caused it.
const consoleMessages: string[] = [];

beforeEach(() => {
	for (const method of ["warn", "error"] as const) {
		jest.spyOn(console, method).mockImplementation((...values) => {
			consoleMessages.push(format(...values));
		});
	}
});

afterEach(() => {
	jest.clearAllMocks();
	expect(consoleMessages.splice(0)).toEqual([]);
});
