import { insertMissingRecords } from "@/src/database/import-queries";
import type { Session } from "@/src/database/open-database";
import { ActionError } from "@/src/domain/action-error";
import {
	type ExportedVent,
	MAX_IMPORT_BYTES,
	parseExportedVent,
	parseExportFile,
	type RecordCounts,
} from "@/src/domain/export-file";
import type { PickedFile } from "@/src/services/files";
import type { ActionContext, ProgressListener } from "./action-context";
import { reconcileReminders } from "./reminders";

const BATCH_SIZE = 250;

/** The counts of added records, and the number of vents that were present already. */
export type ImportResult = RecordCounts & { existingVentCount: number };

async function readPickedFile(file: PickedFile): Promise<string> {
	try {
		if (file.byteCount > MAX_IMPORT_BYTES) {
			throw new ActionError(
				"file_too_large",
				`byteCount ${file.byteCount} exceeds ${MAX_IMPORT_BYTES}`,
			);
		}
		return await file.readText();
	} finally {
		file.deleteCopy();
	}
}

async function validateVents(
	values: unknown[],
	onProgress: ProgressListener,
): Promise<ExportedVent[]> {
	const seenIds = new Set<string>();
	const vents: ExportedVent[] = [];
	for (const value of values) {
		vents.push(parseExportedVent(value, seenIds));
		if (vents.length % BATCH_SIZE === 0) {
			onProgress(vents.length / values.length);
			// Yields to the event loop, so that the progress can render.
			await new Promise((resolve) => setTimeout(resolve));
		}
	}
	return vents;
}

async function mergeVents(
	session: Session,
	vents: ExportedVent[],
	onProgress: ProgressListener,
): Promise<ImportResult> {
	const totals: RecordCounts = { ventCount: 0, replyCount: 0, sealCount: 0 };
	for (let startIndex = 0; startIndex < vents.length; startIndex += BATCH_SIZE) {
		const batch = vents.slice(startIndex, startIndex + BATCH_SIZE);
		const counts = await insertMissingRecords(session, batch);
		totals.ventCount += counts.ventCount;
		totals.replyCount += counts.replyCount;
		totals.sealCount += counts.sealCount;
		onProgress((startIndex + batch.length) / vents.length);
	}
	return { ...totals, existingVentCount: vents.length - totals.ventCount };
}

/** Lets the user pick an export file and merges it by id. Returns null if the user cancels. */
export async function importData(
	context: ActionContext,
	onProgress?: ProgressListener,
): Promise<ImportResult | null> {
	const file = await context.appLock.runSystemPrompt(() => context.files.pickFile());
	if (file === null) return null;

	onProgress?.(0);
	const vents = await validateVents(parseExportFile(await readPickedFile(file)), (fraction) =>
		onProgress?.(fraction / 2),
	);
	const result = await context.database.write((session) =>
		mergeVents(session, vents, (fraction) => onProgress?.((1 + fraction) / 2)),
	);
	await reconcileReminders(context);
	return result;
}
