import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Radio } from "@/components/ui/radio";
import { Tag } from "@/components/ui/tag";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useServices } from "@/contexts/services-context";
import { usePlan } from "@/hooks/preloaded-queries";
import { getRecallBounds } from "@/src/domain/recall";
import { openPaywall } from "@/src/navigation/navigate";
import { RADII, SIZES, SPACING } from "@/theme/layout";
import { createStyleHook } from "@/theme/theme-context";

type PresetProps = {
	title: string;
	description: string;
	isSelected: boolean;
	onSelect: () => void;
};

export function PresetRecallOption({
	title,
	description,
	isSelected,
	onSelect,
}: PresetProps): ReactNode {
	const styles = useStyles();
	return (
		<Radio
			label={`${title}, ${description}`}
			isSelected={isSelected}
			onSelect={onSelect}
			style={[styles.option, styles.preset, isSelected && styles.selected]}
		>
			<Text weight="semibold">{title}</Text>
			<Text variant="caption" color="textSecondary">
				{description}
			</Text>
		</Radio>
	);
}

type CustomProps = {
	recallAt: Date;
	now: Date;
	isSelected: boolean;
	onChange: (recallAt: Date) => void;
};

/** Opens the paywall for a free user, and turns into the date picker for a Pro user. */
export function CustomRecallOption({
	recallAt,
	now,
	isSelected,
	onChange,
}: CustomProps): ReactNode {
	const styles = useStyles();
	const { DateTimePicker } = useServices();
	const { isPro } = usePlan();

	if (isSelected) {
		return (
			<View style={[styles.option, styles.custom, styles.selected]}>
				<Icon icon={CalendarClock} />
				<DateTimePicker value={recallAt} {...getRecallBounds(now)} onChange={onChange} />
			</View>
		);
	}
	return (
		<Touchable
			role="button"
			aria-label={isPro ? "Pick a time" : "Pick a time, Pro"}
			onPress={() => (isPro ? onChange(recallAt) : openPaywall())}
			style={[styles.option, styles.custom]}
		>
			<Icon icon={CalendarClock} />
			<Text style={styles.customTitle}>Pick a time</Text>
			{!isPro && <Tag icon={Lock} label="Pro" />}
		</Touchable>
	);
}

const useStyles = createStyleHook((colors) => ({
	option: {
		paddingHorizontal: 14,
		borderRadius: RADII.row,
		borderWidth: 2,
		borderColor: colors.surface,
		backgroundColor: colors.surface,
	},
	selected: { borderColor: colors.primary },
	preset: { flexGrow: 1, paddingVertical: 10 },
	custom: { flexDirection: "row", alignItems: "center", gap: SPACING.gap, minHeight: SIZES.button },
	customTitle: { flex: 1 },
}));
