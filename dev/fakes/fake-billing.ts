import { addMonths } from "date-fns/addMonths";
import type { Entitlement } from "@/src/domain/entitlement";
import type { Billing } from "@/src/services/billing/billing";
import { type FakeStore, subscribeToKey, waitForever } from "./fake-state";

export function createFakeBilling(store: FakeStore): Billing {
	async function connectToStore(): Promise<void> {
		const { storeMode, isOnline } = store.getState();
		if (storeMode === "hang") await waitForever();
		if (storeMode === "unreachable" || !isOnline)
			throw new Error(
				`The fake store is unreachable: storeMode is ${storeMode}, isOnline is ${isOnline}`,
			);
	}

	async function getEntitlement(): Promise<Entitlement> {
		await connectToStore();
		const { entitlementMode, clockOffsetMs } = store.getState();
		const active = entitlementMode === "pro";
		return {
			id: "pro",
			active,
			expiresAt: active ? addMonths(Date.now() + clockOffsetMs, 1).toISOString() : null,
		};
	}

	return {
		getEntitlement,
		async getOffer() {
			await connectToStore();
			return { displayPrice: "$4.99", period: { unit: "month", count: 1 } };
		},
		async purchase() {
			await connectToStore();
			const { purchaseMode } = store.getState();
			if (purchaseMode === "hang") return waitForever();
			if (purchaseMode === "fail")
				throw new Error('The fake store refused the payment: purchaseMode is "fail"');
			if (purchaseMode === "purchased") store.setState({ entitlementMode: "pro" });
			return purchaseMode;
		},
		async restore() {
			await connectToStore();
			if (store.getState().entitlementMode === "restorable")
				store.setState({ entitlementMode: "pro" });
			return getEntitlement();
		},
		openSubscriptionManagement: connectToStore,
		subscribeToTransactions: (listener) => subscribeToKey(store, "entitlementMode", listener),
	};
}
