import Download from "lucide-react-native/icons/download";
import { type ReactNode, useState } from "react";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { useAction } from "@/hooks/use-action";
import { type ImportResult, importData } from "@/src/actions/import-data";
import { getErrorMessage } from "@/src/messages/error-messages";
import { formatCount } from "@/src/messages/format-count";
import { TransferCard } from "./transfer-card";

function describeImport({
	ventCount,
	replyCount,
	sealCount,
	existingVentCount,
}: ImportResult): string {
	const added = `Added ${formatCount(ventCount, "vent")}, ${formatCount(replyCount, "reply", "replies")} and ${formatCount(sealCount, "seal")}.`;
	return existingVentCount === 0
		? added
		: `${added} ${formatCount(existingVentCount, "vent was", "vents were")} already here.`;
}

export function ImportCard(): ReactNode {
	const [progress, setProgress] = useState<number | null>(null);
	const dataImport = useAction(
		(context) => importData(context, setProgress).finally(() => setProgress(null)),
		{ rendersError: true },
	);

	return (
		<>
			<TransferCard
				icon={Download}
				title="Import"
				description="Adds what’s missing from an export. Nothing here is replaced."
				progress={progress}
			>
				<Button label="Choose a file" isBusy={dataImport.isPending} onPress={dataImport.run} />
			</TransferCard>
			{dataImport.result && (
				<Sheet
					title="Import finished"
					description={describeImport(dataImport.result)}
					onClose={dataImport.reset}
					footer={<Button label="Done" onPress={dataImport.reset} />}
				/>
			)}
			{dataImport.error && (
				<Sheet
					title="Nothing was imported"
					description={getErrorMessage(dataImport.error)}
					onClose={dataImport.reset}
					footer={<Button label="Choose another file" onPress={dataImport.run} />}
				/>
			)}
		</>
	);
}
