import { router } from "expo-router";
import Eraser from "lucide-react-native/icons/eraser";
import MessageCircle from "lucide-react-native/icons/message-circle";
import type { ReactNode } from "react";
import { Chip } from "@/components/ui/chip";
import { Row } from "@/components/ui/row";
import { useShowSnackbar } from "@/contexts/snackbar-context";
import { useDraftReplies } from "@/hooks/preloaded-queries";
import { useAction } from "@/hooks/use-action";
import { clearDraft, restoreDraft } from "@/src/actions/draft";

export function DraftChips({ hasText }: { hasText: boolean }): ReactNode {
	const hasReplies = useDraftReplies() !== null;
	const showSnackbar = useShowSnackbar();
	const restore = useAction(restoreDraft);
	const clear = useAction(clearDraft, {
		onSuccess: (clearedDraft) =>
			showSnackbar({
				message: "Cleared.",
				action: { label: "Undo", onPress: () => restore.run(clearedDraft) },
			}),
	});

	return (
		<Row wraps>
			{hasReplies && (
				<Chip
					icon={MessageCircle}
					label="View replies"
					background="surfaceRaised"
					onPress={() => router.navigate("/results")}
				/>
			)}
			{(hasText || hasReplies) && (
				<Chip
					icon={Eraser}
					label="Clear"
					background="surfaceRaised"
					weight="medium"
					onPress={clear.run}
				/>
			)}
		</Row>
	);
}
