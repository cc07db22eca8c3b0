import { createStoreBilling } from "@/src/services/billing/create-store-billing";

export const PRODUCT_ID = "leeway_pro_monthly";
export const QUERY_TIMEOUT_MS = 15_000;
export const ONE_HOUR_MS = 3_600_000;

export function createPricingPhase(overrides = {}) {
	return { displayPrice: "$4.99", period: "P1M", renewsIndefinitely: true, ...overrides };
}

export function createPlan(overrides = {}) {
	return { pricingPhases: [createPricingPhase()], ...overrides };
}

export function createTransaction(overrides = {}) {
	return { id: "transaction-1", productIds: [PRODUCT_ID], state: "purchased", ...overrides };
}

export function resolveAfterDelay(delayMs, value) {
	return new Promise((resolve) => setTimeout(() => resolve(value), delayMs));
}

/** The store starts online, selling one monthly plan to a user with no transactions. */
export function createTestBilling() {
	const listeners = new Set();
	const nativeModule = {
		getPlans: jest.fn().mockResolvedValue([createPlan()]),
		purchase: jest
			.fn()
			.mockResolvedValue({ status: "completed", transactions: [createTransaction()] }),
		getCurrentTransactions: jest.fn().mockResolvedValue([]),
		getUnfinishedTransactions: jest.fn().mockResolvedValue([]),
		finishTransaction: jest.fn().mockResolvedValue(undefined),
		syncTransactions: jest.fn().mockResolvedValue(undefined),
		openSubscriptionManagement: jest.fn().mockResolvedValue(undefined),
		addListener(_eventName, listener) {
			listeners.add(listener);
			return { remove: () => listeners.delete(listener) };
		},
	};
	const isOnline = jest.fn().mockResolvedValue(true);

	function emitTransactionUpdate() {
		for (const listener of listeners) listener();
	}

	const billing = createStoreBilling({ nativeModule, productId: PRODUCT_ID, isOnline });
	return { billing, nativeModule, isOnline, emitTransactionUpdate };
}
