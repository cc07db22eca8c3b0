import Mic from "lucide-react-native/icons/mic";
import Sparkles from "lucide-react-native/icons/sparkles";
import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Row } from "@/components/ui/row";
import { RecordingBar, TranscribingBar } from "@/components/voice/voice-bars";
import { useDraft } from "@/hooks/use-draft";
import type { VentSubmission } from "@/hooks/use-vent-submission";
import type { VoiceInput } from "@/hooks/use-voice-input";
import { getVentInput } from "@/src/domain/draft";
import { findVentInputError } from "@/src/domain/vent-input";
import { SIZES, SPACING } from "@/theme/layout";

type Props = { submission: VentSubmission; voiceInput: VoiceInput };

export function ComposerActions({ submission, voiceInput }: Props): ReactNode {
	const isDraftValid = useDraft((draft) => findVentInputError(getVentInput(draft)) === null);
	return (
		<View style={styles.actions}>
			{voiceInput.phase === "recording" && <RecordingBar voiceInput={voiceInput} />}
			{voiceInput.phase === "transcribing" && <TranscribingBar />}
			{voiceInput.phase === "idle" && (
				<Row gap={10}>
					{!voiceInput.isMicrophoneDenied && (
						<IconButton
							icon={Mic}
							label="Speak instead"
							diameter={SIZES.button}
							onPress={voiceInput.startRecording}
						/>
					)}
					<View style={styles.submit}>
						<Button
							label="Glaze"
							icon={Sparkles}
							isDisabled={!isDraftValid || submission.isOffline}
							onPress={submission.submitVent}
						/>
						{/* The safety check precedes the connection check, so a tap on the disabled button still runs it. */}
						{isDraftValid && submission.isOffline && (
							<Pressable
								aria-hidden
								tabIndex={-1}
								onPress={submission.submitVent}
								style={StyleSheet.absoluteFill}
							/>
						)}
					</View>
				</Row>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	actions: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.gap },
	submit: { flex: 1 },
});
