import Check from "lucide-react-native/icons/check";
import Pencil from "lucide-react-native/icons/pencil";
import { type ReactNode, useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { IconButton } from "@/components/ui/icon-button";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { TextInput } from "@/components/ui/text-input";
import type { Tier } from "@/src/domain/tier";
import { SPACING } from "@/theme/layout";
import { TEXT_STYLES } from "@/theme/typography";
import { SendButtons } from "./send-buttons";
import { TierCard } from "./tier-card";
import { TIER_PRESENTATION } from "./tier-presentation";

type Props = {
	tier: Tier;

	storedText: string;
	/** Called on each keystroke, never with blank text. */
	onEdit: (text: string) => void;
	/** Called when the message is copied or shared. */
	onUse?: () => void;
};

/** An editable message with Copy and Share. */
export function MessageCard({ tier, storedText, onEdit, onUse }: Props): ReactNode {
	// The last edit takes precedence, because storedText lags behind it until it is saved.
	const [editedText, setEditedText] = useState<string | null>(null);
	const text = editedText ?? storedText;
	const [edit, setEdit] = useState<{ previousText: string; inputText: string } | null>(null);
	const [textHeight, setTextHeight] = useState(0);
	const { title } = TIER_PRESENTATION[tier];

	function startEditing(): void {
		setEdit({ previousText: text, inputText: text });
	}

	function changeText(inputText: string, previousText: string): void {
		const nextText = inputText.trim() === "" ? previousText : inputText;
		setEdit({ previousText, inputText });
		setEditedText(nextText);
		onEdit(nextText);
	}

	return (
		<TierCard tier={tier} isOutlined={edit !== null}>
			{edit ? (
				<TextInput
					aria-label={`${title} reply text`}
					autoFocus
					multiline
					scrollEnabled={false}
					value={edit.inputText}
					onChangeText={(inputText) => changeText(inputText, edit.previousText)}
					style={{ minHeight: textHeight + TEXT_STYLES.body.lineHeight }}
				/>
			) : (
				<Pressable
					accessible={false}
					tabIndex={-1}
					onPress={startEditing}
					onLayout={(event) => setTextHeight(event.nativeEvent.layout.height)}
				>
					<Text>{text}</Text>
				</Pressable>
			)}
			<Row gap={0}>
				<Row wraps style={styles.sendButtons}>
					<SendButtons tier={tier} text={text} onUse={onUse} />
				</Row>
				<View style={styles.editButton}>
					{edit ? (
						<IconButton
							icon={Check}
							label={`Finish editing ${title} reply`}
							color={tier}
							background="transparent"
							onPress={() => setEdit(null)}
						/>
					) : (
						<IconButton
							icon={Pencil}
							label={`Edit ${title} reply`}
							color="textSecondary"
							background="transparent"
							onPress={startEditing}
						/>
					)}
				</View>
			</Row>
		</TierCard>
	);
}

const styles = StyleSheet.create({
	// Aligns the icon, not its touch target, with the text's edge.
	editButton: { marginRight: -SPACING.gap },
	sendButtons: { flex: 1 },
});
