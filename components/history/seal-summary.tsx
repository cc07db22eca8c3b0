import Orbit from "lucide-react-native/icons/orbit";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SendButtons } from "@/components/replies/send-buttons";
import { TIER_PRESENTATION } from "@/components/replies/tier-presentation";
import { SealStateTag } from "@/components/seals/seal-state-tag";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { useCurrentTime } from "@/hooks/use-current-time";
import type { SealWithTier } from "@/src/database/seal-queries";
import { isFinalSealState } from "@/src/domain/seal";
import { formatDateTime } from "@/src/domain/time-format";
import { openSeal } from "@/src/navigation/navigate";

export function SealSummary({ seal }: { seal: SealWithTier }): ReactNode {
	const isFinal = isFinalSealState(seal.state);
	const time = formatDateTime(new Date(isFinal ? seal.updatedAt : seal.recallAt), useCurrentTime());
	return (
		<Card style={styles.card}>
			<Row wraps>
				<SealStateTag seal={seal} />
				<Text variant="caption" color="textSecondary">
					{TIER_PRESENTATION[seal.tier].title} · {time}
				</Text>
			</Row>
			<Text>{seal.heldText}</Text>
			<Row wraps>
				{isFinal ? (
					<SendButtons tier={seal.tier} text={seal.heldText} />
				) : (
					<Chip
						icon={Orbit}
						label="Open in Orbit"
						background="background"
						onPress={() => openSeal(seal.id)}
					/>
				)}
			</Row>
		</Card>
	);
}

const styles = StyleSheet.create({ card: { gap: 6, paddingTop: 14, paddingBottom: 10 } });
