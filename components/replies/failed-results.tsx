import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { StatusMessage } from "@/components/ui/status-message";
import { type RewriteRequest, useRewriteRequest } from "@/contexts/rewrite-request-context";
import { useEngineStatus, usePlan } from "@/hooks/preloaded-queries";
import { useAnnouncement } from "@/hooks/use-announcement";
import { getFailureMessage } from "./failure-messages";
import { ResultsHeader } from "./results-header";

type Props = { label: string | null; request: RewriteRequest; error: unknown };

export function FailedResults({ label, request, error }: Props): ReactNode {
	const { startRequest } = useRewriteRequest();
	const { selectedEngineId, onDeviceEngineId } = useEngineStatus();
	const { icon, title, description } = getFailureMessage(error);
	const costNote = usePlan().isPro
		? "Your vent is safe."
		: "Your vent is safe, and this didn’t use one of today’s rewrites.";
	useAnnouncement(title);

	return (
		<Screen
			header={<ResultsHeader label={label} />}
			footer={
				<>
					{selectedEngineId === "server" && (
						<Button
							label="Glaze on this phone"
							icon={Smartphone}
							variant="secondary"
							onPress={() => startRequest({ type: "rewrite", engineId: onDeviceEngineId })}
						/>
					)}
					<Button label="Retry" icon={RefreshCw} onPress={() => startRequest(request)} />
				</>
			}
		>
			<StatusMessage icon={icon} title={title} description={`${description} ${costNote}`} />
		</Screen>
	);
}
