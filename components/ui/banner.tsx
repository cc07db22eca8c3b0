import type { LucideIcon } from "lucide-react-native";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "@/hooks/use-announcement";
import { RADII, SPACING } from "@/theme/layout";
import { Card } from "./card";
import { Chip } from "./chip";
import { FlexItem } from "./flex-item";
import { Icon } from "./icon";
import { IconButton } from "./icon-button";
import { Row } from "./row";
import { Text } from "./text";

export type BannerContent = { icon: LucideIcon; title: string; description: string };

export type BannerAction = { label: string; accessibleLabel?: string; onPress: () => void };

type Props = BannerContent & {
	action?: BannerAction;
	/** Gives a long action label its own line. */
	isActionBelow?: boolean;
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
	isActionBelow,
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
			<Row wraps style={styles.content}>
				<FlexItem minWidth={isActionBelow ? 280 : 146} style={styles.summary}>
					<Icon icon={icon} color={isTinted ? "neutral" : "text"} />
					<View style={styles.message}>
						<Text variant="secondary" weight="semibold">
							{title}
						</Text>
						<Text variant="caption" color="textSecondary">
							{description}
						</Text>
					</View>
				</FlexItem>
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
		gap: 0,
		minHeight: 64,
		paddingLeft: 16,
		paddingRight: 14,
		paddingVertical: 10,
		borderRadius: RADII.row,
	},
	dismissible: { paddingRight: SPACING.tiny },
	content: { flex: 1, justifyContent: "flex-end", rowGap: 2 },
	summary: { flexDirection: "row", alignItems: "center", gap: SPACING.gap },
	message: { flex: 1, paddingVertical: 2 },
});
