import { configureFonts, useTheme } from "react-native-paper";
import { useReducedMotion } from "react-native-reanimated";
import { COLORS, type ColorScheme } from "./colors";
import { FONT_FAMILIES } from "./typography";

// Paper's Babel plugin bundles the whole library for an import statement that names a theme.
type PaperTheme = import("react-native-paper").MD3Theme;

export function usePaperTheme(scheme: ColorScheme): PaperTheme {
	const baseTheme = useTheme();
	const isMotionReduced = useReducedMotion();
	const colors = COLORS[scheme];
	return {
		...baseTheme,
		dark: scheme === "dark",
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
