import { type ReactNode, useState } from "react";
import { TIER_PRESENTATION } from "@/components/replies/tier-presentation";
import { Card } from "@/components/ui/card";
import { SectionTitle } from "@/components/ui/section-title";
import { Text } from "@/components/ui/text";
import { useServices } from "@/contexts/services-context";
import { useSettings } from "@/hooks/preloaded-queries";
import { useIsShortScreen } from "@/hooks/use-is-short-screen";
import { createSeal } from "@/src/actions/seals";
import { getPresetRecallTime, RECALL_PRESET_HOURS } from "@/src/domain/recall";
import type { Tier } from "@/src/domain/tier";
import { getReplyText, type Reply } from "@/src/domain/vent";
import { navigateToTab } from "@/src/navigation/navigate";
import { RecallSheet } from "./recall-sheet";
import { TierSelector } from "./tier-selector";

/** replies is one generation. */
export function SealSheet({
	replies,
	onClose,
}: {
	replies: Reply[];
	onClose: () => void;
}): ReactNode {
	const { defaultRecallHours } = useSettings();
	const isShortScreen = useIsShortScreen();
	const [sealId] = useState(useServices().generateId);
	const [tier, setTier] = useState<Tier>("neutral");
	const reply = replies.find((candidate) => candidate.tier === tier) ?? replies[0];
	if (!reply) return null;

	return (
		<RecallSheet
			title="Seal it for later"
			description={
				isShortScreen ? "Nothing is sent." : "Nothing is sent. We’ll remind you when it’s time."
			}
			confirmVerb="Seal"
			presets={RECALL_PRESET_HOURS.map((hours) => ({ hours, title: `${hours} hours` }))}
			initialHours={defaultRecallHours}
			getPresetTime={getPresetRecallTime}
			submitRecall={(context, recall) => createSeal(context, { sealId, replyId: reply.id, recall })}
			onSubmitted={() => navigateToTab("/seals")}
			onClose={onClose}
		>
			<TierSelector selectedTier={reply.tier} onSelect={setTier} />
			<Card background={TIER_PRESENTATION[reply.tier].tint}>
				<Text variant="secondary" numberOfLines={isShortScreen ? 2 : 5}>
					{getReplyText(reply)}
				</Text>
			</Card>
			<SectionTitle>Remind me in</SectionTitle>
		</RecallSheet>
	);
}
