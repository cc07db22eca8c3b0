import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { useCountdownTime } from "@/contexts/countdown-context";
import type { SealWithTier } from "@/src/database/seal-queries";
import { getSealProgress } from "@/src/domain/seal";
import { useColors } from "@/theme/theme-context";

type Props = { seal: SealWithTier; diameter: number; strokeWidth: number; children: ReactNode };

export function ProgressRing({ seal, diameter, strokeWidth, children }: Props): ReactNode {
	const colors = useColors();
	const progress = getSealProgress(seal, useCountdownTime());
	const radius = (diameter - strokeWidth) / 2;
	const circumference = 2 * Math.PI * radius;
	const circleProps = {
		cx: diameter / 2,
		cy: diameter / 2,
		r: radius,
		fill: "none",
		stroke: colors[seal.tier],
		strokeWidth,
	};

	return (
		<View style={[styles.container, { width: diameter, height: diameter }]}>
			<View aria-hidden style={styles.ring}>
				<Svg width={diameter} height={diameter}>
					<Circle {...circleProps} strokeOpacity={0.18} />
					<Circle
						{...circleProps}
						strokeLinecap="round"
						strokeDasharray={[Math.max(1, circumference * progress), circumference]}
					/>
				</Svg>
			</View>
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	container: { alignSelf: "center", alignItems: "center", justifyContent: "center", gap: 4 },
	ring: { ...StyleSheet.absoluteFill, transform: [{ rotate: "-90deg" }] },
});
