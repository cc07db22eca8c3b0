import { type ReactNode, useRef } from "react";
import {
	type TextInput as NativeTextInput,
	StyleSheet,
	useWindowDimensions,
	View,
} from "react-native";
import { Divider } from "react-native-paper";
import { Card } from "@/components/ui/card";
import { ErrorText } from "@/components/ui/error-text";
import { Row } from "@/components/ui/row";
import { TextInput } from "@/components/ui/text-input";
import { useDraft, useUpdateDraft } from "@/hooks/use-draft";
import { useIsKeyboardCompact } from "@/hooks/use-is-keyboard-compact";
import { getVentInput } from "@/src/domain/draft";
import { findVentInputError, MAX_VENT_LENGTH } from "@/src/domain/vent-input";
import { ACTION_ERROR_MESSAGES } from "@/src/messages/error-messages";
import { SIZES, SPACING } from "@/theme/layout";
import { CharacterCounter } from "./character-counter";
import { DraftChips } from "./draft-chips";
import { LabelField } from "./label-field";
import { PrivacyIndicator } from "./privacy-indicator";
import { StarterChips } from "./starter-chips";

const MIN_INPUT_HEIGHT = 78;

export function Composer(): ReactNode {
	const draft = useDraft((content) => content);
	const updateDraft = useUpdateDraft();
	const isCompact = useIsKeyboardCompact();
	const { fontScale } = useWindowDimensions();
	const minInputHeight = isCompact ? SIZES.button : MIN_INPUT_HEIGHT * fontScale;
	const inputRef = useRef<NativeTextInput>(null);
	const inputError = findVentInputError(getVentInput(draft));

	return (
		<Card style={styles.card}>
			<LabelField
				label={draft.label}
				onChange={(label) => updateDraft({ label })}
				onSubmit={() => inputRef.current?.focus()}
			/>
			<Divider bold />
			<View style={[styles.inputFrame, { minHeight: minInputHeight }]}>
				<TextInput
					ref={inputRef}
					aria-label="Your vent"
					placeholder="Say it the way you really feel it. They’ll never see this part."
					variant="composer"
					multiline
					value={draft.text}
					onChangeText={(text) =>
						updateDraft(text === "" ? { text, inputMode: "typed" } : { text })
					}
					style={styles.input}
				/>
			</View>
			<View style={styles.footer}>
				{inputError && inputError !== "empty" && (
					<ErrorText message={ACTION_ERROR_MESSAGES[inputError]} />
				)}
				{!isCompact && draft.text === "" && (
					<StarterChips onSelect={(text) => updateDraft({ text })} />
				)}
				{!isCompact && <DraftChips hasText={draft.text !== ""} />}
				<Row wraps justify="space-between">
					<PrivacyIndicator />
					<CharacterCounter text={draft.text} maxLength={MAX_VENT_LENGTH} />
				</Row>
			</View>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { flexGrow: 1, gap: 0, padding: 0 },
	inputFrame: { flexGrow: 1 },
	// Filling the frame bounds the input's height, so it scrolls its own caret into view.
	input: {
		...StyleSheet.absoluteFill,
		paddingHorizontal: SPACING.card,
		paddingTop: 16,
		paddingBottom: SPACING.small,
	},
	footer: { paddingHorizontal: SPACING.card, paddingTop: SPACING.tiny, paddingBottom: 2 },
});
