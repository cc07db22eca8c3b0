import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { SPACING } from "@/theme/layout";

type Props = ViewProps & { gap?: number; wraps?: boolean; justify?: "center" | "space-between" };

/** A horizontal layout with vertically centered children. */
export function Row({
	gap = SPACING.small,
	wraps,
	justify,
	style,
	...viewProps
}: Props): ReactNode {
	return (
		<View
			{...viewProps}
			style={[
				styles.row,
				{ columnGap: gap, justifyContent: justify },
				wraps && styles.wrapping,
				style,
			]}
		/>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", maxWidth: "100%" },
	wrapping: { flexWrap: "wrap" },
});
