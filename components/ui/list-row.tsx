import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { playHaptic } from "@/src/services/haptics";
import type { ColorName } from "@/theme/colors";
import { SIZES, SPACING } from "@/theme/layout";
import { FlexItem } from "./flex-item";
import { Icon } from "./icon";
import { Radio } from "./radio";
import { Row } from "./row";
import { SwitchIndicator } from "./switch-indicator";
import { Text } from "./text";
import { Touchable } from "./touchable";

type RowContent = { title: string; description?: string; icon?: LucideIcon; color?: ColorName };

function joinLabels(...labels: (string | undefined)[]): string {
	return labels.filter(Boolean).join(", ");
}

/** detail wraps below the title when both do not fit. indicator always stays at the end. */
export function ListRow({
	title,
	description,
	icon,
	color,
	detail,
	indicator,
}: RowContent & { detail?: ReactNode; indicator?: ReactNode }): ReactNode {
	return (
		<Row gap={SPACING.gap} style={styles.row}>
			{icon && <Icon icon={icon} color={color} />}
			<Row gap={detail ? SPACING.tiny : SPACING.gap} style={styles.fill}>
				<Row wraps style={styles.fill}>
					<FlexItem minWidth={92} style={styles.message}>
						<Text color={color}>{title}</Text>
						{description && (
							<Text variant="caption" color="textSecondary">
								{description}
							</Text>
						)}
					</FlexItem>
					{detail}
				</Row>
				{indicator}
			</Row>
		</Row>
	);
}

type ButtonRowProps = RowContent & {
	onPress: () => void;
	value?: string;
	indicatorIcon?: LucideIcon | null;
};

export function ButtonListRow({
	onPress,
	value,
	indicatorIcon = ChevronRight,
	...content
}: ButtonRowProps): ReactNode {
	return (
		<Touchable
			role="button"
			aria-label={joinLabels(content.title, content.description, value)}
			onPress={() => onPress()}
		>
			<ListRow
				{...content}
				detail={
					value && (
						<Text variant="secondary" color="textSecondary">
							{value}
						</Text>
					)
				}
				indicator={indicatorIcon && <Icon icon={indicatorIcon} color="textSecondary" size={18} />}
			/>
		</Touchable>
	);
}

type RadioRowProps = RowContent & {
	isSelected: boolean;
	isDisabled?: boolean;
	onSelect: () => void;
};

export function RadioListRow({
	isSelected,
	isDisabled,
	onSelect,
	...content
}: RadioRowProps): ReactNode {
	return (
		<Radio
			label={joinLabels(content.title, content.description)}
			isSelected={isSelected}
			isDisabled={isDisabled}
			onSelect={onSelect}
		>
			<ListRow
				{...content}
				color={isDisabled ? "textSecondary" : "text"}
				indicator={
					!isDisabled && (
						<Icon
							icon={isSelected ? CircleCheck : Circle}
							color={isSelected ? "text" : "textSecondary"}
							size={22}
						/>
					)
				}
			/>
		</Radio>
	);
}

type SwitchRowProps = RowContent & { isOn: boolean; onChange: (isOn: boolean) => void };

export function SwitchListRow({ isOn, onChange, ...content }: SwitchRowProps): ReactNode {
	function handlePress(): void {
		playHaptic("selection");
		onChange(!isOn);
	}
	return (
		<Touchable role="switch" aria-label={content.title} aria-checked={isOn} onPress={handlePress}>
			<ListRow {...content} indicator={<SwitchIndicator isOn={isOn} />} />
		</Touchable>
	);
}

const styles = StyleSheet.create({
	row: { minHeight: SIZES.button, paddingVertical: SPACING.tiny },
	fill: { flex: 1 },
	message: { paddingVertical: SPACING.small },
});
