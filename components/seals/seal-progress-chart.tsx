import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Line } from "react-native-svg";
import { BrandGradient } from "@/components/ui/brand-gradient";
import { useCountdownTime } from "@/contexts/countdown-context";
import type { SealWithTier } from "@/src/database/seal-queries";
import { getSealProgress } from "@/src/domain/seal";
import { TIERS, type Tier } from "@/src/domain/tier";
import { useColors } from "@/theme/theme-context";

const WIDTH = 350;
const HEIGHT = 174;
const CENTER_X = WIDTH / 2;
const ARC_RADII: Record<Tier, number> = { warm: 72, neutral: 115, cold: 158 };
/** The height above the baseline at which a dot starts and ends. */
const DOT_CLEARANCE = 16;
/** More dots than this would merge into solid arcs. */
const MAX_DOT_COUNT = 24;

function SealDot({ seal }: { seal: SealWithTier }): ReactNode {
	const colors = useColors();
	const progress = getSealProgress(seal, useCountdownTime());
	const radius = ARC_RADII[seal.tier];
	const startAngle = Math.asin(DOT_CLEARANCE / radius);
	const angle = startAngle + progress * (Math.PI - 2 * startAngle);
	const dotProps = {
		cx: CENTER_X - radius * Math.cos(angle),
		cy: HEIGHT - radius * Math.sin(angle),
		fill: colors[seal.tier],
	};
	return (
		<>
			<Circle {...dotProps} r={13} fillOpacity={0.2} />
			<Circle {...dotProps} r={6.5} />
		</>
	);
}

/** One arc per tier, along which each seal moves left to right. The list holds the same information. */
export function SealProgressChart({ seals }: { seals: SealWithTier[] }): ReactNode {
	const colors = useColors();
	return (
		<View aria-hidden style={styles.chart}>
			<Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
				<BrandGradient cx={CENTER_X} cy={HEIGHT} rx={124} ry={124} isSoft />
				{TIERS.map((tier) => (
					<Circle
						key={tier}
						cx={CENTER_X}
						cy={HEIGHT}
						r={ARC_RADII[tier]}
						fill="none"
						stroke={colors.textSecondary}
						strokeOpacity={0.45}
						strokeWidth={1.3}
						strokeDasharray={[3, 4]}
					/>
				))}
				<Line x1={0} x2={WIDTH} y1={HEIGHT} y2={HEIGHT} stroke={colors.border} strokeWidth={2} />
				{seals.slice(0, MAX_DOT_COUNT).map((seal) => (
					<SealDot key={seal.id} seal={seal} />
				))}
			</Svg>
		</View>
	);
}

const styles = StyleSheet.create({ chart: { width: "100%", aspectRatio: WIDTH / HEIGHT } });
