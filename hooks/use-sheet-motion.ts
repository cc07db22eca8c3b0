import { useEffect } from "react";
import type { LayoutChangeEvent, ViewStyle } from "react-native";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import {
	type AnimatedStyle,
	useAnimatedStyle,
	useSharedValue,
	withSpring,
	withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { MOTION } from "@/theme/motion";

const CLOSE_DISTANCE = 100;
const CLOSE_VELOCITY = 800;

type SheetMotion = {
	panelStyle: AnimatedStyle<ViewStyle>;
	scrimStyle: AnimatedStyle<ViewStyle>;
	dragGesture: PanGesture;
	handleLayout: (event: LayoutChangeEvent) => void;
	/** Slides the sheet out, then calls onClosed. */
	closeSheet: () => void;
};

export function useSheetMotion(onClosed: () => void): SheetMotion {
	const hiddenFraction = useSharedValue(1);
	const panelHeight = useSharedValue(1);

	useEffect(() => {
		hiddenFraction.set(withSpring(0, MOTION.sheetSpring));
	}, [hiddenFraction]);

	const closeSheet = (): void => {
		"worklet";
		hiddenFraction.set(
			withTiming(1, MOTION.standard, (isFinished) => {
				if (isFinished) scheduleOnRN(onClosed);
			}),
		);
	};

	const dragGesture = Gesture.Pan()
		.onUpdate((event) => {
			hiddenFraction.set(Math.max(0, event.translationY / panelHeight.get()));
		})
		.onEnd((event) => {
			if (event.translationY > CLOSE_DISTANCE || event.velocityY > CLOSE_VELOCITY) closeSheet();
			else hiddenFraction.set(withSpring(0, MOTION.sheetSpring));
		});

	const panelStyle = useAnimatedStyle(() => ({
		transform: [{ translateY: `${hiddenFraction.get() * 100}%` as const }],
	}));
	const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 - hiddenFraction.get() }));

	return {
		panelStyle,
		scrimStyle,
		dragGesture,
		handleLayout: (event) => panelHeight.set(event.nativeEvent.layout.height),
		closeSheet,
	};
}
