import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Chip } from "@/components/ui/chip";
import { Row } from "@/components/ui/row";
import { SectionTitle } from "@/components/ui/section-title";
import { Sheet } from "@/components/ui/sheet";
import { usePlan } from "@/hooks/preloaded-queries";
import { INTENTS, type Intent } from "@/src/domain/intent";
import { FREE_INTENT_CHANGE_LIMIT } from "@/src/domain/plan";
import { SPACING } from "@/theme/layout";
import { INTENT_GROUPS, INTENT_LABELS } from "./intent-labels";

type Props = { selectedIntent: Intent; onSelect: (intent: Intent) => void; onClose: () => void };

export function IntentSheet({ selectedIntent, onSelect, onClose }: Props): ReactNode {
	const { isPro } = usePlan();

	function handleSelect(intent: Intent): void {
		onSelect(intent);
		onClose();
	}

	return (
		<Sheet
			title="What do you want to say?"
			description={
				isPro ? undefined : `Each rewrite comes with ${FREE_INTENT_CHANGE_LIMIT} free changes.`
			}
			onClose={onClose}
		>
			{INTENT_GROUPS.map((group) => (
				<View key={group} style={styles.group}>
					<SectionTitle>{group}</SectionTitle>
					<Row wraps>
						{INTENTS.filter((intent) => INTENT_LABELS[intent].group === group).map((intent) => (
							<Chip
								key={intent}
								label={INTENT_LABELS[intent].label}
								weight="medium"
								isSelected={intent === selectedIntent}
								onPress={() => handleSelect(intent)}
							/>
						))}
					</Row>
				</View>
			))}
		</Sheet>
	);
}

const styles = StyleSheet.create({ group: { gap: SPACING.small } });
