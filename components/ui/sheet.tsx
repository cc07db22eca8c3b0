import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useBackButton } from "@/hooks/use-back-button";
import { useIsFooterPinned } from "@/hooks/use-is-footer-pinned";
import { useScreenPadding } from "@/hooks/use-screen-padding";
import { useSheetMotion } from "@/hooks/use-sheet-motion";
import { RADII, SPACING } from "@/theme/layout";
import { createStyleHook } from "@/theme/theme-context";
import { IconButton } from "./icon-button";
import { Overlay } from "./overlay";
import { Row } from "./row";
import { Text } from "./text";

type Props = {
	title: string;
	description?: string;
	onClose: () => void;
	children?: ReactNode;
	footer?: ReactNode;
};

/** A bottom sheet that is open while it is mounted. */
export function Sheet(props: Props): ReactNode {
	return (
		<Overlay>
			<SheetPanel {...props} />
		</Overlay>
	);
}

function SheetPanel({ title, description, onClose, children, footer }: Props): ReactNode {
	const styles = useStyles();
	const { paddingTop, paddingBottom } = useScreenPadding();
	const { panelStyle, scrimStyle, dragGesture, handleLayout, closeSheet } = useSheetMotion(onClose);
	const hasPinnedFooter = useIsFooterPinned() && footer !== undefined;
	useBackButton(closeSheet);
	useAnnouncement(title);

	return (
		<View style={[styles.container, { paddingTop }]}>
			<Animated.View aria-hidden style={[styles.scrim, scrimStyle]}>
				<Pressable tabIndex={-1} onPress={closeSheet} style={StyleSheet.absoluteFill} />
			</Animated.View>
			<Animated.View
				role="dialog"
				aria-label={title}
				onAccessibilityEscape={closeSheet}
				onLayout={handleLayout}
				style={[styles.panel, { paddingBottom }, panelStyle]}
			>
				<GestureDetector gesture={dragGesture}>
					<View collapsable={false}>
						<View style={styles.handle} />
						<Row justify="space-between" style={styles.header}>
							<Text role="heading" variant="heading" maxFontSizeMultiplier={1.5}>
								{title}
							</Text>
							<IconButton
								icon={X}
								label="Close"
								color="textSecondary"
								background="transparent"
								onPress={closeSheet}
							/>
						</Row>
					</View>
				</GestureDetector>
				<ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
					{description && (
						<Text variant="secondary" color="textSecondary" style={styles.description}>
							{description}
						</Text>
					)}
					{children}
					{!hasPinnedFooter && footer}
				</ScrollView>
				{hasPinnedFooter && <View style={styles.footer}>{footer}</View>}
			</Animated.View>
		</View>
	);
}

const useStyles = createStyleHook((colors) => ({
	container: { flex: 1, justifyContent: "flex-end", overflow: "hidden" },
	scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
	panel: {
		flexShrink: 1,
		borderTopLeftRadius: RADII.sheet,
		borderTopRightRadius: RADII.sheet,
		backgroundColor: colors.overlay,
		boxShadow: `0 -1px 0 ${colors.border}`,
	},
	handle: {
		alignSelf: "center",
		width: 38,
		height: 5,
		marginTop: 10,
		borderRadius: RADII.pill,
		backgroundColor: colors.border,
	},
	header: {
		paddingTop: SPACING.small,
		paddingLeft: SPACING.screen + SPACING.tiny,
		paddingRight: SPACING.gap,
	},
	content: {
		gap: SPACING.gap,
		paddingTop: SPACING.tiny,
		paddingHorizontal: SPACING.screen,
		paddingBottom: 6,
	},
	description: { marginTop: -SPACING.tiny, paddingHorizontal: SPACING.tiny },
	footer: { paddingTop: SPACING.gap, paddingHorizontal: SPACING.screen },
}));
