import { keepPreviousData, useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useActionContext } from "@/contexts/action-context";
import type { ActionContext } from "@/src/actions/action-context";
import { getCustomServer } from "@/src/actions/custom-server";
import {
	countLockedVents,
	getSavedVent,
	listSavedVents,
	type SavedVentLookup,
	searchSavedVents,
} from "@/src/actions/history";
import type { HistoryCursor, HistoryEntry } from "@/src/database/history-queries";
import type { ServerConfig } from "@/src/rewrite/server/server-config";
import { DATABASE_QUERY_KEY } from "./query-client";

/** Returns undefined until the first load completes. */
function useDatabaseQuery<Data>(
	key: string[],
	load: (context: ActionContext) => Promise<Data>,
): Data | undefined {
	const context = useActionContext();
	return useQuery({ queryKey: [DATABASE_QUERY_KEY, ...key], queryFn: () => load(context) }).data;
}

export function useSavedVent(ventId: string): SavedVentLookup | undefined {
	return useDatabaseQuery(["saved-vent", ventId], (context) => getSavedVent(context, ventId));
}

export function useLockedVentCount(): number | undefined {
	return useDatabaseQuery(["locked-vent-count"], countLockedVents);
}

export function useCustomServer(): ServerConfig | null | undefined {
	return useDatabaseQuery(["custom-server"], getCustomServer);
}

export type History = {
	/** The query that entries answer. It lags behind the requested query while that one loads. */
	query: string;
	entries: HistoryEntry[];
	loadNextPage: () => void;
};

export function useHistory(query: string): History | undefined {
	const context = useActionContext();

	const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
		queryKey: [DATABASE_QUERY_KEY, "history", query],
		async queryFn({ pageParam: cursor }) {
			const page =
				query === ""
					? await listSavedVents(context, cursor)
					: await searchSavedVents(context, query, cursor);
			return { ...page, query };
		},
		initialPageParam: null as HistoryCursor | null,
		getNextPageParam: (page) => page.nextCursor,
		placeholderData: keepPreviousData,
	});
	if (!data) return undefined;
	return {
		query: data.pages[0]?.query ?? query,
		entries: data.pages.flatMap((page) => page.entries),
		loadNextPage() {
			if (hasNextPage) fetchNextPage({ cancelRefetch: false });
		},
	};
}
