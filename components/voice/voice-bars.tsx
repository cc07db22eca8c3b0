import Check from "lucide-react-native/icons/check";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native-paper";
import { IconButton } from "@/components/ui/icon-button";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/hooks/use-announcement";
import type { VoiceInput } from "@/hooks/use-voice-input";
import { RADII, SIZES, SPACING } from "@/theme/layout";
import { createStyleHook } from "@/theme/theme-context";
import { LevelMeter } from "./level-meter";

export function RecordingBar({ voiceInput }: { voiceInput: VoiceInput }): ReactNode {
	const styles = useStyles();
	return (
		<Row style={styles.bar}>
			<IconButton
				icon={X}
				label="Cancel recording"
				color="textSecondary"
				onPress={voiceInput.cancelRecording}
			/>
			<LevelMeter recorder={voiceInput.recorder} />
			<IconButton
				icon={Check}
				label="Finish recording"
				color="onPrimary"
				background="primary"
				onPress={voiceInput.finishRecording}
			/>
		</Row>
	);
}

export function TranscribingBar(): ReactNode {
	const styles = useStyles();
	useAnnouncement("Transcribing");
	return (
		<Row justify="center" style={styles.bar}>
			<ActivityIndicator size={SIZES.smallIcon} aria-hidden />
			<Text variant="secondary" weight="medium">
				Transcribing on this phone…
			</Text>
		</Row>
	);
}

const useStyles = createStyleHook((colors) => ({
	bar: {
		minHeight: SIZES.button,
		padding: SPACING.tiny,
		borderRadius: RADII.card,
		backgroundColor: colors.surface,
	},
}));
