import BatteryLow from "lucide-react-native/icons/battery-low";
import Briefcase from "lucide-react-native/icons/briefcase";
import CalendarX from "lucide-react-native/icons/calendar-x";
import HandCoins from "lucide-react-native/icons/hand-coins";
import type { ReactNode } from "react";
import { Chip } from "@/components/ui/chip";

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
	return STARTERS.map(({ icon, label, text }) => (
		<Chip
			key={label}
			icon={icon}
			label={label}
			background="surfaceRaised"
			weight="medium"
			onPress={() => onSelect(text)}
		/>
	));
}
