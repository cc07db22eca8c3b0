import type { LucideIcon } from "lucide-react-native";
import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { useIsShortScreen } from "@/hooks/use-is-short-screen";
import type { ColorName } from "@/theme/colors";
import { RADII, SIZES, SPACING } from "@/theme/layout";
import { useColors } from "@/theme/theme-context";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

const VARIANT_COLORS = {
	primary: { background: "primary", foreground: "onPrimary" },
	secondary: { background: "surface", foreground: "text" },
	destructive: { background: "error", foreground: "onPrimary" },
	disabled: { background: "border", foreground: "textSecondary" },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

type Props = {
	label: string;
	onPress: () => void;
	icon?: LucideIcon;
	variant?: "primary" | "secondary" | "destructive";
	isDisabled?: boolean;
	isBusy?: boolean;
};

export function Button({
	label,
	onPress,
	icon,
	variant = "primary",
	isDisabled,
	isBusy,
}: Props): ReactNode {
	const colors = useColors();
	const { background, foreground } = VARIANT_COLORS[isDisabled ? "disabled" : variant];
	return (
		<Touchable
			role="button"
			aria-label={label}
			aria-busy={isBusy}
			disabled={isDisabled || isBusy}
			onPress={() => onPress()}
			style={[styles.button, { backgroundColor: colors[background] }]}
		>
			{isBusy && <ActivityIndicator size={SIZES.icon} color={colors[foreground]} aria-hidden />}
			{icon && !isBusy && <Icon icon={icon} color={foreground} />}
			<Text weight="semibold" color={foreground} isCentered>
				{label}
			</Text>
		</Touchable>
	);
}

/** Lays buttons out side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
	// A small phone fits two buttons only if the one with the longer label may take more width.
	const minWidth = useIsShortScreen() ? "38%" : "46%";
	return (
		<View style={styles.row}>
			{Children.map(children, (child) => (
				<View style={[styles.rowItem, { minWidth }]}>{child}</View>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	button: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: SPACING.small,
		minHeight: SIZES.button,
		paddingHorizontal: SPACING.card,
		paddingVertical: SPACING.small,
		borderRadius: RADII.card,
	},
	row: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
	rowItem: { flexGrow: 1, maxWidth: "100%" },
});
