import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/theme/layout";
import { IconCircle } from "./icon-circle";
import { Text } from "./text";

type Props = {
	title: string;
	description: string;
	icon?: LucideIcon;
	illustration?: ReactNode;
	action?: ReactNode;
};

/** An empty, error or success state, centered in the available space. */
export function StatusMessage({
	title,
	description,
	icon,
	illustration,
	action,
}: Props): ReactNode {
	return (
		<View style={styles.container}>
			{icon && <IconCircle icon={icon} diameter={76} />}
			{illustration}
			<View style={styles.message}>
				<Text role="heading" variant="heading" isCentered>
					{title}
				</Text>
				<Text variant="secondary" color="textSecondary" isCentered>
					{description}
				</Text>
			</View>
			{action}
		</View>
	);
}

const styles = StyleSheet.create({
	container: {
		flexGrow: 1,
		alignItems: "center",
		justifyContent: "center",
		gap: SPACING.screen,
		paddingTop: SPACING.gap,
		paddingBottom: 36,
	},
	message: { gap: SPACING.small, width: "100%", maxWidth: 300 },
});
