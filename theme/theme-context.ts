import { createContext, use } from "react";
import { StyleSheet } from "react-native";
import { COLORS, type ColorScheme, type Colors } from "./colors";

export const ColorSchemeContext = createContext<ColorScheme>("light");

export function useColors(): Colors {
	return COLORS[use(ColorSchemeContext)];
}

/** Builds a style sheet for each color scheme, and returns a hook that selects the current one. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
	buildStyles: (colors: Colors) => Styles,
): () => Styles {
	const stylesByScheme = {
		light: StyleSheet.create(buildStyles(COLORS.light)),
		dark: StyleSheet.create(buildStyles(COLORS.dark)),
	};
	return () => stylesByScheme[use(ColorSchemeContext)];
}
