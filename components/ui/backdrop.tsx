import type { ReactNode } from "react";
import { Image, StyleSheet, View } from "react-native";
import Svg from "react-native-svg";
import { useIsShortScreen } from "@/hooks/use-is-short-screen";
import { createStyleHook } from "@/theme/theme-context";
import { BrandGradient } from "./brand-gradient";

/** Ellipses in percent of the screen's width and height. */
const GRADIENT_SHAPES = {
	bottom: { cx: 50, cy: 106, rx: 150, ry: 52 },
	top: { cx: 50, cy: -9, rx: 135, ry: 39 },
	faint: { cx: 50, cy: -13, rx: 140, ry: 34, opacity: 0.4 },
};

/** On a small phone the gradient moves this far toward its edge, to stay clear of text. */
const SHORT_SCREEN_OFFSETS = { bottom: 11, top: -10, faint: 0 };

export function Backdrop({ variant }: { variant: keyof typeof GRADIENT_SHAPES }): ReactNode {
	const styles = useStyles();
	const shape = GRADIENT_SHAPES[variant];
	const offset = useIsShortScreen() ? SHORT_SCREEN_OFFSETS[variant] : 0;
	return (
		<View aria-hidden style={styles.backdrop}>
			<Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
				<BrandGradient {...shape} cy={shape.cy + offset} />
			</Svg>
			{variant !== "faint" && (
				<View style={styles.grainLayer}>
					<Image
						source={require("@/assets/images/grain.png")}
						resizeMode="repeat"
						style={styles.grain}
					/>
				</View>
			)}
		</View>
	);
}

const useStyles = createStyleHook((colors) => ({
	backdrop: {
		...StyleSheet.absoluteFill,
		isolation: "isolate",
		pointerEvents: "none",
		backgroundColor: colors.background,
	},
	// The overlay blend mode leaves white and black unchanged, so only the gradient gets grain.
	grainLayer: { ...StyleSheet.absoluteFill, mixBlendMode: "overlay" },
	grain: { width: "100%", height: "100%", opacity: 0.7 },
}));
