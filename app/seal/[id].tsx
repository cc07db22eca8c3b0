import { useLocalSearchParams } from "expo-router";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";
import { TabRedirect } from "@/components/navigation/tab-redirect";
import { MessageCard } from "@/components/replies/message-card";
import { DeleteSealDialog } from "@/components/seals/delete-seal-dialog";
import { OriginalVent } from "@/components/seals/original-vent";
import { SealActions } from "@/components/seals/seal-actions";
import { SealTimer } from "@/components/seals/seal-timer";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { CountdownProvider } from "@/contexts/countdown-context";
import { useActiveSeals } from "@/hooks/preloaded-queries";
import { useAction } from "@/hooks/use-action";
import { editHeldText } from "@/src/actions/seals";

export default function SealScreen(): ReactNode {
	const { id } = useLocalSearchParams<{ id: string }>();
	const seal = useActiveSeals().find((activeSeal) => activeSeal.id === id);
	const edit = useAction(editHeldText, { allowsOverlap: true });
	const [isDeleting, setIsDeleting] = useState(false);
	if (!seal) return <TabRedirect path="/seals" />;

	return (
		<Screen
			// A tapped reminder can change id while this screen stays mounted.
			key={id}
			header={
				<ScreenHeader
					title={seal.label ?? "Sealed reply"}
					iconButton={
						<IconButton
							icon={Trash}
							label="Delete seal"
							color="error"
							onPress={() => setIsDeleting(true)}
						/>
					}
				/>
			}
			footer={<SealActions seal={seal} />}
		>
			<CountdownProvider>
				<SealTimer seal={seal} />
			</CountdownProvider>
			<MessageCard
				tier={seal.tier}
				storedText={seal.heldText}
				onEdit={(heldText) => edit.run({ sealId: id, heldText })}
			/>
			<OriginalVent sealId={id} />
			{isDeleting && <DeleteSealDialog sealId={id} onClose={() => setIsDeleting(false)} />}
		</Screen>
	);
}
