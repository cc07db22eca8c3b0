import type { DatabaseTask } from "@/src/database/open-database";
import type { ActionContext } from "./action-context";

/** Stores a keystroke, unless a later one for the same fieldId arrives before its turn. */
export function writeLatestEdit(
	{ database, latestEdits, queues }: ActionContext,
	fieldId: string,
	task: DatabaseTask<void>,
): Promise<void> {
	latestEdits.set(fieldId, task);
	return queues.edits(async () => {
		if (latestEdits.get(fieldId) !== task) return;
		latestEdits.delete(fieldId);
		await database.write(task);
	});
}
