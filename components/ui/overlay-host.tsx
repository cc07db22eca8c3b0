import {
	createContext,
	type Dispatch,
	type ReactNode,
	type SetStateAction,
	useEffect,
	useState,
} from "react";
import { StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";
import { useRequiredContext } from "@/contexts/use-required-context";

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

/** Counts the caller as an open overlay of the nearest OverlayHost while it is mounted. */
export function useOverlayRegistration(): void {
	const setOverlayCount = useRequiredContext(SetOverlayCountContext);
	useEffect(() => {
		setOverlayCount((count) => count + 1);
		return () => setOverlayCount((count) => count - 1);
	}, [setOverlayCount]);
}

const styles = StyleSheet.create({ content: { flex: 1 } });
