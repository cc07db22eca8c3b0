import { selectExportPage } from "@/src/database/export-queries";
import { countSavedVents } from "@/src/database/history-queries";
import { type ExportedVent, serializeExportFile } from "@/src/domain/export-file";
import { formatLocalDate } from "@/src/domain/plan";
import type { ActionContext } from "./action-context";

/** Receives the completed fraction, in [0, 1]. */
export type ProgressListener = (fraction: number) => void;

/** Shares one file with every saved vent, locked ones included. Returns the number of vents. */
export async function exportData(
	context: ActionContext,
	onProgress?: ProgressListener,
): Promise<number> {
	const vents: ExportedVent[] = [];
	await context.database.read(async (session) => {
		const ventCount = await countSavedVents(session);
		while (vents.length < ventCount) {
			vents.push(...(await selectExportPage(session, vents.at(-1) ?? null)));
			onProgress?.(vents.length / ventCount);
		}
	});

	const now = context.getCurrentTime();
	const fileText = serializeExportFile(vents, now);
	await context.appLock.runSystemPrompt(() =>
		context.files.shareJsonFile(`leeway-${formatLocalDate(now)}.json`, fileText),
	);
	return vents.length;
}
