import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { OverlayHost } from "@/components/ui/overlay-host";
import { useSettings } from "@/hooks/preloaded-queries";
import { useDeviceSync } from "@/hooks/use-device-sync";

export function RootNavigator(): ReactNode {
	const { welcomeCompleted } = useSettings();
	const isMotionReduced = useReducedMotion();
	useDeviceSync();

	return (
		<Stack
			screenOptions={{ headerShown: false, animation: isMotionReduced ? "none" : "default" }}
			screenLayout={({ children }) => <OverlayHost>{children}</OverlayHost>}
		>
			<Stack.Protected guard={welcomeCompleted}>
				<Stack.Screen name="(tabs)" />
				<Stack.Screen name="results" />
				<Stack.Screen name="seal/[id]" />
				<Stack.Screen name="vent/[id]" />
				<Stack.Screen
					name="paywall"
					options={{ animation: isMotionReduced ? "none" : "slide_from_bottom" }}
				/>
				<Stack.Screen name="settings/engine" />
				<Stack.Screen name="settings/server" />
				<Stack.Screen name="settings/transfer" />
				<Stack.Screen name="privacy" />
				<Stack.Screen name="terms" />
				<Stack.Screen name="help" />
				<Stack.Screen name="+not-found" />
			</Stack.Protected>
			<Stack.Protected guard={!welcomeCompleted}>
				<Stack.Screen name="welcome" />
			</Stack.Protected>
		</Stack>
	);
}
