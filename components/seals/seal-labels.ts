import type { SealState } from "@/src/domain/seal";

export const SEAL_STATE_LABELS: Record<SealState, string> = {
	sealed: "Sealed",
	due: "Due",
	snoozed: "Snoozed",
	sent: "Sent",
	released: "Released",
};
