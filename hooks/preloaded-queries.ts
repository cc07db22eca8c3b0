import {
	type QueryClient,
	type UseSuspenseQueryOptions,
	useSuspenseQuery,
} from "@tanstack/react-query";
import { millisecondsInHour } from "date-fns/constants";
import { endOfDay } from "date-fns/endOfDay";
import { useActionContext } from "@/contexts/action-context";
import type { ActionContext } from "@/src/actions/action-context";
import { getDraftReplies } from "@/src/actions/draft";
import { type EngineStatus, getEngineStatus } from "@/src/actions/engines";
import { getPlan } from "@/src/actions/plan";
import { listActiveSeals } from "@/src/actions/seals";
import { getSettings } from "@/src/actions/settings";
import type { SealWithTier } from "@/src/database/seal-queries";
import type { Plan } from "@/src/domain/plan";
import type { Settings } from "@/src/domain/settings";
import type { VentWithReplies } from "@/src/domain/vent";
import { DATABASE_QUERY_KEY } from "./query-client";

type DatabaseQuery<Data> = {
	name: string;
	load: (context: ActionContext) => Promise<Data>;
	/** Returns when data goes out of date by the passage of time alone. */
	getExpiryTime?: (data: Data, now: Date) => Date | undefined;
};

const SETTINGS_QUERY: DatabaseQuery<Settings> = { name: "settings", load: getSettings };
const ENGINE_STATUS_QUERY: DatabaseQuery<EngineStatus> = {
	name: "engine-status",
	load: getEngineStatus,
};
const DRAFT_REPLIES_QUERY: DatabaseQuery<VentWithReplies | null> = {
	name: "draft-replies",
	load: getDraftReplies,
};
const PLAN_QUERY: DatabaseQuery<Plan> = {
	name: "plan",
	load: getPlan,
	getExpiryTime: (_plan, now) => endOfDay(now),
};
const ACTIVE_SEALS_QUERY: DatabaseQuery<SealWithTier[]> = {
	name: "active-seals",
	load: listActiveSeals,
	getExpiryTime(seals) {
		const nextSeal = seals.find((seal) => seal.state !== "due");
		return nextSeal && new Date(nextSeal.recallAt);
	},
};

/** Refetches just after the expiry time. The cap keeps the delay within a timer's 32-bit range. */
function getRefetchDelay(expiryTime: Date, now: Date): number {
	const EXPIRY_MARGIN_MS = 100;
	return Math.min(
		Math.max(0, expiryTime.getTime() - now.getTime()) + EXPIRY_MARGIN_MS,
		millisecondsInHour,
	);
}

function getQueryOptions<Data>(
	context: ActionContext,
	{ name, load, getExpiryTime }: DatabaseQuery<Data>,
): UseSuspenseQueryOptions<Data> {
	return {
		queryKey: [DATABASE_QUERY_KEY, name],
		queryFn: () => load(context),
		gcTime: Number.POSITIVE_INFINITY,
		refetchInterval({ state: { data } }) {
			const now = context.getCurrentTime();
			const expiryTime = data === undefined ? undefined : getExpiryTime?.(data, now);
			return expiryTime ? getRefetchDelay(expiryTime, now) : false;
		},
	};
}

/** Loads the queries of this file behind the splash screen, so that their hooks never suspend. */
export async function preloadQueries(
	queryClient: QueryClient,
	context: ActionContext,
): Promise<void> {
	await Promise.all([
		queryClient.fetchQuery(getQueryOptions(context, SETTINGS_QUERY)),
		queryClient.fetchQuery(getQueryOptions(context, ENGINE_STATUS_QUERY)),
		queryClient.fetchQuery(getQueryOptions(context, DRAFT_REPLIES_QUERY)),
		queryClient.fetchQuery(getQueryOptions(context, PLAN_QUERY)),
		queryClient.fetchQuery(getQueryOptions(context, ACTIVE_SEALS_QUERY)),
	]);
}

function usePreloadedQuery<Data>(query: DatabaseQuery<Data>): Data {
	return useSuspenseQuery(getQueryOptions(useActionContext(), query)).data;
}

export function useSettings(): Settings {
	return usePreloadedQuery(SETTINGS_QUERY);
}

export function useEngineStatus(): EngineStatus {
	return usePreloadedQuery(ENGINE_STATUS_QUERY);
}

export function useDraftReplies(): VentWithReplies | null {
	return usePreloadedQuery(DRAFT_REPLIES_QUERY);
}

export function usePlan(): Plan {
	return usePreloadedQuery(PLAN_QUERY);
}

export function useActiveSeals(): SealWithTier[] {
	return usePreloadedQuery(ACTIVE_SEALS_QUERY);
}
