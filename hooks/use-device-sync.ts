import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useActionContext } from "@/contexts/action-context";
import { deleteTemporaryFiles } from "@/src/actions/delete-data";
import { reconcileReminders } from "@/src/actions/reminders";
import { refreshEntitlement } from "@/src/actions/subscription";
import { ignoreError } from "@/src/domain/ignore-error";
import { IS_ONLINE_KEY } from "./device-queries";
import { invalidateDatabaseQueries } from "./query-client";

/**
 * Follows changes outside the app: at launch, on foreground, and on store, network and
 * notification events. A failure here is not shown, because the next event repeats the work.
 */
export function useDeviceSync(): void {
	const context = useActionContext();
	const queryClient = useQueryClient();

	useEffect(() => {
		async function syncEntitlement(): Promise<void> {
			await refreshEntitlement(context).catch(ignoreError);
			await invalidateDatabaseQueries(queryClient);
		}

		Promise.allSettled([
			deleteTemporaryFiles(context),
			reconcileReminders(context),
			syncEntitlement(),
		]);

		const unsubscribeFunctions = [
			context.appLifecycle.subscribeToState((state) => {
				if (state !== "active") return;
				queryClient.invalidateQueries();
				reconcileReminders(context);
				syncEntitlement();
			}),
			context.connectivity.subscribeToChanges((isOnline) => {
				queryClient.setQueryData(IS_ONLINE_KEY, isOnline);
				if (isOnline) syncEntitlement();
			}),
			context.billing.subscribeToTransactions(syncEntitlement),
			context.reminders.subscribeToDeliveries(() => invalidateDatabaseQueries(queryClient)),
		];
		return () => {
			for (const unsubscribe of unsubscribeFunctions) unsubscribe();
		};
	}, [context, queryClient]);
}
