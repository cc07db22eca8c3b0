import { type Column, eq, getTableColumns, type SQL, sql } from "drizzle-orm";
import { buildPageCondition, HISTORY_ORDER, type HistoryCursor } from "./history-queries";
import type { Session } from "./open-database";
import { replyTable, sealTable, ventTable } from "./schema";

const EXPORT_PAGE_SIZE = 250;

/** ventJson is a serialized ExportedVent. */
export type ExportRow = HistoryCursor & { ventJson: string };

const { notificationId: _notificationId, ...sealColumns } = getTableColumns(sealTable);

function buildJsonObject(fields: Record<string, Column | SQL>): SQL<string> {
	const pairs = Object.entries(fields).map(([key, value]) => sql`${key}, ${value}`);
	return sql`json_object(${sql.join(pairs, sql`, `)})`;
}

/**
 * Returns the saved vents that follow cursor, each with its replies and seals. SQLite serializes
 * them, which takes less time and memory than building an object for each record.
 */
export function selectExportPage(
	session: Session,
	cursor: HistoryCursor | null,
): Promise<ExportRow[]> {
	const replies = session
		.select({ json: sql`json_group_array(${buildJsonObject(getTableColumns(replyTable))})` })
		.from(replyTable)
		.where(eq(replyTable.ventId, ventTable.id));
	const seals = session
		.select({ json: sql`json_group_array(${buildJsonObject(sealColumns)})` })
		.from(sealTable)
		.where(eq(sealTable.ventId, ventTable.id));
	const ventJson = buildJsonObject({
		...getTableColumns(ventTable),
		replies: sql`json(${replies})`,
		seals: sql`json(${seals})`,
	});

	return session
		.select({ id: ventTable.id, createdAt: ventTable.createdAt, ventJson })
		.from(ventTable)
		.where(buildPageCondition(cursor))
		.orderBy(...HISTORY_ORDER)
		.limit(EXPORT_PAGE_SIZE);
}
