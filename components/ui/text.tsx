import type { ReactNode } from "react";
import { StyleSheet, type TextProps } from "react-native";
import { Text as PaperText } from "react-native-paper";
import type { ColorName } from "@/theme/colors";
import { useColors } from "@/theme/theme-context";
import {
	FONT_FAMILIES,
	type FontWeight,
	getMaxFontScale,
	TEXT_STYLES,
	type TextVariant,
} from "@/theme/typography";

type Props = TextProps & {
	children: ReactNode;
	variant?: TextVariant;
	color?: ColorName;
	weight?: FontWeight;
	isCentered?: boolean;
	/** Uses tabular figures, so that changing digits keep their width. */
	isNumeric?: boolean;
};

export function Text({
	variant = "body",
	color = "text",
	weight,
	isCentered,
	isNumeric,
	style,
	...textProps
}: Props): ReactNode {
	const colors = useColors();
	return (
		<PaperText
			maxFontSizeMultiplier={getMaxFontScale(variant)}
			{...textProps}
			style={[
				styles.text,
				TEXT_STYLES[variant],
				{ color: colors[color] },
				weight && { fontFamily: FONT_FAMILIES[weight] },
				isCentered && styles.centered,
				isNumeric && styles.numeric,
				style,
			]}
		/>
	);
}

const styles = StyleSheet.create({
	text: { flexShrink: 1 },
	centered: { textAlign: "center" },
	numeric: { fontVariant: ["tabular-nums"] },
});
