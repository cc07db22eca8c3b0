import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ColorName } from "@/theme/colors";
import { RADII, SIZES } from "@/theme/layout";
import { useColors } from "@/theme/theme-context";
import { Icon } from "./icon";

const ICON_TO_DIAMETER_RATIO = 0.46;

export type IconCircleProps = {
	icon: LucideIcon;
	color?: ColorName;
	background?: ColorName;
	diameter?: number;
};

export function IconCircle({
	icon,
	color,
	background = "surface",
	diameter = SIZES.touchTarget,
}: IconCircleProps): ReactNode {
	const colors = useColors();
	return (
		<View
			style={[
				styles.circle,
				{ width: diameter, height: diameter, backgroundColor: colors[background] },
			]}
		>
			<Icon icon={icon} color={color} size={Math.round(diameter * ICON_TO_DIAMETER_RATIO)} />
		</View>
	);
}

const styles = StyleSheet.create({
	circle: { alignItems: "center", justifyContent: "center", borderRadius: RADII.pill },
});
