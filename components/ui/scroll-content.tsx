import { type ReactNode, useRef } from "react";
import { Keyboard, ScrollView, StyleSheet } from "react-native";
import { SPACING } from "@/theme/layout";

type Props = {
	children: ReactNode;
	/** Scrolls to the end whenever the content's size changes. */
	followsEnd?: boolean;
};

/** Fills a tab, and scrolls when its children do not fit. */
export function ScrollContent({ children, followsEnd }: Props): ReactNode {
	const scrollViewRef = useRef<ScrollView>(null);
	return (
		<ScrollView
			ref={scrollViewRef}
			onContentSizeChange={() =>
				followsEnd && scrollViewRef.current?.scrollToEnd({ animated: false })
			}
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
