import type { ErrorBoundaryProps } from "expo-router";
import { hideAsync } from "expo-splash-screen";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactNode, useEffect } from "react";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { StatusMessage } from "@/components/ui/status-message";
import { ThemeProvider } from "@/theme/theme-provider";

/** The error boundary's screen. It omits the error's message, which could quote the user's text. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
	useEffect(() => {
		hideAsync();
	}, []);

	return (
		<KeyboardProvider>
			<ThemeProvider appearance="system">
				<Screen footer={<Button label="Try again" icon={RefreshCw} onPress={retry} />}>
					<StatusMessage
						icon={TriangleAlert}
						title="Something went wrong"
						description="Your draft and your history are still on this phone."
					/>
				</Screen>
			</ThemeProvider>
		</KeyboardProvider>
	);
}
