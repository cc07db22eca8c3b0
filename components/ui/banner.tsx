import type { LucideIcon } from "lucide-react-native";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "@/hooks/use-announcement";
import { RADII, SPACING } from "@/theme/layout";
import { Card } from "./card";
import { Chip } from "./chip";
import { Icon } from "./icon";
import { IconButton } from "./icon-button";
import { Row } from "./row";
import { Text } from "./text";

export type BannerContent = { icon: LucideIcon; title: string; description: string };

type Props = BannerContent & {
	action?: { label: string; onPress: () => void };
	onDismiss?: () => void;
	isTinted?: boolean;
	/** False for a banner that is part of the page rather than the result of an event. */
	isAnnounced?: boolean;
};

export function Banner({
	icon,
	title,
	description,
	action,
	onDismiss,
	isTinted,
	isAnnounced = true,
}: Props): ReactNode {
	useAnnouncement(isAnnounced ? `${title}. ${description}` : null);
	return (
		<Card
			background={isTinted ? "neutralTint" : "surface"}
			style={[styles.banner, onDismiss && styles.dismissible]}
		>
			<Icon icon={icon} color={isTinted ? "neutral" : "text"} />
			<Row wraps style={styles.content}>
				<View style={styles.message}>
					<Text variant="secondary" weight="semibold">
						{title}
					</Text>
					<Text variant="caption" color="textSecondary">
						{description}
					</Text>
				</View>
				{action && <Chip {...action} background="primary" color="onPrimary" />}
			</Row>
			{onDismiss && (
				<IconButton
					icon={X}
					label="Dismiss"
					color="textSecondary"
					background="transparent"
					onPress={onDismiss}
				/>
			)}
		</Card>
	);
}

const styles = StyleSheet.create({
	banner: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.gap,
		minHeight: 64,
		paddingLeft: 16,
		paddingRight: 14,
		paddingVertical: 10,
		borderRadius: RADII.row,
	},
	dismissible: { paddingRight: SPACING.tiny },
	content: { flex: 1, rowGap: 2 },
	message: { flexGrow: 1, flexShrink: 1 },
});
