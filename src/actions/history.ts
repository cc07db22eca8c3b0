import {
	countSavedVents,
	type HistoryCursor,
	type HistoryPage,
	selectHistoryPage,
	selectVentAccess,
} from "@/src/database/history-queries";
import { type SealWithTier, selectSealsOfVent } from "@/src/database/seal-queries";
import { selectVentWithReplies } from "@/src/database/vent-queries";
import { FREE_HISTORY_LIMIT } from "@/src/domain/plan";
import { extractSearchWords } from "@/src/domain/search";
import type { VentWithReplies } from "@/src/domain/vent";
import type { ActionContext } from "./action-context";
import { isProUser } from "./plan";

export type SavedVent = VentWithReplies & { seals: SealWithTier[] };

export type SavedVentLookup =
	({ access: "readable" } & SavedVent) | { access: "locked" | "missing" };

/** Returns one page, newest first, of the readable vents that contain every word of query. A blank query matches locked vents too. */
export async function searchSavedVents(
	context: ActionContext,
	query: string,
	cursor: HistoryCursor | null = null,
): Promise<HistoryPage> {
	const filter = {
		isPro: await isProUser(context),
		searchWords: extractSearchWords(query),
		cursor,
	};
	return context.database.read((session) => selectHistoryPage(session, filter));
}

export function listSavedVents(
	context: ActionContext,
	cursor: HistoryCursor | null = null,
): Promise<HistoryPage> {
	return searchSavedVents(context, "", cursor);
}

export async function countLockedVents(context: ActionContext): Promise<number> {
	if (await isProUser(context)) return 0;
	return Math.max(0, (await context.database.read(countSavedVents)) - FREE_HISTORY_LIMIT);
}

export async function getSavedVent(
	context: ActionContext,
	ventId: string,
): Promise<SavedVentLookup> {
	const isPro = await isProUser(context);
	return context.database.read(async (session) => {
		const access = await selectVentAccess(session, ventId, isPro);
		if (access !== "readable") return { access };
		return {
			access,
			...(await selectVentWithReplies(session, ventId)),
			seals: await selectSealsOfVent(session, ventId, context.getCurrentTime()),
		};
	});
}
