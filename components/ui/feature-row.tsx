import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useIsShortScreen } from "@/hooks/use-is-short-screen";
import { IconCircle, type IconCircleProps } from "./icon-circle";
import { Row } from "./row";
import { Text } from "./text";

type Props = IconCircleProps & { title: string; description: string };

export function FeatureRow({ title, description, ...circleProps }: Props): ReactNode {
	const isShortScreen = useIsShortScreen();
	return (
		<Row gap={14} accessible>
			<IconCircle {...circleProps} diameter={isShortScreen ? 36 : 44} />
			<View style={styles.message}>
				<Text variant={isShortScreen ? "secondary" : "body"} weight="semibold">
					{title}
				</Text>
				<Text variant={isShortScreen ? "caption" : "secondary"} color="textSecondary">
					{description}
				</Text>
			</View>
		</Row>
	);
}

const styles = StyleSheet.create({ message: { flex: 1 } });
