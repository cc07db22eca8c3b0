import { useIsMutating } from "@tanstack/react-query";
import { type ReactNode, useEffect } from "react";
import { TabRedirect } from "@/components/navigation/tab-redirect";
import { FailedResults } from "@/components/replies/failed-results";
import { LoadedResults } from "@/components/replies/loaded-results";
import { PendingResults } from "@/components/replies/pending-results";
import { useRewriteRequest } from "@/contexts/rewrite-request-context";
import { useDraftReplies } from "@/hooks/preloaded-queries";
import { useDraft } from "@/hooks/use-draft";
import { getVentInput } from "@/src/domain/draft";

export default function ResultsScreen(): ReactNode {
	const { state, cancelRequest } = useRewriteRequest();
	const draftReplies = useDraftReplies();
	const draftLabel = useDraft((draft) => getVentInput(draft).label);
	const isActionPending = useIsMutating() > 0;
	useEffect(() => cancelRequest, [cancelRequest]);

	// Until a new vent's rewrite succeeds, draftReplies still belongs to the previous vent.
	if (state.request?.type === "rewrite") {
		return state.status === "failed" ? (
			<FailedResults label={draftLabel} request={state.request} error={state.error} />
		) : (
			<PendingResults label={draftLabel} />
		);
	}
	if (draftReplies) return <LoadedResults {...draftReplies} />;
	// createSeal resets the draft before it finishes, and then opens another tab.
	return !isActionPending && <TabRedirect path="/" />;
}
