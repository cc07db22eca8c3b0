import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { RADII } from "@/theme/layout";
import { MOTION } from "@/theme/motion";
import { createStyleHook } from "@/theme/theme-context";

const THUMB_TRAVEL = 20;

export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
	const styles = useStyles();
	const positionStyle = useAnimatedStyle(() => ({
		transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, MOTION.standard) }],
	}));
	return (
		<View style={[styles.track, isOn && styles.activeTrack]}>
			<Animated.View style={[styles.thumb, positionStyle]} />
		</View>
	);
}

const useStyles = createStyleHook((colors) => ({
	track: { width: 50, padding: 3, borderRadius: RADII.pill, backgroundColor: colors.switchTrack },
	activeTrack: { backgroundColor: colors.primary },
	thumb: { width: 24, height: 24, borderRadius: RADII.pill, backgroundColor: colors.onPrimary },
}));
