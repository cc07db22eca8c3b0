import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View, type ViewProps } from "react-native";

type Props = ViewProps & {
	/** At the default font size. With less room than this, the next sibling wraps to a new line. */
	minWidth: number;
};

/** The growing child of a wrapping Row. */
export function FlexItem({ minWidth, style, ...viewProps }: Props): ReactNode {
	const { fontScale } = useWindowDimensions();
	return <View {...viewProps} style={[styles.item, { flexBasis: minWidth * fontScale }, style]} />;
}

// No flexShrink: Yoga ignores the flexBasis of a row's only child that both grows and shrinks.
const styles = StyleSheet.create({ item: { flexGrow: 1, maxWidth: "100%" } });
