import Moon from "lucide-react-native/icons/moon";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { Banner } from "@/components/ui/banner";
import { useRewriteRequest } from "@/contexts/rewrite-request-context";
import { useIsOnline } from "@/hooks/device-queries";
import { useEngineStatus, usePlan } from "@/hooks/preloaded-queries";
import { ActionError } from "@/src/domain/action-error";
import { getRemainingRewriteCount } from "@/src/domain/plan";
import { openPaywall } from "@/src/navigation/navigate";
import { getFailureMessage } from "./failure-messages";

const NUMBER_WORDS = "zero one two three four five six seven eight nine ten".split(" ");

export function LimitBanner(): ReactNode {
	const { dailyLimit } = usePlan();
	return (
		<Banner
			icon={Moon}
			title={`That’s today’s ${NUMBER_WORDS[dailyLimit] ?? dailyLimit}`}
			description="More at midnight."
			action={{ label: "See Pro", onPress: openPaywall }}
			isTinted
		/>
	);
}

export function OfflineBanner({ onRewriteOnDevice }: { onRewriteOnDevice: () => void }): ReactNode {
	return (
		<Banner
			icon={WifiOff}
			title="Needs a connection to glaze"
			description="Your words will wait here."
			action={{ label: "Glaze on this phone", onPress: onRewriteOnDevice }}
			isActionBelow
		/>
	);
}

/** Reports a failed Regenerate or intent change, while its cause lasts. */
export function RequestFailureBanner({
	error,
	onRetry,
}: {
	error: unknown;
	onRetry: () => void;
}): ReactNode {
	const { startRequest, cancelRequest } = useRewriteRequest();
	const { onDeviceEngineId } = useEngineStatus();
	const isAtLimit = getRemainingRewriteCount(usePlan()) === 0;
	const isOnline = useIsOnline();
	const errorKind = error instanceof ActionError ? error.kind : null;

	if (errorKind === "limit_reached") return isAtLimit && <LimitBanner />;
	if (errorKind === "offline") {
		return (
			!isOnline && (
				<OfflineBanner
					onRewriteOnDevice={() => startRequest({ type: "regenerate", engineId: onDeviceEngineId })}
				/>
			)
		);
	}
	return (
		<Banner
			{...getFailureMessage(error)}
			action={{ label: "Retry", onPress: onRetry }}
			onDismiss={cancelRequest}
		/>
	);
}
