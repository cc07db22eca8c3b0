import List from "lucide-react-native/icons/list";
import { type ReactNode, useMemo, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Chip } from "@/components/ui/chip";
import { IconButton } from "@/components/ui/icon-button";
import { Note } from "@/components/ui/note";
import type { Intent } from "@/src/domain/intent";
import type { Vent } from "@/src/domain/vent";
import { rankIntents } from "@/src/rewrite/intent-ranking/rank-intents";
import { SIZES, SPACING } from "@/theme/layout";
import { INTENT_LABELS } from "./intent-labels";
import { IntentSheet } from "./intent-sheet";

type Props = { vent: Vent; selectedIntent: Intent; onSelect: (intent: Intent) => void };

export function IntentChips({
	vent: { rawText, label },
	selectedIntent,
	onSelect,
}: Props): ReactNode {
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	const { topIntents } = useMemo(() => rankIntents({ text: rawText, label }), [rawText, label]);
	const isUnspecific = selectedIntent === "general";
	const intents =
		isUnspecific || topIntents.includes(selectedIntent)
			? topIntents
			: [selectedIntent, ...topIntents];

	return (
		<View style={styles.container}>
			{isUnspecific && <Note>What do you want to say?</Note>}
			<ScrollView
				horizontal
				showsHorizontalScrollIndicator={false}
				keyboardShouldPersistTaps="handled"
				style={styles.scrollView}
				contentContainerStyle={styles.chips}
			>
				<IconButton
					icon={List}
					label="Choose what to say"
					diameter={SIZES.chip}
					onPress={() => setIsSheetOpen(true)}
				/>
				{intents.map((intent) => (
					<Chip
						key={intent}
						label={INTENT_LABELS[intent].label}
						weight="medium"
						isSelected={intent === selectedIntent}
						onPress={() => onSelect(intent)}
					/>
				))}
			</ScrollView>
			{isSheetOpen && (
				<IntentSheet
					selectedIntent={selectedIntent}
					onSelect={onSelect}
					onClose={() => setIsSheetOpen(false)}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	container: { gap: SPACING.tiny, marginBottom: -SPACING.tiny },
	scrollView: { marginHorizontal: -SPACING.screen },
	chips: {
		alignItems: "center",
		gap: 6,
		paddingLeft: SPACING.screen - SPACING.tiny,
		paddingRight: SPACING.screen,
	},
});
