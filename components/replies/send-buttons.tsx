import { setStringAsync } from "expo-clipboard";
import Check from "lucide-react-native/icons/check";
import Copy from "lucide-react-native/icons/copy";
import Share from "lucide-react-native/icons/share";
import { type ReactNode, useEffect, useState } from "react";
import { Chip } from "@/components/ui/chip";
import { useAction } from "@/hooks/use-action";
import { useAnnouncement } from "@/hooks/use-announcement";
import { shareMessage } from "@/src/actions/share-message";
import type { Tier } from "@/src/domain/tier";
import { playHaptic } from "@/src/services/haptics";
import { TIER_PRESENTATION } from "./tier-presentation";

const COPIED_DURATION_MS = 2000;

type Props = { tier: Tier; text: string; onUse?: () => void };

export function SendButtons({ tier, text, onUse }: Props): ReactNode {
	const [isCopied, setIsCopied] = useState(false);
	const { title } = TIER_PRESENTATION[tier];
	useAnnouncement(isCopied ? "Copied" : null);

	const copy = useAction(async () => {
		onUse?.();
		setIsCopied(await setStringAsync(text));
		playHaptic("success");
	});
	const share = useAction((context) => {
		onUse?.();
		return shareMessage(context, text);
	});

	useEffect(() => {
		if (!isCopied) return;
		const timer = setTimeout(() => setIsCopied(false), COPIED_DURATION_MS);
		return () => clearTimeout(timer);
	}, [isCopied]);

	return (
		<>
			{isCopied ? (
				<Chip icon={Check} label="Copied" color="onPrimary" background={tier} onPress={copy.run} />
			) : (
				<Chip
					icon={Copy}
					label="Copy"
					accessibleLabel={`Copy ${title} reply`}
					background="background"
					onPress={copy.run}
				/>
			)}
			<Chip
				icon={Share}
				label="Share"
				accessibleLabel={`Share ${title} reply`}
				background="background"
				onPress={share.run}
			/>
		</>
	);
}
