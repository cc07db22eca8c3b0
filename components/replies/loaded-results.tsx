import Languages from "lucide-react-native/icons/languages";
import type { ReactNode } from "react";
import { Banner } from "@/components/ui/banner";
import { Screen } from "@/components/ui/screen";
import { useRewriteRequest } from "@/contexts/rewrite-request-context";
import { useShowSnackbar } from "@/contexts/snackbar-context";
import { usePlan } from "@/hooks/preloaded-queries";
import { useAction } from "@/hooks/use-action";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useGenerationPager } from "@/hooks/use-generation-pager";
import { saveVent } from "@/src/actions/vents";
import { isNonEnglishText } from "@/src/classification/detect-non-english";
import type { Intent } from "@/src/domain/intent";
import { getRemainingRewriteCount } from "@/src/domain/plan";
import type { VentWithReplies } from "@/src/domain/vent";
import { navigateToTab } from "@/src/navigation/navigate";
import { playHaptic } from "@/src/services/haptics";
import { GenerationCaption } from "./generation-caption";
import { IntentChips } from "./intent-chips";
import { ReplyCards } from "./reply-cards";
import { ReplySkeletons } from "./reply-skeletons";
import { ResultsActions } from "./results-actions";
import { ResultsHeader } from "./results-header";

export function LoadedResults({ vent, replies }: VentWithReplies): ReactNode {
	const { state, startRequest } = useRewriteRequest();
	const plan = usePlan();
	const pager = useGenerationPager(replies);
	const showSnackbar = useShowSnackbar();
	const save = useAction(saveVent, {
		onSuccess() {
			navigateToTab("/");
			showSnackbar({ message: "Saved to your Vault." });
		},
	});
	const { intent = "general", engine } = pager.replies[0] ?? {};
	const isRegenerating = state.status === "pending" && state.request.type === "regenerate";
	useAnnouncement(state.status === "idle" ? "Three replies are ready" : null);

	function selectIntent(selectedIntent: Intent): void {
		if (selectedIntent === intent && engine === "built-in") return;
		playHaptic("selection");
		startRequest({ type: "change_intent", intent: selectedIntent });
	}

	return (
		<Screen
			header={
				<ResultsHeader
					label={vent.label}
					onDone={isRegenerating ? undefined : () => save.run(vent.id)}
				/>
			}
			footer={<ResultsActions replies={pager.replies} />}
		>
			<IntentChips vent={vent} selectedIntent={intent} onSelect={selectIntent} />
			{engine === "built-in" && isNonEnglishText(vent.rawText) && (
				<Banner
					icon={Languages}
					title="These replies are English only"
					description="Pick what you want to say, then edit freely."
				/>
			)}
			{isRegenerating ? <ReplySkeletons /> : <ReplyCards replies={pager.replies} />}
			<GenerationCaption
				pager={pager}
				note={plan.isPro ? undefined : `${getRemainingRewriteCount(plan)} left today`}
			/>
		</Screen>
	);
}
