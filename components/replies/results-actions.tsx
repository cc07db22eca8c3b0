import Hourglass from "lucide-react-native/icons/hourglass";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { type ReactNode, useState } from "react";
import { SealSheet } from "@/components/seals/seal-sheet";
import { Button, ButtonRow } from "@/components/ui/button";
import { useRewriteRequest } from "@/contexts/rewrite-request-context";
import { useEngineStatus } from "@/hooks/preloaded-queries";
import type { Reply } from "@/src/domain/vent";
import { RequestFailureBanner } from "./rewrite-banners";

/** replies is the generation on screen. */
export function ResultsActions({ replies }: { replies: Reply[] }): ReactNode {
	const { state, startRequest } = useRewriteRequest();
	const { selectedEngineId } = useEngineStatus();
	const [isSealSheetOpen, setIsSealSheetOpen] = useState(false);
	const isPending = state.status === "pending";

	return (
		<>
			{state.status === "failed" && (
				<RequestFailureBanner error={state.error} onRetry={() => startRequest(state.request)} />
			)}
			<ButtonRow>
				<Button
					label="Regenerate"
					icon={RefreshCw}
					variant="secondary"
					isDisabled={isPending}
					onPress={() => startRequest({ type: "regenerate", engineId: selectedEngineId })}
				/>
				<Button
					label="Seal"
					icon={Hourglass}
					isDisabled={isPending}
					onPress={() => setIsSealSheetOpen(true)}
				/>
			</ButtonRow>
			{isSealSheetOpen && <SealSheet replies={replies} onClose={() => setIsSealSheetOpen(false)} />}
		</>
	);
}
