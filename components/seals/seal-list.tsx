import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { ItemList } from "@/components/ui/item-list";
import { SectionTitle } from "@/components/ui/section-title";
import { useCurrentTime } from "@/hooks/use-current-time";
import type { SealWithTier } from "@/src/database/seal-queries";
import { SPACING } from "@/theme/layout";
import { DeleteSealDialog } from "./delete-seal-dialog";
import { ReminderBanner } from "./reminder-banner";
import { SealProgressChart } from "./seal-progress-chart";
import { SealRow } from "./seal-row";

type SealListItem =
	{ type: "title"; key: string } | { type: "seal"; key: string; seal: SealWithTier };

function buildSection(title: string, seals: SealWithTier[]): SealListItem[] {
	if (seals.length === 0) return [];
	return [
		{ type: "title", key: title },
		...seals.map((seal): SealListItem => ({ type: "seal", key: seal.id, seal })),
	];
}

export function SealList({ seals }: { seals: SealWithTier[] }): ReactNode {
	const [sealIdToDelete, setSealIdToDelete] = useState<string | null>(null);
	const now = useCurrentTime();
	const dueSeals = seals.filter((seal) => seal.state === "due");
	const waitingSeals = seals.filter((seal) => seal.state !== "due");

	return (
		<>
			<ItemList
				items={[
					...buildSection("Ready when you are", dueSeals),
					...buildSection("Waiting", waitingSeals),
				]}
				renderItem={(item) =>
					item.type === "title" ? (
						<SectionTitle>{item.key}</SectionTitle>
					) : (
						<SealRow seal={item.seal} now={now} onDelete={setSealIdToDelete} />
					)
				}
				ListHeaderComponent={
					<View style={styles.header}>
						<SealProgressChart seals={seals} />
						<ReminderBanner />
					</View>
				}
			/>
			{sealIdToDelete && (
				<DeleteSealDialog sealId={sealIdToDelete} onClose={() => setSealIdToDelete(null)} />
			)}
		</>
	);
}

const styles = StyleSheet.create({ header: { gap: SPACING.gap, paddingBottom: SPACING.gap } });
