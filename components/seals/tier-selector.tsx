import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { TIER_PRESENTATION } from "@/components/replies/tier-presentation";
import { Icon } from "@/components/ui/icon";
import { Radio } from "@/components/ui/radio";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { TIERS, type Tier } from "@/src/domain/tier";
import { RADII, SIZES, SPACING } from "@/theme/layout";
import { useColors } from "@/theme/theme-context";

export function TierSelector({
	selectedTier,
	onSelect,
}: {
	selectedTier: Tier;
	onSelect: (tier: Tier) => void;
}): ReactNode {
	const colors = useColors();
	return (
		<Row role="radiogroup" aria-label="Reply to seal" wraps style={styles.group}>
			{TIERS.map((tier) => {
				const { title, icon, tint } = TIER_PRESENTATION[tier];
				const isSelected = tier === selectedTier;
				const color = isSelected ? tier : "textSecondary";
				const colorStyle = {
					backgroundColor: colors[isSelected ? tint : "surface"],
					borderColor: colors[isSelected ? tier : "surface"],
				};
				return (
					<Radio
						key={tier}
						label={title}
						isSelected={isSelected}
						onSelect={() => onSelect(tier)}
						style={[styles.option, colorStyle]}
					>
						<Icon icon={icon} color={color} size={SIZES.smallIcon} />
						<Text variant="secondary" weight="semibold" color={color}>
							{title}
						</Text>
					</Radio>
				);
			})}
		</Row>
	);
}

const styles = StyleSheet.create({
	group: { rowGap: SPACING.small },
	option: {
		flexGrow: 1,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: 6,
		minHeight: SIZES.touchTarget,
		paddingHorizontal: 6,
		borderRadius: RADII.pill,
		borderWidth: 2,
	},
});
