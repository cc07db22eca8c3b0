import MicOff from "lucide-react-native/icons/mic-off";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { Banner, type BannerAction } from "@/components/ui/banner";
import { useAction } from "@/hooks/use-action";
import type { VoiceInput, VoiceProblem } from "@/hooks/use-voice-input";
import { installVoiceLanguage } from "@/src/actions/voice";

const IS_IOS = Platform.OS === "ios";

const PROBLEM_MESSAGES: Record<VoiceProblem, { title: string; description: string }> = {
	permission_denied: {
		title: "Microphone is off",
		description: "Needed to speak a vent.",
	},
	unsupported: {
		title: "Voice isn’t available here",
		description: "This phone can’t transcribe without sending your audio away.",
	},
	language_missing: {
		title: "Language pack needed",
		description: IS_IOS
			? "Turn on Dictation in Settings, under General and Keyboard."
			: "It keeps your voice on this phone.",
	},
	recording_failed: {
		title: "Couldn’t record",
		description: "Another app may be using the microphone.",
	},
	silent: {
		title: "We didn’t catch anything",
		description: "Try again a little closer to the phone.",
	},
	transcription_failed: {
		title: "Couldn’t transcribe",
		description: "The recording was deleted. Try again, or type.",
	},
};

export function VoiceBanner({
	voiceInput: { problem, dismissProblem },
}: {
	voiceInput: VoiceInput;
}): ReactNode {
	const openSettings = useAction((context) => context.openSystemSettings());
	const installLanguage = useAction(installVoiceLanguage, { onSuccess: dismissProblem });
	if (problem === null) return null;

	const actions: Partial<Record<VoiceProblem, BannerAction>> = {
		permission_denied: {
			label: "Allow",
			accessibleLabel: "Allow in system settings",
			onPress: openSettings.run,
		},
		language_missing: {
			label: IS_IOS ? "Open settings" : "Download",
			onPress: installLanguage.run,
		},
	};
	if (installLanguage.isPending) {
		return (
			<Banner
				icon={MicOff}
				title="Getting your language…"
				description="You can keep typing meanwhile."
				onDismiss={dismissProblem}
			/>
		);
	}
	return (
		<Banner
			icon={MicOff}
			{...PROBLEM_MESSAGES[problem]}
			action={actions[problem]}
			onDismiss={dismissProblem}
		/>
	);
}
