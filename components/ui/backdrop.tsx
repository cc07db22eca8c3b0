import type { ReactNode } from "react";
import { Image, StyleSheet, View } from "react-native";
import Svg from "react-native-svg";
import { HorizonGradient } from "./horizon-gradient";

/** Ellipses in percent of the screen's width and height. */
const GRADIENT_SHAPES = {
	bottom: { cx: 50, cy: 106, rx: 150, ry: 50 },
	top: { cx: 50, cy: -9, rx: 135, ry: 39 },
	faint: { cx: 50, cy: -13, rx: 140, ry: 32, opacity: 0.45 },
};

export function Backdrop({ variant }: { variant: keyof typeof GRADIENT_SHAPES }): ReactNode {
	return (
		<View aria-hidden style={styles.backdrop}>
			<Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
				<HorizonGradient {...GRADIENT_SHAPES[variant]} />
			</Svg>
			{variant !== "faint" && (
				<Image
					source={require("@/assets/images/grain.png")}
					resizeMode="repeat"
					style={styles.grain}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	backdrop: { ...StyleSheet.absoluteFill, pointerEvents: "none" },
	grain: { position: "absolute", width: "100%", height: "100%", opacity: 0.5 },
});
