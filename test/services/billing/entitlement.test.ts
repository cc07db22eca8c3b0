import {
	createTestBilling,
	createTransaction,
	ONE_HOUR_MS,
	QUERY_TIMEOUT_MS,
	resolveAfterDelay,
} from "./create-test-billing";

const LAST_WEEK = "2027-03-08T12:00:00.000Z";
const NEXT_WEEK = "2027-03-22T12:00:00.000Z";
const ACTIVE = { id: "pro", active: true, expiresAt: null };
const INACTIVE = { id: "pro", active: false, expiresAt: null };

jest.useFakeTimers({ now: new Date("2027-03-15T12:00:00.000Z") });

function getEntitlementFromTransactions(transactions, { isOffline = false } = {}) {
	const { billing, nativeModule, isOnline } = createTestBilling();
	nativeModule.getCurrentTransactions.mockResolvedValue(transactions);
	isOnline.mockResolvedValue(!isOffline);
	return billing.getEntitlement();
}

function createExpiringTransaction(expiresAt) {
	return createTransaction({ expirationTimeMs: Date.parse(expiresAt) });
}

describe("getEntitlement", () => {
	it("is inactive with no transactions", async () => {
		expect(await getEntitlementFromTransactions([])).toEqual(INACTIVE);
	});

	it("is active with no expiration for a Google Play purchase", async () => {
		expect(await getEntitlementFromTransactions([createTransaction()])).toEqual(ACTIVE);
	});

	it("reports the latest App Store expiration", async () => {
		const transactions = [LAST_WEEK, NEXT_WEEK].map(createExpiringTransaction);
		const entitlement = await getEntitlementFromTransactions(transactions);
		expect(entitlement.expiresAt).toBe(NEXT_WEEK);
	});

	it("stays active past the expiration during a grace period", async () => {
		const transactions = [createExpiringTransaction(LAST_WEEK)];
		const entitlement = await getEntitlementFromTransactions(transactions);
		expect(entitlement.active).toBe(true);
	});

	it.each([
		["unverified", { isUnverified: true }],
		["revoked", { isRevoked: true, expirationTimeMs: Date.parse(NEXT_WEEK) }],
		["suspended", { isSuspended: true }],
		["pending", { state: "pending" }],
		["in an unspecified state", { state: "unspecified" }],
		["for another product", { productIds: ["other_product"] }],
	])("is inactive when the transaction is %s", async (_description, overrides) => {
		expect(await getEntitlementFromTransactions([createTransaction(overrides)])).toEqual(INACTIVE);
	});

	it("is active when a new purchase follows a revoked one", async () => {
		const transactions = [createTransaction({ isRevoked: true }), createTransaction()];
		expect(await getEntitlementFromTransactions(transactions)).toEqual(ACTIVE);
	});

	it("rejects an empty answer while offline", async () => {
		const entitlement = getEntitlementFromTransactions([], { isOffline: true });
		await expect(entitlement).rejects.toThrow("unreachable");
	});

	it("accepts the store's cached purchase while offline", async () => {
		const entitlement = getEntitlementFromTransactions([createTransaction()], { isOffline: true });
		await expect(entitlement).resolves.toEqual(ACTIVE);
	});

	it("rejects when the store returns an error", async () => {
		const { billing, nativeModule } = createTestBilling();
		nativeModule.getCurrentTransactions.mockRejectedValue(new Error("Service unavailable"));
		await expect(billing.getEntitlement()).rejects.toThrow("Service unavailable");
	});

	it("times out when the store does not answer", async () => {
		const entitlement = getEntitlementFromTransactions(new Promise(() => {}));
		jest.advanceTimersByTime(QUERY_TIMEOUT_MS);
		await expect(entitlement).rejects.toThrow("timed out");
	});
});

describe("restore", () => {
	it("returns a subscription that appears only after the sync", async () => {
		const { billing, nativeModule } = createTestBilling();
		nativeModule.syncTransactions.mockImplementation(async () => {
			await Promise.resolve();
			nativeModule.getCurrentTransactions.mockResolvedValue([createTransaction()]);
		});
		expect(await billing.restore()).toEqual(ACTIVE);
	});

	it("is inactive when there is nothing to restore", async () => {
		expect(await createTestBilling().billing.restore()).toEqual(INACTIVE);
	});

	it("rejects when the sync fails", async () => {
		const { billing, nativeModule } = createTestBilling();
		nativeModule.syncTransactions.mockRejectedValue(new Error("Network error"));
		await expect(billing.restore()).rejects.toThrow("Network error");
	});

	it("does not time out while the sign-in prompt is open", async () => {
		const { billing, nativeModule } = createTestBilling();
		nativeModule.syncTransactions.mockReturnValue(resolveAfterDelay(ONE_HOUR_MS));
		const entitlement = billing.restore();
		await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);
		await expect(entitlement).resolves.toEqual(INACTIVE);
	});
});
