import { getTableColumns, inArray, sql } from "drizzle-orm";
import type { ExportedVent } from "@/src/domain/export-file";
import { buildPageCondition, HISTORY_ORDER, type HistoryCursor } from "./history-queries";
import type { Session } from "./open-database";
import { replyTable, sealTable, ventTable } from "./schema";
import { ventColumns } from "./vent-queries";

const EXPORT_PAGE_SIZE = 250;

const { notificationId: _notificationId, ...sealColumns } = getTableColumns(sealTable);

/** Returns the saved vents that follow cursor, each with its replies and seals. */
export async function selectExportPage(
	session: Session,
	cursor: HistoryCursor | null,
): Promise<ExportedVent[]> {
	const vents = await session
		.select({ ...ventColumns, savedAt: sql<string>`${ventTable.savedAt}` })
		.from(ventTable)
		.where(buildPageCondition(cursor))
		.orderBy(...HISTORY_ORDER)
		.limit(EXPORT_PAGE_SIZE);
	const ventIds = vents.map((vent) => vent.id);
	const replies = await session
		.select()
		.from(replyTable)
		.where(inArray(replyTable.ventId, ventIds));
	const seals = await session
		.select(sealColumns)
		.from(sealTable)
		.where(inArray(sealTable.ventId, ventIds));

	const ventsById = new Map<string, ExportedVent>(
		vents.map((vent) => [vent.id, { ...vent, replies: [], seals: [] }]),
	);
	for (const reply of replies) ventsById.get(reply.ventId)?.replies.push(reply);
	for (const seal of seals) ventsById.get(seal.ventId)?.seals.push(seal);
	return [...ventsById.values()];
}
