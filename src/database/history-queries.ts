import { and, count, desc, eq, exists, inArray, isNotNull, type SQL, sql } from "drizzle-orm";
import { FREE_HISTORY_LIMIT } from "@/src/domain/plan";
import { ACTIVE_SEAL_STATES, type SealState } from "@/src/domain/seal";
import type { Session } from "./open-database";
import { sealTable, ventSearchTable, ventTable } from "./schema";

const PAGE_SIZE = 40;
const SNIPPET_LENGTH = 200;

export type HistoryCursor = { id: string; createdAt: string };

export type HistoryEntry = HistoryCursor & {
	isLocked: boolean;
	/** Null if the entry is locked: its text never leaves the database. */
	snippet: string | null;
	label: string | null;
	/** The stored state of an active seal, else of the last finished one. */
	sealState: SealState | null;
};

export type HistoryPage = { entries: HistoryEntry[]; nextCursor: HistoryCursor | null };

type HistoryFilter = { isPro: boolean; searchWords: string[]; cursor: HistoryCursor | null };

const IS_SAVED = isNotNull(ventTable.savedAt);
export const HISTORY_ORDER = [desc(ventTable.createdAt), desc(ventTable.id)];

/** Matches the saved vents that follow cursor in HISTORY_ORDER. */
export function buildPageCondition(cursor: HistoryCursor | null): SQL {
	if (cursor === null) return IS_SAVED;
	return sql`${IS_SAVED} and (${ventTable.createdAt}, ${ventTable.id}) < (${cursor.createdAt}, ${cursor.id})`;
}

function buildReadableCondition(session: Session, isPro: boolean): SQL {
	if (isPro) return sql`true`;
	const recentIds = session
		.select({ id: ventTable.id })
		.from(ventTable)
		.where(IS_SAVED)
		.orderBy(...HISTORY_ORDER)
		.limit(FREE_HISTORY_LIMIT);
	return inArray(ventTable.id, recentIds);
}

function buildWordCondition(word: string): SQL {
	const pattern = `%${word.replace(/[\\%_]/g, "\\$&")}%`;
	return sql`${ventSearchTable.searchText} like ${pattern} escape '\\'`;
}

function buildMatchCondition(session: Session, searchWords: string[]): SQL {
	return exists(
		session
			.select()
			.from(ventSearchTable)
			.where(and(eq(ventSearchTable.ventId, ventTable.id), ...searchWords.map(buildWordCondition))),
	);
}

export async function selectHistoryPage(
	session: Session,
	{ isPro, searchWords, cursor }: HistoryFilter,
): Promise<HistoryPage> {
	const isReadable = buildReadableCondition(session, isPro);
	// A locked match would reveal what the entry contains, so a search skips locked entries.
	const searchConditions =
		searchWords.length > 0 ? [isReadable, buildMatchCondition(session, searchWords)] : [];
	const sealState = session
		.select({ state: sealTable.state })
		.from(sealTable)
		.where(eq(sealTable.ventId, ventTable.id))
		.orderBy(desc(inArray(sealTable.state, ACTIVE_SEAL_STATES)), desc(sealTable.updatedAt))
		.limit(1);

	const rows = await session
		.select({
			id: ventTable.id,
			createdAt: ventTable.createdAt,
			isLocked: sql`not ${isReadable}`.mapWith(Boolean),
			snippet: sql<
				string | null
			>`iif(${isReadable}, substr(${ventTable.rawText}, 1, ${SNIPPET_LENGTH}), null)`,
			label: sql<string | null>`iif(${isReadable}, ${ventTable.label}, null)`,
			sealState: sql<SealState | null>`${sealState}`,
		})
		.from(ventTable)
		.where(and(buildPageCondition(cursor), ...searchConditions))
		.orderBy(...HISTORY_ORDER)
		// The extra row shows whether a next page exists.
		.limit(PAGE_SIZE + 1);

	const entries = rows.slice(0, PAGE_SIZE);
	const lastEntry = entries.at(-1);
	if (!lastEntry || rows.length <= PAGE_SIZE) return { entries, nextCursor: null };
	return { entries, nextCursor: { id: lastEntry.id, createdAt: lastEntry.createdAt } };
}

export async function countSavedVents(session: Session): Promise<number> {
	const [row] = await session.select({ ventCount: count() }).from(ventTable).where(IS_SAVED);
	return row?.ventCount ?? 0;
}

export async function selectVentAccess(
	session: Session,
	ventId: string,
	isPro: boolean,
): Promise<"readable" | "locked" | "missing"> {
	const [row] = await session
		.select({ isReadable: sql`${buildReadableCondition(session, isPro)}`.mapWith(Boolean) })
		.from(ventTable)
		.where(and(IS_SAVED, eq(ventTable.id, ventId)));
	if (!row) return "missing";
	return row.isReadable ? "readable" : "locked";
}
