import type {
	StoreBillingModule,
	StoreTransaction,
} from "@/modules/store-billing/src/store-billing-types";
import type { Entitlement } from "@/src/domain/entitlement";
import { applyTimeout } from "@/src/services/apply-timeout";
import type { Billing, Offer, PurchaseOutcome } from "./billing";
import { type BasePlan, selectBasePlan } from "./select-base-plan";
import { deriveEntitlement, derivePurchaseOutcome, isVerifiedPurchase } from "./transaction-rules";

type StoreBillingOptions = {
	nativeModule: StoreBillingModule;
	productId: string;
	isOnline: () => Promise<boolean>;
};

/** Only for queries: the purchase sheet and the sign-in prompt wait for the user. */
const QUERY_TIMEOUT_MS = 15_000;

export function createStoreBilling({
	nativeModule,
	productId,
	isOnline,
}: StoreBillingOptions): Billing {
	function matchesProduct(transaction: StoreTransaction): boolean {
		return transaction.productIds.includes(productId);
	}

	async function getBasePlan(): Promise<BasePlan> {
		const plans = await applyTimeout(nativeModule.getPlans(productId), QUERY_TIMEOUT_MS);
		const plan = selectBasePlan(plans);
		if (!plan) throw new Error(`productId "${productId}" has no auto-renewing base plan`);
		return plan;
	}

	async function getCurrentTransactions(): Promise<StoreTransaction[]> {
		const transactions = await applyTimeout(
			nativeModule.getCurrentTransactions(),
			QUERY_TIMEOUT_MS,
		);
		return transactions.filter(matchesProduct);
	}

	/** Never rejects and is never awaited, so it cannot withhold or delay a paid entitlement. */
	async function finishTransactions(): Promise<void> {
		try {
			const transactions = await nativeModule.getUnfinishedTransactions();
			const purchases = transactions.filter(matchesProduct).filter(isVerifiedPurchase);
			await Promise.all(purchases.map(({ id }) => nativeModule.finishTransaction(id)));
		} catch {
			// Each getEntitlement call retries. Google Play allows three days before it refunds.
		}
	}

	async function getEntitlement(): Promise<Entitlement> {
		void finishTransactions();
		const transactions = await getCurrentTransactions();
		// Offline, both stores answer from a cache, and an empty cache looks like no subscription.
		if (transactions.length === 0 && !(await isOnline())) {
			throw new Error(`The store is unreachable and has no cached transaction for "${productId}"`);
		}
		return deriveEntitlement(transactions);
	}

	return {
		getEntitlement,

		async getOffer(): Promise<Offer> {
			const { offer } = await getBasePlan();
			return offer;
		},

		async purchase(): Promise<PurchaseOutcome> {
			const { offerToken } = await getBasePlan();
			const result = await nativeModule.purchase(productId, offerToken);
			void finishTransactions();
			switch (result.status) {
				case "completed":
					return derivePurchaseOutcome(result.transactions.filter(matchesProduct));
				case "already_owned":
					return derivePurchaseOutcome(await getCurrentTransactions());
				case "pending":
				case "cancelled":
					return result.status;
			}
		},

		async restore(): Promise<Entitlement> {
			await nativeModule.syncTransactions();
			return getEntitlement();
		},

		openSubscriptionManagement(): Promise<void> {
			return nativeModule.openSubscriptionManagement(productId);
		},

		subscribeToTransactions(listener: () => void): () => void {
			const subscription = nativeModule.addListener("onTransactionsUpdated", () => {
				void finishTransactions();
				listener();
			});
			return () => subscription.remove();
		},
	};
}
