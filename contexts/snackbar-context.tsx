import { createContext, type ReactNode, use, useCallback, useState } from "react";
import { StyleSheet } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Snackbar } from "react-native-paper";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/hooks/use-announcement";
import { RADII, SIZES, SPACING } from "@/theme/layout";
import { useColors } from "@/theme/theme-context";
import { FONT_FAMILIES, TEXT_STYLES } from "@/theme/typography";
import { useRequiredContext } from "./use-required-context";

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 10_000;
/** Clears the tab bar and the primary button below it. */
const BOTTOM_OFFSET = 120;

type SnackbarContent = { message: string; action?: { label: string; onPress: () => void } };

const ShowSnackbarContext = createContext<((content: SnackbarContent) => void) | null>(null);

export function useShowSnackbar(): (content: SnackbarContent) => void {
	return useRequiredContext(ShowSnackbarContext);
}

// The default serves the recovery screen, which has dialogs and no SnackbarProvider.
const HideSnackbarContext = createContext<() => void>(() => {});

export function useHideSnackbar(): () => void {
	return use(HideSnackbarContext);
}

export function SnackbarProvider({ children }: { children: ReactNode }): ReactNode {
	const [content, setContent] = useState<(SnackbarContent & { key: number }) | null>(null);
	// A new key remounts the snackbar, which restarts its timer.
	const showSnackbar = useCallback((newContent: SnackbarContent) => {
		setContent((previousContent) => ({ ...newContent, key: (previousContent?.key ?? 0) + 1 }));
	}, []);
	const hideSnackbar = useCallback(() => setContent(null), []);
	const colors = useColors();
	const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
	useAnnouncement(content?.message ?? null);

	return (
		<ShowSnackbarContext value={showSnackbar}>
			<HideSnackbarContext value={hideSnackbar}>{children}</HideSnackbarContext>
			{content && (
				<Snackbar
					key={content.key}
					visible
					duration={content.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS}
					action={
						content.action && {
							...content.action,
							textColor: colors.onPrimary,
							labelStyle: styles.actionLabel,
							contentStyle: styles.action,
						}
					}
					onDismiss={hideSnackbar}
					wrapperStyle={{ bottom: BOTTOM_OFFSET + keyboardHeight }}
					style={styles.snackbar}
				>
					<Text variant="secondary" color="onPrimary">
						{content.message}
					</Text>
				</Snackbar>
			)}
		</ShowSnackbarContext>
	);
}

const styles = StyleSheet.create({
	snackbar: { marginHorizontal: SPACING.screen, borderRadius: RADII.card },
	action: { minHeight: SIZES.touchTarget },
	actionLabel: { ...TEXT_STYLES.secondary, fontFamily: FONT_FAMILIES.bold },
});
