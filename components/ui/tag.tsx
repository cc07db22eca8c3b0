import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ColorName } from "@/theme/colors";
import { RADII, SPACING } from "@/theme/layout";
import { useColors } from "@/theme/theme-context";
import { Icon } from "./icon";
import { Text } from "./text";

type Props = { label: string; icon?: LucideIcon; color?: ColorName; background?: ColorName };

export function Tag({
	label,
	icon,
	color = "textSecondary",
	background = "surfaceRaised",
}: Props): ReactNode {
	const colors = useColors();
	return (
		<View style={[styles.tag, { backgroundColor: colors[background] }]}>
			{icon && <Icon icon={icon} color={color} size={12} />}
			<Text variant="tag" color={color}>
				{label}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	tag: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.tiny,
		paddingHorizontal: 10,
		paddingVertical: SPACING.tiny,
		borderRadius: RADII.pill,
	},
});
