import type { ReactNode } from "react";
import { View } from "react-native";
import { Chip } from "@/components/ui/chip";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";

export function ControlGroup({
	title,
	children,
}: {
	title: string;
	children: ReactNode;
}): ReactNode {
	return (
		<View role="group" aria-label={title}>
			<Text variant="caption" weight="semibold" color="textSecondary">
				{title}
			</Text>
			<Row wraps gap={6}>
				{children}
			</Row>
		</View>
	);
}

type ChoiceProps<Value> = {
	title: string;
	options: readonly Value[];
	value: Value;
	onChange: (value: Value) => void;
};

export function ChoiceControl<Value>({
	title,
	options,
	value,
	onChange,
}: ChoiceProps<Value>): ReactNode {
	return (
		<ControlGroup title={title}>
			{options.map((option) => (
				<Chip
					key={String(option)}
					label={String(option)}
					weight="medium"
					isSelected={option === value}
					onPress={() => onChange(option)}
				/>
			))}
		</ControlGroup>
	);
}
