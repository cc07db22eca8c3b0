import type { Entitlement } from "@/src/domain/entitlement";
import type { PurchaseOutcome } from "@/src/services/billing/billing";
import type { ActionContext } from "./action-context";
import { updateSettings } from "./settings";

function cacheEntitlement(context: ActionContext, entitlement: Entitlement): Promise<void> {
	return updateSettings(context, {
		proCached: entitlement.active,
		proCheckedAt: context.getCurrentTime().toISOString(),
		proExpiresAt: entitlement.expiresAt,
	});
}

/** Caches the live entitlement. An unreachable store leaves the cache unchanged. */
export function refreshEntitlement(context: ActionContext): Promise<void> {
	return context.queues.entitlement(async () => {
		const entitlement = await context.billing.getEntitlement().catch(() => null);
		if (entitlement) await cacheEntitlement(context, entitlement);
	});
}

export async function purchaseSubscription(context: ActionContext): Promise<PurchaseOutcome> {
	const outcome = await context.appLock.runSystemPrompt(() => context.billing.purchase());
	if (outcome !== "purchased") return outcome;

	await context.queues.entitlement(async () => {
		// The purchase grants Pro by itself. The store is queried only for the renewal date.
		const entitlement = await context.billing.getEntitlement().catch(() => null);
		await cacheEntitlement(context, {
			id: "pro",
			active: true,
			expiresAt: entitlement?.expiresAt ?? null,
		});
	});
	return outcome;
}

export async function restorePurchases(context: ActionContext): Promise<Entitlement> {
	const entitlement = await context.appLock.runSystemPrompt(() => context.billing.restore());
	await context.queues.entitlement(() => cacheEntitlement(context, entitlement));
	return entitlement;
}

export async function manageSubscription(context: ActionContext): Promise<void> {
	await context.billing.openSubscriptionManagement();
	await refreshEntitlement(context);
}
