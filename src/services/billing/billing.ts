import type { Entitlement } from "@/src/domain/entitlement";

export type BillingPeriod = { unit: "day" | "week" | "month" | "year"; count: number };

export type Offer = { displayPrice: string; period: BillingPeriod };

export type PurchaseOutcome = "purchased" | "pending" | "cancelled";

/** Every method rejects if the store is unreachable, which is distinct from an inactive entitlement. */
export interface Billing {
	getOffer(): Promise<Offer>;
	/** Also rejects if the store refuses the payment. */
	purchase(): Promise<PurchaseOutcome>;
	restore(): Promise<Entitlement>;
	getEntitlement(): Promise<Entitlement>;
	openSubscriptionManagement(): Promise<void>;
	/** Calls listener after a renewal, refund or approval. Returns the unsubscribe function. */
	subscribeToTransactions(listener: () => void): () => void;
}
