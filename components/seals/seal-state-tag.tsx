import type { ReactNode } from "react";
import { Tag } from "@/components/ui/tag";
import type { SealWithTier } from "@/src/database/seal-queries";
import { SEAL_STATE_LABELS } from "./seal-labels";

export function SealStateTag({ seal }: { seal: SealWithTier }): ReactNode {
	const label = SEAL_STATE_LABELS[seal.state];
	return seal.state === "due" ? (
		<Tag label={label} color="onPrimary" background={seal.tier} />
	) : (
		<Tag label={label} background="border" />
	);
}
