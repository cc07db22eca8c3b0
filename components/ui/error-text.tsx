import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useAnnouncement } from "@/hooks/use-announcement";
import { Text } from "./text";

export function ErrorText({ message }: { message: string }): ReactNode {
	useAnnouncement(message);
	return (
		<Text variant="caption" weight="medium" color="error" style={styles.message}>
			{message}
		</Text>
	);
}

const styles = StyleSheet.create({ message: { paddingHorizontal: 6, paddingVertical: 2 } });
