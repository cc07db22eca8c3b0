import { deleteAllRows, vacuumDatabase } from "@/src/database/erase-database";
import { EMPTY_DRAFT, getDraftContent } from "@/src/domain/draft";
import type { Services } from "@/src/services/services";
import type { ActionContext } from "./action-context";

export async function deleteTemporaryFiles({ files }: Services): Promise<void> {
	files.deleteRecordings();
	files.deleteExports();
}

async function deleteDataOutsideDatabase(services: Services): Promise<void> {
	await Promise.all([
		services.secureStorage.deleteSecret("server-api-key"),
		services.reminders.cancelAll(),
		deleteTemporaryFiles(services),
	]);
}

export function deleteAllData(context: ActionContext): Promise<void> {
	context.deletionCount += 1;
	// Queued, so that a reconcileReminders in progress cannot schedule after cancelAll.
	return context.queues.reminders(async () => {
		// Queued, so that a pending updateDraft cannot store the deleted text again.
		await context.queues.edits(async () => {
			await context.database.write(deleteAllRows);
			context.draftStore.setState(getDraftContent(EMPTY_DRAFT));
		});
		await Promise.all([deleteDataOutsideDatabase(context), vacuumDatabase(context.database)]);
	});
}

/** The recovery screen's fresh start: deletes a database that cannot be opened. */
export async function deleteUnreadableDatabase(services: Services): Promise<void> {
	await services.databaseFile.delete();
	await deleteDataOutsideDatabase(services);
}
