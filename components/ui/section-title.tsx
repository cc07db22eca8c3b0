import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Text } from "./text";

export function SectionTitle({ children }: { children: string }): ReactNode {
	return (
		<Text
			role="heading"
			variant="caption"
			weight="semibold"
			color="textSecondary"
			style={styles.title}
		>
			{children}
		</Text>
	);
}

const styles = StyleSheet.create({
	title: { marginTop: 6, marginBottom: -4, paddingHorizontal: 6 },
});
