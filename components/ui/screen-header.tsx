import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { navigateBack } from "@/src/navigation/navigate";
import { RADII, SIZES, SPACING } from "@/theme/layout";
import { useColors } from "@/theme/theme-context";
import { IconButton } from "./icon-button";
import { Row } from "./row";
import { Text } from "./text";
import { Touchable } from "./touchable";

const DONE_BUTTON_WIDTH = 76;

type Props = { title: string; iconButton?: ReactNode; onDone?: () => void };

export function ScreenHeader({ title, iconButton, onDone }: Props): ReactNode {
	// Equal sides keep the title centered.
	const sideStyle = { minWidth: onDone ? DONE_BUTTON_WIDTH : SIZES.touchTarget };
	return (
		<Row style={styles.header}>
			<View style={[styles.start, sideStyle]}>
				<IconButton icon={ChevronLeft} label="Back" onPress={navigateBack} />
			</View>
			<Text
				role="heading"
				weight="semibold"
				isCentered
				numberOfLines={2}
				maxFontSizeMultiplier={1.3}
				style={styles.title}
			>
				{title}
			</Text>
			<View style={[styles.end, sideStyle]}>
				{onDone ? <DoneButton onPress={onDone} /> : iconButton}
			</View>
		</Row>
	);
}

function DoneButton({ onPress }: { onPress: () => void }): ReactNode {
	const colors = useColors();
	return (
		<Touchable
			role="button"
			aria-label="Done"
			onPress={() => onPress()}
			style={[styles.button, { backgroundColor: colors.surface }]}
		>
			<Text weight="semibold" maxFontSizeMultiplier={1.3}>
				Done
			</Text>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	header: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.gap },
	start: { alignItems: "flex-start" },
	title: { flex: 1 },
	end: { alignItems: "flex-end" },
	button: {
		justifyContent: "center",
		minHeight: SIZES.touchTarget,
		paddingHorizontal: 17,
		borderRadius: RADII.pill,
	},
});
