import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADII, SIZES, SPACING } from "@/theme/layout";
import { createStyleHook } from "@/theme/theme-context";
import { Radio } from "./radio";
import { Row } from "./row";
import { Text } from "./text";

type Props<Value> = {
	label: string;
	options: { value: Value; label: string; accessibleLabel: string }[];
	selectedValue: Value;
	onSelect: (value: Value) => void;
};

export function SegmentedControl<Value>({
	label,
	options,
	selectedValue,
	onSelect,
}: Props<Value>): ReactNode {
	const styles = useStyles();
	return (
		<Row role="radiogroup" aria-label={label} gap={0} style={styles.control}>
			<View style={styles.track} />
			{options.map((option) => {
				const isSelected = option.value === selectedValue;
				return (
					<Radio
						key={option.label}
						label={option.accessibleLabel}
						isSelected={isSelected}
						onSelect={() => onSelect(option.value)}
						style={styles.target}
					>
						<View style={[styles.segment, isSelected && styles.selectedSegment]}>
							<Text
								variant="control"
								weight="semibold"
								color={isSelected ? "text" : "textSecondary"}
							>
								{option.label}
							</Text>
						</View>
					</Radio>
				);
			})}
		</Row>
	);
}

const useStyles = createStyleHook((colors) => ({
	control: { paddingHorizontal: 2 },
	track: {
		...StyleSheet.absoluteFill,
		marginVertical: SPACING.tiny,
		borderRadius: RADII.pill,
		backgroundColor: colors.border,
	},
	target: { minHeight: SIZES.touchTarget, paddingVertical: 6 },
	segment: {
		minHeight: 32,
		justifyContent: "center",
		paddingHorizontal: 11,
		borderRadius: RADII.pill,
	},
	selectedSegment: { backgroundColor: colors.background },
}));
