import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { hideAsync } from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";
import { AppLockGate } from "@/components/lock/app-lock-gate";
import { ActionContextProvider } from "@/contexts/action-context";
import { RewriteRequestProvider } from "@/contexts/rewrite-request-context";
import { useServices } from "@/contexts/services-context";
import { SnackbarProvider } from "@/contexts/snackbar-context";
import { useSettings } from "@/hooks/preloaded-queries";
import { useAppStartup } from "@/hooks/use-app-startup";
import { FONT_ASSETS } from "@/theme/fonts";
import { ThemeProvider } from "@/theme/theme-provider";
import { RecoveryScreen } from "./recovery-screen";

type Props = { children: ReactNode; onRestart: () => void };

/** Keeps the splash screen until the fonts and the database are ready, then provides them. */
export function AppProviders({ children, onRestart }: Props): ReactNode {
	const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
	const startup = useAppStartup();
	const isLoading = startup.status === "loading" || (!areFontsLoaded && !fontError);

	useEffect(() => {
		if (!isLoading) hideAsync();
	}, [isLoading]);

	if (isLoading) return null;
	// The database opened, so the error boundary takes this failure and offers no fresh start.
	if (startup.status === "failed") throw startup.error;
	if (startup.status !== "ready") return <RecoveryScreen onRestart={onRestart} />;
	return (
		<ActionContextProvider value={startup.context}>
			<QueryClientProvider client={startup.queryClient}>
				<PreferredThemeProvider>
					<SnackbarProvider>
						<AppLockGate>
							<RewriteRequestProvider>{children}</RewriteRequestProvider>
						</AppLockGate>
					</SnackbarProvider>
				</PreferredThemeProvider>
			</QueryClientProvider>
		</ActionContextProvider>
	);
}

function PreferredThemeProvider({ children }: { children: ReactNode }): ReactNode {
	const { display } = useServices();
	const { appearance } = useSettings();
	useEffect(() => display.setAppearance(appearance), [display, appearance]);
	return <ThemeProvider appearance={appearance}>{children}</ThemeProvider>;
}
