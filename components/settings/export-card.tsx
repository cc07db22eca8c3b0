import Upload from "lucide-react-native/icons/upload";
import { type ReactNode, useState } from "react";
import { Button } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { useAction } from "@/hooks/use-action";
import { exportData } from "@/src/actions/export-data";
import { TransferCard } from "./transfer-card";

export function ExportCard(): ReactNode {
	const [isConfirming, setIsConfirming] = useState(false);
	const [progress, setProgress] = useState<number | null>(null);
	const dataExport = useAction((context) =>
		exportData(context, setProgress).finally(() => setProgress(null)),
	);

	return (
		<TransferCard
			icon={Upload}
			title="Export"
			description="Every vent, reply and seal in one file, on any plan."
			progress={progress}
		>
			<Button
				label="Export my history"
				isBusy={dataExport.isPending}
				onPress={() => setIsConfirming(true)}
			/>
			{isConfirming && (
				<ConfirmDialog
					title="This file is readable"
					description="It isn’t encrypted. Anyone who opens it can read your vents, so keep it somewhere private."
					confirmLabel="Export"
					onConfirm={dataExport.run}
					onClose={() => setIsConfirming(false)}
				/>
			)}
		</TransferCard>
	);
}
