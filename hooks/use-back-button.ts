import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

function useBackPressListener(onPress: () => void, isEnabled: boolean): void {
	const handlePress = useEffectEvent(() => {
		onPress();
		return true;
	});

	useEffect(() => {
		if (!isEnabled || Platform.OS !== "android") return;
		const subscription = BackHandler.addEventListener("hardwareBackPress", handlePress);
		return () => subscription.remove();
	}, [isEnabled]);
}

/** Replaces the action of Android's back button while the calling screen is focused. */
export function useBackButton(onPress: () => void): void {
	useBackPressListener(onPress, useIsFocused());
}

/** Makes Android's back button leave the app. It is for components outside the navigator. */
export function useExitOnBackButton(): void {
	useBackPressListener(BackHandler.exitApp, true);
}
