import { getTableColumns, type SQL, sql } from "drizzle-orm";
import type { SQLiteTable } from "drizzle-orm/sqlite-core";
import type { ExportedVent, RecordCounts } from "@/src/domain/export-file";
import { buildSearchText } from "@/src/domain/search";
import type { Session } from "./open-database";
import { replyTable, sealTable, ventSearchTable, ventTable } from "./schema";
import { rebuildSearchText } from "./vent-queries";

/**
 * Builds a SELECT of rows in table's column order from one JSON parameter, which is far faster
 * than one parameter per value. SQLite's grammar requires the WHERE before an ON CONFLICT clause.
 */
function buildRowSource<Table extends SQLiteTable>(
	table: Table,
	rows: Table["$inferInsert"][],
): SQL {
	const columns = Object.keys(getTableColumns(table)).map((key) => sql`value ->> ${key}`);
	return sql`select ${sql.join(columns, sql`, `)} from json_each(${JSON.stringify(rows)}) where true`;
}

/** Inserts the records whose ids are new, and returns their counts. Existing records are unchanged. */
export async function insertMissingRecords(
	session: Session,
	vents: ExportedVent[],
): Promise<RecordCounts> {
	const ventRows = vents.map(({ replies: _replies, seals: _seals, ...vent }) => vent);
	const searchRows = vents.map((vent) => ({
		ventId: vent.id,
		searchText: buildSearchText(vent, vent.replies),
	}));
	const replyRows = vents.flatMap((vent) => vent.replies);
	const sealRows = vents.flatMap((vent) => vent.seals);

	const newVents = await session
		.insert(ventTable)
		.select(buildRowSource(ventTable, ventRows))
		.onConflictDoNothing()
		.returning({ id: ventTable.id });
	await session
		.insert(ventSearchTable)
		.select(buildRowSource(ventSearchTable, searchRows))
		.onConflictDoNothing();
	const newReplies = await session
		.insert(replyTable)
		.select(buildRowSource(replyTable, replyRows))
		.onConflictDoNothing()
		.returning({ ventId: replyTable.ventId });
	const newSeals = await session
		.insert(sealTable)
		.select(buildRowSource(sealTable, sealRows))
		.onConflictDoNothing()
		.returning({ id: sealTable.id });

	const newVentIds = new Set(newVents.map((vent) => vent.id));
	for (const ventId of new Set(newReplies.map((reply) => reply.ventId))) {
		if (!newVentIds.has(ventId)) await rebuildSearchText(session, ventId);
	}
	return { ventCount: newVents.length, replyCount: newReplies.length, sealCount: newSeals.length };
}
