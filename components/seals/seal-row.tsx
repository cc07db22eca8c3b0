import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { TIER_PRESENTATION } from "@/components/replies/tier-presentation";
import { Card } from "@/components/ui/card";
import { FlexItem } from "@/components/ui/flex-item";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { SwipeRow } from "@/components/ui/swipe-row";
import { Text } from "@/components/ui/text";
import type { SealWithTier } from "@/src/database/seal-queries";
import { formatDateTime } from "@/src/domain/time-format";
import { openSeal } from "@/src/navigation/navigate";
import { useColors } from "@/theme/theme-context";
import { Countdown } from "./countdown";
import { ProgressRing } from "./progress-ring";
import { SEAL_STATE_LABELS } from "./seal-labels";
import { SealStateTag } from "./seal-state-tag";

type Props = { seal: SealWithTier; now: Date; onDelete: (sealId: string) => void };

export function SealRow({ seal, now, onDelete }: Props): ReactNode {
	const colors = useColors();
	const { title: tierTitle, icon, tint } = TIER_PRESENTATION[seal.tier];
	const isDue = seal.state === "due";
	const title = seal.label ?? seal.heldText;
	const recallTime = formatDateTime(new Date(seal.recallAt), now);

	return (
		<SwipeRow
			itemId={seal.id}
			// The label has the recall time instead of the countdown, so it is not spoken every second.
			label={`${title}, ${tierTitle}, ${SEAL_STATE_LABELS[seal.state]}, ${recallTime}`}
			onPress={() => openSeal(seal.id)}
			onDelete={() => onDelete(seal.id)}
		>
			<Card
				background={isDue ? tint : "surface"}
				style={[styles.card, { borderColor: colors[isDue ? seal.tier : "surface"] }]}
			>
				<ProgressRing seal={seal} diameter={48} strokeWidth={3.5}>
					<Icon icon={icon} color={seal.tier} size={18} />
				</ProgressRing>
				<View style={styles.content}>
					<Row wraps>
						<FlexItem minWidth={90}>
							<Text weight="semibold" numberOfLines={1}>
								{title}
							</Text>
						</FlexItem>
						<Countdown recallAt={seal.recallAt} variant="secondary" />
					</Row>
					<Row wraps gap={4}>
						<FlexItem minWidth={90}>
							<Text variant="caption" color="textSecondary">
								{tierTitle} · {recallTime}
							</Text>
						</FlexItem>
						<SealStateTag seal={seal} />
					</Row>
				</View>
			</Card>
		</SwipeRow>
	);
}

const styles = StyleSheet.create({
	card: { flexDirection: "row", alignItems: "center", gap: 12, padding: 13, borderWidth: 1.5 },
	content: { flex: 1 },
});
