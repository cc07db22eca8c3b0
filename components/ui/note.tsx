import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Text } from "./text";

/** Small print below a card. */
export function Note({ children }: { children: ReactNode }): ReactNode {
	return (
		<Text variant="caption" color="textSecondary" style={styles.note}>
			{children}
		</Text>
	);
}

const styles = StyleSheet.create({ note: { paddingHorizontal: 6 } });
