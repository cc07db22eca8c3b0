import { readFileSync, rmSync } from "node:fs";
import { join } from "node:path";
import { render, screen } from "@testing-library/react-native";
import { AppRegistry, Platform } from "react-native";
import { notificationsModule } from "@/test/support/native-modules/notifications";
import { sqliteModule } from "@/test/support/native-modules/sqlite";
import { enterText, flushUpdates, pressButton, queryButton } from "@/test/support/render-app";
import { getVentField, VENT_TEXT } from "./flows";

// require.context exists only in Metro.
jest.mock("@/components/root/route-modules", () => ({
	routeModules: require("expo-router/testing-library").getMockContext("./app"),
}));

const DATABASE_PATH = join(sqliteModule.defaultDatabaseDirectory, "leeway.db");

// The latest OS versions, so that iOS also loads the package of Apple's model.
jest.spyOn(Platform, "Version", "get").mockReturnValue(Platform.OS === "ios" ? "26.0" : 36);

const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
require("@/index");
const [, getRootComponent] = registerComponent.mock.calls.find(([appKey]) => appKey === "main");
const App = getRootComponent();

async function launchApp() {
	render(<App />);
	await flushUpdates();
}

async function writeFirstVent() {
	await launchApp();
	await pressButton("Start venting");
	await enterText("Your vent", VENT_TEXT);
}

beforeEach(() => {
	jest.useFakeTimers();
	rmSync(DATABASE_PATH, { force: true });
});

test("the first launch shows Welcome", async () => {
	await launchApp();
	expect(queryButton("Start venting")).toBeOnTheScreen();
});

test("a vent becomes a seal with a native notification", async () => {
	await writeFirstVent();
	await pressButton("Glaze");
	await pressButton("Seal");
	await pressButton(/^Seal until/);
	expect(queryButton(/Neutral, Sealed/)).toBeOnTheScreen();
	expect(notificationsModule.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
});

test("the database file holds no readable text", async () => {
	await writeFirstVent();
	expect(readFileSync(DATABASE_PATH).includes(VENT_TEXT)).toBe(false);
});

test("the next launch reopens the database with the stored key", async () => {
	await writeFirstVent();
	screen.unmount();
	await launchApp();
	expect(getVentField()).toHaveDisplayValue(VENT_TEXT);
});
