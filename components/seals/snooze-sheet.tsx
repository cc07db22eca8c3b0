import type { ReactNode } from "react";
import { snoozeSeal } from "@/src/actions/seals";
import { getSnoozedRecallTime } from "@/src/domain/recall";
import type { Seal } from "@/src/domain/seal";
import { RecallSheet } from "./recall-sheet";

export function SnoozeSheet({ seal, onClose }: { seal: Seal; onClose: () => void }): ReactNode {
	return (
		<RecallSheet
			title="Take more time"
			description="There’s no rush. It will wait."
			confirmVerb="Snooze"
			presets={[{ hours: 24, title: "24 hours more" }]}
			initialHours={24}
			getPresetTime={(_hours, now) => getSnoozedRecallTime(new Date(seal.recallAt), now)}
			submitRecall={(context, recall) =>
				snoozeSeal(context, {
					sealId: seal.id,
					customRecallAt: typeof recall === "number" ? undefined : recall,
				})
			}
			onSubmitted={onClose}
			onClose={onClose}
		/>
	);
}
