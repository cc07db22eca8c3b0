import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SEAL_STATE_LABELS } from "@/components/seals/seal-labels";
import { Card } from "@/components/ui/card";
import { FlexItem } from "@/components/ui/flex-item";
import { Row } from "@/components/ui/row";
import { SwipeRow } from "@/components/ui/swipe-row";
import { Tag } from "@/components/ui/tag";
import { Text } from "@/components/ui/text";
import type { HistoryEntry } from "@/src/database/history-queries";
import { isFinalSealState, type SealState } from "@/src/domain/seal";
import { formatDate } from "@/src/domain/time-format";
import { SPACING } from "@/theme/layout";

export type HistoryRowProps = {
	entry: HistoryEntry;
	now: Date;
	onDelete: (ventId: string) => void;
};

function getSealStatus(state: SealState): string {
	return isFinalSealState(state) ? SEAL_STATE_LABELS[state] : "In orbit";
}

export function HistoryRow({ entry, now, onDelete }: HistoryRowProps): ReactNode {
	const title = entry.label ?? "Someone";
	const date = formatDate(new Date(entry.createdAt), now);
	const sealStatus = entry.sealState && getSealStatus(entry.sealState);
	const snippet = entry.snippet?.replace(/\s+/g, " ").trim();

	return (
		<SwipeRow
			itemId={entry.id}
			label={[title, sealStatus, date, snippet].filter(Boolean).join(", ")}
			onPress={() => router.navigate({ pathname: "/vent/[id]", params: { id: entry.id } })}
			onDelete={() => onDelete(entry.id)}
		>
			<Card testID="history-row" style={styles.card}>
				<Row wraps>
					<FlexItem minWidth={140} style={styles.heading}>
						<Text weight="semibold" numberOfLines={1}>
							{title}
						</Text>
						{sealStatus && <Tag label={sealStatus} />}
					</FlexItem>
					<Text variant="caption" color="textSecondary">
						{date}
					</Text>
				</Row>
				<Text variant="secondary" color="textSecondary" numberOfLines={2}>
					{snippet}
				</Text>
			</Card>
		</SwipeRow>
	);
}

const styles = StyleSheet.create({
	card: { gap: SPACING.tiny, paddingVertical: 14 },
	heading: { flexDirection: "row", alignItems: "center", gap: SPACING.small },
});
