import { type ExportRow, selectExportPage } from "@/src/database/export-queries";
import { countSavedVents } from "@/src/database/history-queries";
import { serializeExportFile } from "@/src/domain/export-file";
import { formatLocalDate } from "@/src/domain/plan";
import type { ActionContext } from "./action-context";

/** Receives the completed fraction, in [0, 1]. */
export type ProgressListener = (fraction: number) => void;

/** Shares one file with every saved vent, locked ones included. Returns the number of vents. */
export async function exportData(
	context: ActionContext,
	onProgress?: ProgressListener,
): Promise<number> {
	const rows: ExportRow[] = [];
	await context.database.read(async (session) => {
		const ventCount = await countSavedVents(session);
		while (rows.length < ventCount) {
			rows.push(...(await selectExportPage(session, rows.at(-1) ?? null)));
			onProgress?.(rows.length / ventCount);
		}
	});

	const now = context.getCurrentTime();
	const serializedVents = rows.map((row) => row.ventJson);
	const fileText = serializeExportFile(serializedVents, now);
	await context.appLock.runSystemPrompt(() =>
		context.files.shareJsonFile(`leeway-${formatLocalDate(now)}.json`, fileText),
	);
	return rows.length;
}
