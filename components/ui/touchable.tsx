import type { ReactNode } from "react";
import {
	Pressable,
	type PressableProps,
	type Role,
	type StyleProp,
	type ViewStyle,
} from "react-native";
import Animated, {
	useAnimatedStyle,
	useReducedMotion,
	useSharedValue,
	withTiming,
} from "react-native-reanimated";
import { MOTION } from "@/theme/motion";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_OPACITY = 0.8;

type Props = Omit<PressableProps, "children" | "style"> & {
	role: Role;
	"aria-label": string;
	children: ReactNode;
	style?: StyleProp<ViewStyle>;
};

/** The base of every control: it requires a role and a label, and shows that it is pressed. */
export function Touchable({ style, ...pressableProps }: Props): ReactNode {
	const pressProgress = useSharedValue(0);
	const scaleRange = useReducedMotion() ? 0 : 1 - MOTION.pressedScale;
	const pressStyle = useAnimatedStyle(() => ({
		opacity: 1 - pressProgress.get() * (1 - PRESSED_OPACITY),
		transform: [{ scale: 1 - pressProgress.get() * scaleRange }],
	}));
	return (
		<AnimatedPressable
			{...pressableProps}
			onPressIn={() => pressProgress.set(withTiming(1, MOTION.fast))}
			onPressOut={() => pressProgress.set(withTiming(0, MOTION.fast))}
			style={[style, pressStyle]}
		/>
	);
}
