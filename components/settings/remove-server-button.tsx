import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { IconButton } from "@/components/ui/icon-button";
import { useAction } from "@/hooks/use-action";
import { removeCustomServer } from "@/src/actions/custom-server";
import { navigateBack } from "@/src/navigation/navigate";

export function RemoveServerButton(): ReactNode {
	const [isConfirming, setIsConfirming] = useState(false);
	const removal = useAction(removeCustomServer, { onSuccess: navigateBack });
	return (
		<>
			<IconButton
				icon={Trash}
				label="Remove server"
				color="error"
				onPress={() => setIsConfirming(true)}
			/>
			{isConfirming && (
				<ConfirmDialog
					title="Remove this server?"
					description="Its address and key are forgotten, and this phone writes your replies."
					confirmLabel="Remove"
					isDestructive
					onConfirm={removal.run}
					onClose={() => setIsConfirming(false)}
				/>
			)}
		</>
	);
}
