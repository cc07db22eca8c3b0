import { QueryClient } from "@tanstack/react-query";

/** The first element of the key of every query that reads the database. */
export const DATABASE_QUERY_KEY = "database";

export function createQueryClient(): QueryClient {
	const queryClient = new QueryClient({
		defaultOptions: {
			// The data is local and changes only through actions, which invalidate it.
			queries: {
				networkMode: "always",
				retry: false,
				staleTime: Number.POSITIVE_INFINITY,
				gcTime: 0,
			},
			// A gcTime of 0 would spin a timer for as long as a mutation outlives its screen.
			mutations: { networkMode: "always" },
		},
	});
	// A screen without data goes to the error boundary. One that has data keeps showing it.
	queryClient.setQueryDefaults([DATABASE_QUERY_KEY], {
		throwOnError: (_error, query) => query.state.data === undefined,
	});
	return queryClient;
}

/** Includes preloaded queries that nothing observes, so that no screen opens on outdated data. */
export function invalidateDatabaseQueries(queryClient: QueryClient): Promise<void> {
	return queryClient.invalidateQueries({ queryKey: [DATABASE_QUERY_KEY], refetchType: "all" });
}
