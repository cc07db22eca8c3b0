import type { ReactNode } from "react";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Composer } from "@/components/composer/composer";
import { ComposerActions } from "@/components/composer/composer-actions";
import { QuotaBadge } from "@/components/composer/quota-badge";
import { LimitBanner, OfflineBanner } from "@/components/replies/rewrite-banners";
import { SafetySheet } from "@/components/safety/safety-sheet";
import { Backdrop } from "@/components/ui/backdrop";
import { ScrollContent } from "@/components/ui/scroll-content";
import { TabScreen } from "@/components/ui/tab-screen";
import { VoiceBanner } from "@/components/voice/voice-banner";
import { useVentSubmission } from "@/hooks/use-vent-submission";
import { useVoiceInput } from "@/hooks/use-voice-input";

export default function VentScreen(): ReactNode {
	const submission = useVentSubmission();
	const voiceInput = useVoiceInput();
	const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
	const hasBanner =
		voiceInput.problem !== null || submission.isOffline || submission.isRefusedByLimit;

	return (
		<TabScreen title="Vent" accessory={<QuotaBadge />} backdrop={<Backdrop variant="faint" />}>
			<ScrollContent followsEnd={hasBanner && !isKeyboardVisible}>
				<Composer />
				<VoiceBanner voiceInput={voiceInput} />
				{submission.isOffline && <OfflineBanner onRewriteOnDevice={submission.submitOnDevice} />}
				{submission.isRefusedByLimit && <LimitBanner />}
			</ScrollContent>
			<ComposerActions submission={submission} voiceInput={voiceInput} />
			{submission.safetyConcern && (
				<SafetySheet
					concern={submission.safetyConcern}
					onContinue={submission.continueAfterConcern}
					onClose={submission.dismissConcern}
				/>
			)}
		</TabScreen>
	);
}
