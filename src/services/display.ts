import {
	allowScreenCaptureAsync,
	enableAppSwitcherProtectionAsync,
	preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Appearance, Platform } from "react-native";
import type { AppearancePreference } from "@/src/domain/settings";

const MAX_BLUR_INTENSITY = 1;

export interface Display {
	/** Applies appearance to native UI: the keyboard, pickers and the share sheet. */
	setAppearance(appearance: AppearancePreference): void;
	protectAppSwitcher(isAppLockEnabled: boolean): Promise<void>;
}

export const deviceDisplay: Display = {
	setAppearance(appearance) {
		Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance);
	},
	async protectAppSwitcher(isAppLockEnabled) {
		if (Platform.OS === "ios") return enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
		// The library skips a repeated prevent call, which would leave a recreated activity unprotected.
		await allowScreenCaptureAsync();
		// Android's only protection also blocks screenshots, so it follows the app lock.
		if (isAppLockEnabled) await preventScreenCaptureAsync();
	},
};
