import type { ReactNode } from "react";
import { ScrollView, useWindowDimensions } from "react-native";
import { Dialog } from "react-native-paper";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useIsShortScreen } from "@/hooks/use-is-short-screen";
import { RADII, SPACING } from "@/theme/layout";
import { createStyleHook } from "@/theme/theme-context";
import { Button, ButtonRow } from "./button";
import { Overlay } from "./overlay";
import { Text } from "./text";

type Props = {
	title: string;
	description: string;
	confirmLabel: string;
	isDestructive?: boolean;
	onConfirm: () => void;
	/** Called after both confirmation and cancellation. */
	onClose: () => void;
};

/** A confirmation that is open while it is mounted. */
export function ConfirmDialog({
	title,
	description,
	confirmLabel,
	isDestructive,
	onConfirm,
	onClose,
}: Props): ReactNode {
	const styles = useStyles();
	// On iOS, Paper would resolve a percentage against the dialog's own height.
	const maxHeight = useWindowDimensions().height * 0.85;
	const isShortScreen = useIsShortScreen();
	useAnnouncement(title);

	function handleConfirm(): void {
		onConfirm();
		onClose();
	}

	return (
		<Overlay>
			<Dialog visible onDismiss={onClose} style={[styles.dialog, { maxHeight }]}>
				<ScrollView
					role="alertdialog"
					aria-label={title}
					alwaysBounceVertical={false}
					contentContainerStyle={styles.content}
				>
					<Text role="heading" variant="heading" maxFontSizeMultiplier={1.5}>
						{title}
					</Text>
					<Text
						variant="secondary"
						color="textSecondary"
						maxFontSizeMultiplier={isShortScreen ? 1.4 : 2}
						style={styles.description}
					>
						{description}
					</Text>
					<ButtonRow>
						<Button label="Cancel" variant="secondary" onPress={onClose} />
						<Button
							label={confirmLabel}
							variant={isDestructive ? "destructive" : "primary"}
							onPress={handleConfirm}
						/>
					</ButtonRow>
				</ScrollView>
			</Dialog>
		</Overlay>
	);
}

const useStyles = createStyleHook((colors) => ({
	dialog: {
		marginHorizontal: SPACING.screen,
		borderRadius: RADII.sheet,
		borderWidth: 1,
		borderColor: colors.border,
	},
	content: { gap: SPACING.small, paddingHorizontal: SPACING.screen, paddingBottom: SPACING.screen },
	description: { marginBottom: SPACING.gap },
}));
