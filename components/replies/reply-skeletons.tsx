import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
	useAnimatedStyle,
	useSharedValue,
	withRepeat,
	withTiming,
} from "react-native-reanimated";
import { TIERS, type Tier } from "@/src/domain/tier";
import { RADII, SPACING } from "@/theme/layout";
import { MOTION } from "@/theme/motion";
import { useColors } from "@/theme/theme-context";
import { TierCard } from "./tier-card";

const LINE_WIDTHS: Record<Tier, `${number}%`[]> = {
	cold: ["78%"],
	neutral: ["100%", "92%", "48%"],
	warm: ["100%", "92%", "64%"],
};

export function ReplySkeletons(): ReactNode {
	const colors = useColors();
	const opacity = useSharedValue(0.1);
	const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

	useEffect(() => {
		opacity.set(withRepeat(withTiming(0.24, MOTION.pulse), -1, true));
	}, [opacity]);

	return (
		<View accessible role="progressbar" aria-label="Writing replies" aria-busy style={styles.cards}>
			{TIERS.map((tier) => (
				<TierCard key={tier} tier={tier}>
					<Animated.View style={[styles.lines, pulseStyle]}>
						{LINE_WIDTHS[tier].map((width) => (
							<View key={width} style={[styles.line, { width, backgroundColor: colors[tier] }]} />
						))}
					</Animated.View>
				</TierCard>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	cards: { gap: SPACING.gap },
	lines: { gap: SPACING.gap, paddingTop: 6, paddingBottom: 54 },
	line: { height: 12, borderRadius: RADII.pill },
});
