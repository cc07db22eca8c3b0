import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SIZES } from "@/theme/layout";
import { IconCircle, type IconCircleProps } from "./icon-circle";
import { Touchable } from "./touchable";

type Props = IconCircleProps & { label: string; onPress: () => void; isDisabled?: boolean };

export function IconButton({
	label,
	onPress,
	isDisabled,
	color,
	...circleProps
}: Props): ReactNode {
	return (
		<Touchable
			role="button"
			aria-label={label}
			disabled={isDisabled}
			onPress={() => onPress()}
			style={styles.target}
		>
			<IconCircle {...circleProps} color={isDisabled ? "border" : color} />
		</Touchable>
	);
}

const styles = StyleSheet.create({
	target: {
		alignItems: "center",
		justifyContent: "center",
		minWidth: SIZES.touchTarget,
		minHeight: SIZES.touchTarget,
	},
});
