import UserRound from "lucide-react-native/icons/user-round";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { TextInput } from "@/components/ui/text-input";
import { MAX_LABEL_LENGTH } from "@/src/domain/vent-input";
import { SPACING } from "@/theme/layout";
import { CharacterCounter } from "./character-counter";

const COUNTER_THRESHOLD = 30;
/** Above this font scale, the placeholder needs the whole row. */
const MAX_HINT_FONT_SCALE = 1.2;

type Props = { label: string; onChange: (label: string) => void; onSubmit: () => void };

export function LabelField({ label, onChange, onSubmit }: Props): ReactNode {
	const { fontScale } = useWindowDimensions();
	return (
		<Row gap={10} style={styles.row}>
			<Icon icon={UserRound} color="textSecondary" size={18} />
			<TextInput
				aria-label="Who is this about"
				placeholder="Who is this about"
				maxFontSizeMultiplier={1.6}
				returnKeyType="next"
				submitBehavior="submit"
				value={label}
				onChangeText={onChange}
				onSubmitEditing={onSubmit}
				style={styles.input}
			/>
			{label === "" && fontScale <= MAX_HINT_FONT_SCALE && (
				<Text variant="caption" color="textSecondary">
					Optional
				</Text>
			)}
			{label.length > COUNTER_THRESHOLD && (
				<CharacterCounter text={label.trim()} maxLength={MAX_LABEL_LENGTH} />
			)}
		</Row>
	);
}

const styles = StyleSheet.create({
	row: { paddingHorizontal: SPACING.card },
	input: { flex: 1, minHeight: 54 },
});
