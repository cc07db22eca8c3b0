import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import type { ColorName } from "@/theme/colors";
import { RADII, SPACING } from "@/theme/layout";
import { useColors } from "@/theme/theme-context";

type Props = ViewProps & { background?: ColorName };

export function Card({ background = "surface", style, ...viewProps }: Props): ReactNode {
	const colors = useColors();
	return (
		<View {...viewProps} style={[styles.card, { backgroundColor: colors[background] }, style]} />
	);
}

const styles = StyleSheet.create({
	card: {
		gap: SPACING.small,
		padding: SPACING.card,
		borderRadius: RADII.card,
		borderCurve: "continuous",
	},
});
