import { type ExportRow, selectExportPage } from "@/src/database/export-queries";
import { countSavedVents } from "@/src/database/history-queries";
import { EXPORT_FOOTER, formatExportHeader, VENT_SEPARATOR } from "@/src/domain/export-file";
import { formatLocalDate } from "@/src/domain/time-format";
import type { ActionContext, ProgressListener } from "./action-context";

/** Shares one file with every saved vent, locked ones included. Returns the number of vents. */
export async function exportData(
	context: ActionContext,
	onProgress?: ProgressListener,
): Promise<number> {
	const now = context.getCurrentTime();
	const textChunks = [formatExportHeader(now)];
	let exportedCount = 0;
	await context.database.read(async (session) => {
		const ventCount = await countSavedVents(session);
		let rows: ExportRow[] = [];
		while (exportedCount < ventCount) {
			rows = await selectExportPage(session, rows.at(-1) ?? null);
			if (exportedCount > 0) textChunks.push(VENT_SEPARATOR);
			textChunks.push(rows.map((row) => row.ventJson).join(VENT_SEPARATOR));
			exportedCount += rows.length;
			onProgress?.(exportedCount / ventCount);
		}
	});
	textChunks.push(EXPORT_FOOTER);
	await context.appLock.runSystemPrompt(() =>
		context.files.shareJsonFile(`leeway-${formatLocalDate(now)}.json`, textChunks),
	);
	return exportedCount;
}
