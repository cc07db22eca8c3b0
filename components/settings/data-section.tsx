import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";
import { BusyOverlay } from "@/components/ui/busy-overlay";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { ListGroup } from "@/components/ui/list-group";
import { ButtonListRow } from "@/components/ui/list-row";
import { useShowSnackbar } from "@/contexts/snackbar-context";
import { useAction } from "@/hooks/use-action";
import { deleteAllData } from "@/src/actions/delete-data";

export function DataSection(): ReactNode {
	const showSnackbar = useShowSnackbar();
	// This message also replaces a pending Undo, which could otherwise restore a deleted draft.
	const deletion = useAction(deleteAllData, {
		onSuccess: () => showSnackbar({ message: "Everything was deleted." }),
	});
	const [isConfirming, setIsConfirming] = useState(false);
	return (
		<>
			<ListGroup>
				<ButtonListRow
					icon={Trash}
					title="Delete all data"
					color="error"
					indicatorIcon={null}
					onPress={() => setIsConfirming(true)}
				/>
			</ListGroup>
			{deletion.isPending && <BusyOverlay message="Deleting everything…" />}
			{isConfirming && (
				<ConfirmDialog
					title="Delete all data?"
					description="Every vent, reply, seal, reminder and setting is erased from this phone for good. This doesn’t cancel a subscription."
					confirmLabel="Delete all"
					isDestructive
					onConfirm={deletion.run}
					onClose={() => setIsConfirming(false)}
				/>
			)}
		</>
	);
}
