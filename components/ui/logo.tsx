import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { BRAND_COLORS } from "@/theme/colors";

/** The shapes of assets/logo.svg. */
export function Logo({ width }: { width: number }): ReactNode {
	return (
		<View aria-hidden>
			<Svg width={width} height={width * 0.56} viewBox="0 0 100 56" fill="none">
				<Path
					d="M6 51A44 44 0 0 1 62 8.7M91.5 36.4A44 44 0 0 1 94 51"
					stroke={BRAND_COLORS.blue}
					strokeWidth={8}
					strokeLinecap="round"
				/>
				<Circle cx={80} cy={19} r={9} fill={BRAND_COLORS.purple} />
				<Path d="M27 55a23 23 0 0 1 46 0z" fill={BRAND_COLORS.orange} />
			</Svg>
		</View>
	);
}
