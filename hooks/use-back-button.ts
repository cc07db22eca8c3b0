import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Replaces the action of Android's back button while the calling screen is focused. */
export function useBackButton(onPress: () => void): void {
	const isFocused = useIsFocused();
	const handlePress = useEffectEvent(() => {
		onPress();
		return true;
	});

	useEffect(() => {
		if (!isFocused || Platform.OS !== "android") return;
		const subscription = BackHandler.addEventListener("hardwareBackPress", handlePress);
		return () => subscription.remove();
	}, [isFocused]);
}
