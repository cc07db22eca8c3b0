import { type ReactNode, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { RootNavigator } from "@/components/navigation/root-navigator";
import { AppProviders } from "@/components/root/app-providers";

export { ErrorScreen as ErrorBoundary } from "@/components/root/error-screen";

/** Puts the tabs below any screen that a deep link opens. */
export const unstable_settings = { anchor: "(tabs)" };

export default function RootLayout(): ReactNode {
	const [restartCount, setRestartCount] = useState(0);
	return (
		<GestureHandlerRootView>
			<KeyboardProvider>
				<AppProviders key={restartCount} onRestart={() => setRestartCount((count) => count + 1)}>
					<RootNavigator />
				</AppProviders>
			</KeyboardProvider>
		</GestureHandlerRootView>
	);
}
