import { STORE_NAME } from "@/components/paywall/store-text";
import { useShowSnackbar } from "@/contexts/snackbar-context";
import type { ActionContext } from "@/src/actions/action-context";
import { restorePurchases } from "@/src/actions/subscription";
import { type Action, useAction } from "./use-action";

/** Restores purchases and reports the outcome in a snackbar. */
export function useRestorePurchases(): Action<void, void> {
	const showSnackbar = useShowSnackbar();
	return useAction(async (context: ActionContext) => {
		const message = await restorePurchases(context).then(
			({ active }) =>
				active ? "Pro is restored. Welcome back." : "Nothing to restore on this account.",
			() => `Can’t reach ${STORE_NAME}. Try again later.`,
		);
		showSnackbar({ message });
	});
}
