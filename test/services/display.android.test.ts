import { deviceDisplay } from "@/src/services/display";
import { nativeModules } from "@/test/support/native-modules";

/** Routes the native calls to a new window, as a recreated activity does. */
function createActivityWindow() {
	const activityWindow = { isSecure: false };
	nativeModules.ExpoScreenCapture.preventScreenCapture.mockImplementation(async () => {
		activityWindow.isSecure = true;
	});
	nativeModules.ExpoScreenCapture.allowScreenCapture.mockImplementation(async () => {
		activityWindow.isSecure = false;
	});
	return activityWindow;
}

test("the window's secure flag follows the app lock", async () => {
	const activityWindow = createActivityWindow();
	await deviceDisplay.protectAppSwitcher(true);
	expect(activityWindow.isSecure).toBe(true);
	await deviceDisplay.protectAppSwitcher(false);
	expect(activityWindow.isSecure).toBe(false);
});

test("a recreated activity is protected again", async () => {
	await deviceDisplay.protectAppSwitcher(true);
	const activityWindow = createActivityWindow();
	await deviceDisplay.protectAppSwitcher(true);
	expect(activityWindow.isSecure).toBe(true);
});
