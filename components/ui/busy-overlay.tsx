import type { ReactNode } from "react";
import { View } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { useAnnouncement } from "@/hooks/use-announcement";
import { SPACING } from "@/theme/layout";
import { createStyleHook } from "@/theme/theme-context";
import { Overlay } from "./overlay";
import { Text } from "./text";

/** Covers the screen while it is mounted. */
export function BusyOverlay({ message }: { message: string }): ReactNode {
	const styles = useStyles();
	useAnnouncement(message);
	return (
		<Overlay>
			<View style={styles.cover}>
				<ActivityIndicator aria-hidden />
				<Text weight="semibold" isCentered>
					{message}
				</Text>
			</View>
		</Overlay>
	);
}

const useStyles = createStyleHook((colors) => ({
	cover: {
		flex: 1,
		alignItems: "center",
		justifyContent: "center",
		gap: SPACING.gap,
		padding: SPACING.screen,
		backgroundColor: colors.background,
	},
}));
