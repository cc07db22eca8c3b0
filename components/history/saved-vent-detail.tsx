import Hourglass from "lucide-react-native/icons/hourglass";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";
import { GenerationCaption } from "@/components/replies/generation-caption";
import { ReplyCards } from "@/components/replies/reply-cards";
import { SealSheet } from "@/components/seals/seal-sheet";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { SectionTitle } from "@/components/ui/section-title";
import { useGenerationPager } from "@/hooks/use-generation-pager";
import type { SavedVent } from "@/src/actions/history";
import { DeleteVentDialog } from "./delete-vent-dialog";
import { SealSummary } from "./seal-summary";
import { VentCard } from "./vent-card";

export function SavedVentDetail({ vent, replies, seals }: SavedVent): ReactNode {
	const pager = useGenerationPager(replies);
	const [overlay, setOverlay] = useState<"seal" | "delete" | null>(null);

	return (
		<Screen
			header={
				<ScreenHeader
					title={vent.label ?? "Your vent"}
					iconButton={
						<IconButton
							icon={Trash}
							label="Delete vent"
							color="error"
							onPress={() => setOverlay("delete")}
						/>
					}
				/>
			}
			footer={
				<Button
					label={seals.length > 0 ? "Seal again" : "Seal"}
					icon={Hourglass}
					onPress={() => setOverlay("seal")}
				/>
			}
		>
			<VentCard vent={vent} />
			{seals.length > 0 && <SectionTitle>Seals</SectionTitle>}
			{seals.map((seal) => (
				<SealSummary key={seal.id} seal={seal} />
			))}
			<SectionTitle>Replies</SectionTitle>
			<ReplyCards replies={pager.replies} />
			<GenerationCaption pager={pager} />
			{overlay === "seal" && <SealSheet replies={pager.replies} onClose={() => setOverlay(null)} />}
			{overlay === "delete" && (
				<DeleteVentDialog ventId={vent.id} onClose={() => setOverlay(null)} />
			)}
		</Screen>
	);
}
