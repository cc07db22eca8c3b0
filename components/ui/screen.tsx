import { type ReactNode, use, useState } from "react";
import { Keyboard, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useIsFooterPinned } from "@/hooks/use-is-footer-pinned";
import { useScreenPadding } from "@/hooks/use-screen-padding";
import { SPACING } from "@/theme/layout";
import { ColorSchemeContext, createStyleHook } from "@/theme/theme-context";
import { Backdrop } from "./backdrop";

type Props = {
	children: ReactNode;
	header?: ReactNode;
	footer?: ReactNode;
	gradient?: "top" | "bottom";
};

/** A full screen with scrolling content. The footer and the caret stay above the keyboard. */
export function Screen({ children, header, footer, gradient }: Props): ReactNode {
	const styles = useStyles();
	const { paddingTop, paddingBottom } = useScreenPadding();
	const hasPinnedFooter = useIsFooterPinned() && footer !== undefined;
	const [footerHeight, setFooterHeight] = useState(0);
	const colorScheme = use(ColorSchemeContext);
	// The bottom gradient is bright in both schemes.
	const footerScheme = gradient === "bottom" ? "light" : colorScheme;

	return (
		<View style={[styles.screen, { paddingTop }]}>
			{/* Large text scrolls across the gradient, which must then be faint. */}
			{gradient && <Backdrop variant={hasPinnedFooter ? gradient : "faint"} />}
			{header}
			<KeyboardAwareScrollView
				bottomOffset={footerHeight + SPACING.screen}
				keyboardShouldPersistTaps="handled"
				onScrollBeginDrag={Keyboard.dismiss}
				style={styles.scrollView}
				contentContainerStyle={[styles.content, !hasPinnedFooter && { paddingBottom }]}
			>
				{children}
				{!hasPinnedFooter && footer}
			</KeyboardAwareScrollView>
			{hasPinnedFooter && (
				<KeyboardStickyView offset={{ opened: paddingBottom - SPACING.gap }}>
					<View
						onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
						style={[styles.footer, !gradient && styles.opaque, { paddingBottom }]}
					>
						<ColorSchemeContext value={footerScheme}>{footer}</ColorSchemeContext>
					</View>
				</KeyboardStickyView>
			)}
		</View>
	);
}

const useStyles = createStyleHook((colors) => ({
	screen: { flex: 1, backgroundColor: colors.background },
	scrollView: { flex: 1 },
	content: {
		flexGrow: 1,
		gap: SPACING.gap,
		paddingHorizontal: SPACING.screen,
		paddingBottom: SPACING.small,
	},
	footer: { gap: 10, paddingTop: 10, paddingHorizontal: SPACING.screen },
	opaque: { backgroundColor: colors.background },
}));
