import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactNode, useEffect } from "react";
import { useColorScheme } from "react-native";
import { ThemeProvider as PaperThemeProvider } from "react-native-paper";
import type { AppearancePreference } from "@/src/domain/settings";
import { COLORS } from "./colors";
import { usePaperTheme } from "./paper-theme";
import { ColorSchemeContext } from "./theme-context";

type Props = { appearance: AppearancePreference; children: ReactNode };

export function ThemeProvider({ appearance, children }: Props): ReactNode {
	const systemScheme = useColorScheme() === "dark" ? "dark" : "light";

	const scheme = appearance === "system" ? systemScheme : appearance;
	const paperTheme = usePaperTheme(scheme);
	const { background } = COLORS[scheme];
	const navigationTheme = scheme === "dark" ? DarkTheme : DefaultTheme;

	useEffect(() => {
		setBackgroundColorAsync(background);
	}, [background]);

	return (
		<ColorSchemeContext value={scheme}>
			<PaperThemeProvider theme={paperTheme}>
				<NavigationThemeProvider
					value={{ ...navigationTheme, colors: { ...navigationTheme.colors, background } }}
				>
					<StatusBar style={scheme === "dark" ? "light" : "dark"} />
					{children}
				</NavigationThemeProvider>
			</PaperThemeProvider>
		</ColorSchemeContext>
	);
}
