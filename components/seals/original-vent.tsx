import Wind from "lucide-react-native/icons/wind";
import type { ReactNode } from "react";
import { VentCard } from "@/components/history/vent-card";
import { ListGroup } from "@/components/ui/list-group";
import { ButtonListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { useAction } from "@/hooks/use-action";
import { getSealedVent } from "@/src/actions/seals";

/** Loads the seal's vent only on request, because rereading it can be upsetting. */
export function OriginalVent({ sealId }: { sealId: string }): ReactNode {
	const loadVent = useAction(getSealedVent);
	return (
		<>
			<ListGroup>
				<ButtonListRow icon={Wind} title="What I vented" onPress={() => loadVent.run(sealId)} />
			</ListGroup>
			{loadVent.result && (
				<Sheet title="What I vented" onClose={loadVent.reset}>
					<VentCard vent={loadVent.result} />
				</Sheet>
			)}
		</>
	);
}
