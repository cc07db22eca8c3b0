import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";
import { COLORS, type ColorScheme } from "./colors";
import { FONT_FAMILIES } from "./typography";

export function createPaperTheme(scheme: ColorScheme, isMotionReduced: boolean): MD3Theme {
	const baseTheme = scheme === "dark" ? MD3DarkTheme : MD3LightTheme;
	const colors = COLORS[scheme];
	return {
		...baseTheme,
		animation: { scale: isMotionReduced ? 0 : 1 },
		fonts: configureFonts({ config: { fontFamily: FONT_FAMILIES.regular, fontWeight: undefined } }),
		colors: {
			...baseTheme.colors,
			primary: colors.primary,
			onPrimary: colors.onPrimary,
			background: colors.background,
			surface: colors.surface,
			onSurface: colors.text,
			surfaceVariant: colors.border,
			outlineVariant: colors.border,
			inverseSurface: colors.primary,
			inverseOnSurface: colors.onPrimary,
			error: colors.error,
			backdrop: colors.scrim,
			elevation: { ...baseTheme.colors.elevation, level3: colors.overlay },
		},
	};
}
