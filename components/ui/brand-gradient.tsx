import { type ReactNode, useId } from "react";
import { Defs, Ellipse, RadialGradient, Stop } from "react-native-svg";
import { BRAND_COLORS } from "@/theme/colors";

const COLOR_STOPS = [
	{ offset: 0, color: BRAND_COLORS.yellow, opacity: 1, softOpacity: 1 },
	{ offset: 0.26, color: BRAND_COLORS.orange, opacity: 1, softOpacity: 1 },
	{ offset: 0.46, color: BRAND_COLORS.purple, opacity: 1, softOpacity: 0.5 },
	{ offset: 0.62, color: BRAND_COLORS.blue, opacity: 1, softOpacity: 0.22 },
	{ offset: 0.76, color: BRAND_COLORS.blue, opacity: 0.4, softOpacity: 0.08 },
	{ offset: 0.88, color: BRAND_COLORS.blue, opacity: 0.11, softOpacity: 0.02 },
	{ offset: 1, color: BRAND_COLORS.blue, opacity: 0, softOpacity: 0 },
];

type Props = {
	cx: number;
	cy: number;
	rx: number;
	ry: number;
	opacity?: number;
	/** Fades the outer colors. */
	isSoft?: boolean;
};

/** An SVG ellipse filled with the brand's radial gradient. */
export function BrandGradient({ isSoft, ...ellipseProps }: Props): ReactNode {
	const gradientId = useId();
	return (
		<>
			<Defs>
				<RadialGradient id={gradientId}>
					{COLOR_STOPS.map((stop) => (
						<Stop
							key={stop.offset}
							offset={stop.offset}
							stopColor={stop.color}
							stopOpacity={isSoft ? stop.softOpacity : stop.opacity}
						/>
					))}
				</RadialGradient>
			</Defs>
			<Ellipse {...ellipseProps} fill={`url(#${gradientId})`} />
		</>
	);
}
