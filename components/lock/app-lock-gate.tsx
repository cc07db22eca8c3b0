import { type ReactNode, useEffect } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { Backdrop } from "@/components/ui/backdrop";
import { Logo } from "@/components/ui/logo";
import { useActionContext } from "@/contexts/action-context";
import { useSettings } from "@/hooks/preloaded-queries";
import { createStyleHook } from "@/theme/theme-context";
import { LockScreen } from "./lock-screen";

/** Hides children while the app is locked. They stay mounted, so navigation and edits survive. */
export function AppLockGate({ children }: { children: ReactNode }): ReactNode {
	const styles = useStyles();
	const { appLock, display } = useActionContext();
	const { appLockEnabled } = useSettings();
	const { isAuthenticated, visibility } = useStore(appLock.store);
	const isLocked = appLockEnabled && !isAuthenticated;
	const isCovered = Platform.OS === "ios" && visibility !== "active";

	useEffect(() => {
		display.protectAppSwitcher(appLockEnabled);
	}, [display, appLockEnabled]);

	return (
		<>
			<View
				collapsable={false}
				aria-hidden={isLocked}
				style={[styles.content, isLocked && styles.hidden]}
			>
				{children}
			</View>
			{isCovered && (
				<View testID="app-switcher-cover" style={styles.cover}>
					<Backdrop variant="bottom" />
					<Logo width={84} />
				</View>
			)}
			{isLocked && (
				<View style={StyleSheet.absoluteFill}>
					<LockScreen isInBackground={visibility === "background"} />
				</View>
			)}
		</>
	);
}

const useStyles = createStyleHook((colors) => ({
	content: { flex: 1 },
	hidden: { opacity: 0, pointerEvents: "none" },
	cover: {
		...StyleSheet.absoluteFill,
		alignItems: "center",
		justifyContent: "center",
		backgroundColor: colors.background,
	},
}));
