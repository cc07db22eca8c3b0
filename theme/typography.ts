import type { TextStyle } from "react-native";

/** One family per weight: Android ignores fontWeight on fonts that load at run time. */
export const FONT_FAMILIES = {
	regular: "Inter_400Regular",
	medium: "Inter_500Medium",
	semibold: "Inter_600SemiBold",
	bold: "Inter_700Bold",
};

export type FontWeight = keyof typeof FONT_FAMILIES;

export const TEXT_STYLES = {
	display: { fontFamily: FONT_FAMILIES.bold, fontSize: 44, lineHeight: 54, letterSpacing: -1.8 },
	title: { fontFamily: FONT_FAMILIES.bold, fontSize: 32, lineHeight: 38, letterSpacing: -1 },
	heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.6 },
	composer: {
		fontFamily: FONT_FAMILIES.regular,
		fontSize: 20,
		lineHeight: 29,
		letterSpacing: -0.3,
	},
	body: { fontFamily: FONT_FAMILIES.regular, fontSize: 17, lineHeight: 24, letterSpacing: -0.2 },
	secondary: {
		fontFamily: FONT_FAMILIES.regular,
		fontSize: 15,
		lineHeight: 21,
		letterSpacing: -0.1,
	},
	control: { fontFamily: FONT_FAMILIES.medium, fontSize: 14, lineHeight: 19, letterSpacing: -0.1 },
	caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18, letterSpacing: 0 },
	tag: { fontFamily: FONT_FAMILIES.semibold, fontSize: 12, lineHeight: 16, letterSpacing: 0 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Text grows to twice its size, except large text, which stops where a word still fits a line. */
export function getMaxFontScale(variant: TextVariant): number {
	const MAX_FONT_SIZE = 48;
	return Math.min(2, MAX_FONT_SIZE / TEXT_STYLES[variant].fontSize);
}
