import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ColorName } from "@/theme/colors";
import { RADII, SIZES, SPACING } from "@/theme/layout";
import { useColors } from "@/theme/theme-context";
import type { FontWeight } from "@/theme/typography";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

type Props = {
	label: string;
	onPress: () => void;
	/** Replaces label for screen readers. */
	accessibleLabel?: string;
	icon?: LucideIcon;
	color?: ColorName;
	background?: ColorName;
	weight?: FontWeight;
	isDense?: boolean;
	/** Makes the chip a radio button. */
	isSelected?: boolean;
};

/** A small pill button inside a full-size touch target. */
export function Chip({
	label,
	onPress,
	accessibleLabel,
	icon,
	color = "text",
	background = "surface",
	weight = "semibold",
	isDense,
	isSelected,
}: Props): ReactNode {
	const colors = useColors();
	const foreground = isSelected ? "onPrimary" : color;
	return (
		<Touchable
			role={isSelected === undefined ? "button" : "radio"}
			aria-label={accessibleLabel ?? label}
			aria-checked={isSelected}
			onPress={() => onPress()}
			style={styles.target}
		>
			<View
				style={[
					styles.pill,
					isDense && styles.densePill,
					{ backgroundColor: colors[isSelected ? "primary" : background] },
				]}
			>
				{icon && <Icon icon={icon} color={foreground} size={SIZES.smallIcon} />}
				<Text variant="control" weight={weight} color={foreground}>
					{label}
				</Text>
			</View>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	target: { justifyContent: "center", minHeight: SIZES.touchTarget, maxWidth: "100%" },
	pill: {
		flexDirection: "row",
		alignItems: "center",
		gap: 5,
		minHeight: SIZES.chip,
		paddingHorizontal: 13,
		paddingVertical: SPACING.tiny,
		borderRadius: RADII.card,
	},
	densePill: { paddingHorizontal: 11 },
});
