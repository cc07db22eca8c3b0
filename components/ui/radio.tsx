import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { playHaptic } from "@/src/services/haptics";
import { Touchable } from "./touchable";

type Props = {
	label: string;
	isSelected: boolean;
	onSelect: () => void;
	children: ReactNode;
	isDisabled?: boolean;
	style?: StyleProp<ViewStyle>;
};

/** The behavior of one option in a single choice. The caller draws it. */
export function Radio({
	label,
	isSelected,
	onSelect,
	children,
	isDisabled,
	style,
}: Props): ReactNode {
	function handlePress(): void {
		playHaptic("selection");
		onSelect();
	}
	return (
		<Touchable
			role="radio"
			aria-label={label}
			aria-checked={isSelected}
			disabled={isDisabled}
			onPress={handlePress}
			style={style}
		>
			{children}
		</Touchable>
	);
}
