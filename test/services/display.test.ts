import { Appearance } from "react-native";
import { deviceDisplay } from "@/src/services/display";
import { nativeModules } from "@/test/support/native-modules";

test("the iOS app switcher is blurred even with the lock off", async () => {
	await deviceDisplay.protectAppSwitcher(false);
	expect(nativeModules.ExpoScreenCapture.enableAppSwitcherProtection).toHaveBeenCalledWith(1);
});

test("the system appearance removes the native override", () => {
	const setColorScheme = jest.spyOn(Appearance, "setColorScheme");
	deviceDisplay.setAppearance("system");
	expect(setColorScheme).toHaveBeenCalledWith("unspecified");
});
