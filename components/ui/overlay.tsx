import { type ReactNode, useEffect, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";
import { useHideSnackbar } from "@/contexts/snackbar-context";
import { DOUBLE_TAP_INTERVAL_MS } from "@/theme/motion";
import { useOverlayRegistration } from "./overlay-host";

/** Shows children above the screen, and dismisses the keyboard and snackbar that would cover them. */
export function Overlay({ children }: { children: ReactNode }): ReactNode {
	const hideSnackbar = useHideSnackbar();
	const [isOpening, setIsOpening] = useState(true);
	useOverlayRegistration();

	useEffect(() => {
		Keyboard.dismiss();
		hideSnackbar();
		const timer = setTimeout(() => setIsOpening(false), DOUBLE_TAP_INTERVAL_MS);
		return () => clearTimeout(timer);
	}, [hideSnackbar]);

	return (
		<Portal>
			{children}
			{/* Absorbs the second tap of a double tap on the control that opened the overlay. */}
			{isOpening && <View collapsable={false} style={StyleSheet.absoluteFill} />}
		</Portal>
	);
}
