import type { StoreTransaction } from "@/modules/store-billing/src/store-billing-types";
import type { Entitlement } from "@/src/domain/entitlement";
import type { PurchaseOutcome } from "./billing";

export function isVerifiedPurchase(transaction: StoreTransaction): boolean {
	return transaction.state === "purchased" && !transaction.isUnverified;
}

/** Ignores expirationTimeMs: a listed transaction that is past it is in its billing grace period. */
function grantsEntitlement(transaction: StoreTransaction): boolean {
	return isVerifiedPurchase(transaction) && !transaction.isRevoked && !transaction.isSuspended;
}

export function deriveEntitlement(transactions: StoreTransaction[]): Entitlement {
	const activeTransactions = transactions.filter(grantsEntitlement);
	const expirationTimes = activeTransactions.flatMap(
		({ expirationTimeMs }) => expirationTimeMs ?? [],
	);
	return {
		id: "pro",
		active: activeTransactions.length > 0,
		expiresAt:
			expirationTimes.length > 0 ? new Date(Math.max(...expirationTimes)).toISOString() : null,
	};
}

export function derivePurchaseOutcome(transactions: StoreTransaction[]): PurchaseOutcome {
	if (transactions.some(grantsEntitlement)) return "purchased";
	if (transactions.some(({ state }) => state === "pending")) return "pending";
	throw new Error("The purchase produced no active or pending transaction");
}
