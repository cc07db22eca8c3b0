import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import type { Tier } from "@/src/domain/tier";
import { SPACING } from "@/theme/layout";
import { useColors } from "@/theme/theme-context";
import { TIER_PRESENTATION } from "./tier-presentation";

type Props = { tier: Tier; isOutlined?: boolean; children: ReactNode };

export function TierCard({ tier, isOutlined, children }: Props): ReactNode {
	const colors = useColors();
	const { title, description, icon, tint } = TIER_PRESENTATION[tier];
	return (
		<Card
			testID={`${tier}-card`}
			background={tint}
			style={[styles.card, { borderColor: colors[isOutlined ? tier : tint] }]}
		>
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
	card: {
		gap: SPACING.tiny,
		paddingHorizontal: 16,
		paddingTop: 13,
		paddingBottom: 6,
		borderWidth: 2,
	},
	header: { marginBottom: 2 },
});
