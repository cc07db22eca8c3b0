import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import type { Tier } from "@/src/domain/tier";
import { SPACING } from "@/theme/layout";
import { TIER_PRESENTATION } from "./tier-presentation";

export function TierCard({ tier, children }: { tier: Tier; children: ReactNode }): ReactNode {
	const { title, description, icon, tint } = TIER_PRESENTATION[tier];
	return (
		<Card testID={`${tier}-card`} background={tint} style={styles.card}>
			<Row wraps style={styles.header}>
				<Icon icon={icon} color={tier} size={18} />
				<Text role="heading" variant="secondary" weight="semibold" color={tier}>
					{title}
				</Text>
				<Text variant="caption" color="textSecondary">
					{description}
				</Text>
			</Row>
			{children}
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { gap: SPACING.tiny, paddingTop: 16, paddingBottom: SPACING.small },
	header: { marginBottom: 2 },
});
