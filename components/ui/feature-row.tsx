import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconCircle, type IconCircleProps } from "./icon-circle";
import { Row } from "./row";
import { Text } from "./text";

type Props = IconCircleProps & { title: string; description: string };

export function FeatureRow({ title, description, ...circleProps }: Props): ReactNode {
	return (
		<Row gap={14} accessible>
			<IconCircle {...circleProps} />
			<View style={styles.message}>
				<Text weight="semibold">{title}</Text>
				<Text variant="secondary" color="textSecondary">
					{description}
				</Text>
			</View>
		</Row>
	);
}

const styles = StyleSheet.create({ message: { flex: 1 } });
