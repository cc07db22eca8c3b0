import BatteryLow from "lucide-react-native/icons/battery-low";
import Briefcase from "lucide-react-native/icons/briefcase";
import CalendarX from "lucide-react-native/icons/calendar-x";
import HandCoins from "lucide-react-native/icons/hand-coins";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Chip } from "@/components/ui/chip";
import { Row } from "@/components/ui/row";
import { useIsShortScreen } from "@/hooks/use-is-short-screen";
import { SPACING } from "@/theme/layout";

const CHIP_GAP = 6;
const STARTERS = [
	{
		icon: CalendarX,
		label: "I don’t want to go",
		text: "I really don’t want to go to this, but they keep expecting me to come. ",
	},
	{
		icon: Briefcase,
		label: "Work won’t stop",
		text: "Work keeps messaging me after hours and I can’t switch off. ",
	},
	{
		icon: HandCoins,
		label: "They want money",
		text: "They want to borrow money again and I don’t want to lend it. ",
	},
	{ icon: BatteryLow, label: "I need space", text: "I’m drained and I need some time to myself. " },
];

export function StarterChips({ onSelect }: { onSelect: (text: string) => void }): ReactNode {
	const isShortScreen = useIsShortScreen();
	const chips = STARTERS.map(({ icon, label, text }) => (
		<Chip
			key={label}
			icon={icon}
			label={label}
			background="surfaceRaised"
			weight="medium"
			isDense
			onPress={() => onSelect(text)}
		/>
	));
	return (
		<ScrollView
			horizontal
			showsHorizontalScrollIndicator={false}
			keyboardShouldPersistTaps="handled"
			style={styles.scrollView}
		>
			<View style={[styles.rows, isShortScreen && styles.singleRow]}>
				<Row gap={CHIP_GAP}>{chips.slice(0, 2)}</Row>
				<Row gap={CHIP_GAP}>{chips.slice(2)}</Row>
			</View>
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	scrollView: { flexGrow: 0, marginHorizontal: -SPACING.card },
	rows: { paddingHorizontal: SPACING.card },
	singleRow: { flexDirection: "row", gap: CHIP_GAP },
});
