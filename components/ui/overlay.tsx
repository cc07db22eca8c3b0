import {
	createContext,
	type Dispatch,
	type ReactNode,
	type SetStateAction,
	useEffect,
	useState,
} from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";
import { useHideSnackbar } from "@/contexts/snackbar-context";
import { useRequiredContext } from "@/contexts/use-required-context";
import { DOUBLE_TAP_INTERVAL_MS } from "@/theme/motion";

const SetOverlayCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/**
 * Renders one screen's sheets and dialogs above it, and hides the screen from screen readers
 * meanwhile. A pushed screen and the lock screen therefore cover them, unlike native modals.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
	const [overlayCount, setOverlayCount] = useState(0);
	return (
		<SetOverlayCountContext value={setOverlayCount}>
			<Portal.Host>
				<View collapsable={false} aria-hidden={overlayCount > 0} style={styles.content}>
					{children}
				</View>
			</Portal.Host>
		</SetOverlayCountContext>
	);
}

export function Overlay({ children }: { children: ReactNode }): ReactNode {
	const setOverlayCount = useRequiredContext(SetOverlayCountContext);
	useEffect(() => {
		Keyboard.dismiss();
		setOverlayCount((count) => count + 1);
		return () => setOverlayCount((count) => count - 1);
	}, [setOverlayCount]);
	const hideSnackbar = useHideSnackbar();
	useEffect(() => hideSnackbar(), [hideSnackbar]);

	const [isOpening, setIsOpening] = useState(true);
	useEffect(() => {
		const timer = setTimeout(() => setIsOpening(false), DOUBLE_TAP_INTERVAL_MS);
		return () => clearTimeout(timer);
	}, []);

	return (
		<Portal>
			{children}
			{/* Absorbs the second tap of a double tap on the control that opened the overlay. */}
			{isOpening && <View collapsable={false} style={StyleSheet.absoluteFill} />}
		</Portal>
	);
}

const styles = StyleSheet.create({ content: { flex: 1 } });
