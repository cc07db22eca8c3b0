import type { ReactNode } from "react";
import { Keyboard, ScrollView, StyleSheet } from "react-native";
import { SPACING } from "@/theme/layout";

/** Fills a tab, and scrolls when its children do not fit. */
export function ScrollContent({ children }: { children: ReactNode }): ReactNode {
	return (
		<ScrollView
			keyboardShouldPersistTaps="handled"
			onScrollBeginDrag={Keyboard.dismiss}
			contentContainerStyle={styles.content}
		>
			{children}
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	content: {
		flexGrow: 1,
		gap: SPACING.gap,
		paddingHorizontal: SPACING.screen,
		paddingBottom: SPACING.gap,
	},
});
