import type { ReactNode } from "react";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { useAction } from "@/hooks/use-action";
import { deleteVent } from "@/src/actions/vents";

export function DeleteVentDialog({
	ventId,
	onClose,
}: {
	ventId: string;
	onClose: () => void;
}): ReactNode {
	const deletion = useAction(deleteVent);
	return (
		<ConfirmDialog
			title="Delete this vent?"
			description="Its replies, seals and reminders go with it. This can’t be undone."
			confirmLabel="Delete"
			isDestructive
			onConfirm={() => deletion.run(ventId)}
			onClose={onClose}
		/>
	);
}
