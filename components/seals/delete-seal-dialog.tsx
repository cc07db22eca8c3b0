import type { ReactNode } from "react";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { useAction } from "@/hooks/use-action";
import { deleteSeal } from "@/src/actions/seals";

export function DeleteSealDialog({
	sealId,
	onClose,
}: {
	sealId: string;
	onClose: () => void;
}): ReactNode {
	const deletion = useAction(deleteSeal);
	return (
		<ConfirmDialog
			title="Delete this seal?"
			description="The held message and its reminder are removed. The vent stays in your Vault."
			confirmLabel="Delete"
			isDestructive
			onConfirm={() => deletion.run(sealId)}
			onClose={onClose}
		/>
	);
}
