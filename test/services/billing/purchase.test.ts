import {
	createPlan,
	createTestBilling,
	createTransaction,
	ONE_HOUR_MS,
	PRODUCT_ID,
	resolveAfterDelay,
} from "./create-test-billing";

jest.useFakeTimers();

function purchaseWithResult(result, currentTransactions = []) {
	const { billing, nativeModule } = createTestBilling();
	nativeModule.purchase.mockResolvedValue(result);
	nativeModule.getCurrentTransactions.mockResolvedValue(currentTransactions);
	return billing.purchase();
}

function purchaseWithTransaction(overrides) {
	return purchaseWithResult({ status: "completed", transactions: [createTransaction(overrides)] });
}

describe("purchase", () => {
	it("buys the base plan when Google Play lists a discount first", async () => {
		const { billing, nativeModule } = createTestBilling();
		nativeModule.getPlans.mockResolvedValue([
			createPlan({ offerId: "trial", offerToken: "trial-token" }),
			createPlan({ offerId: null, offerToken: "base-token" }),
		]);
		await billing.purchase();
		expect(nativeModule.purchase).toHaveBeenCalledWith(PRODUCT_ID, "base-token");
	});

	it("passes a null offerToken for an App Store plan", async () => {
		const { billing, nativeModule } = createTestBilling();
		await billing.purchase();
		expect(nativeModule.purchase).toHaveBeenCalledWith(PRODUCT_ID, null);
	});

	it.each(["purchased", "pending"])("reports a %s transaction", async (state) => {
		await expect(purchaseWithTransaction({ state })).resolves.toBe(state);
	});

	it.each(["pending", "cancelled"])("reports a sheet that closes as %s", async (status) => {
		await expect(purchaseWithResult({ status })).resolves.toBe(status);
	});

	it.each([
		["an unverified transaction", { isUnverified: true }],
		["another product's transaction", { productIds: ["other_product"] }],
	])("rejects %s", async (_description, overrides) => {
		await expect(purchaseWithTransaction(overrides)).rejects.toThrow("no active or pending");
	});

	it("rejects when the store refuses the payment", async () => {
		const { billing, nativeModule } = createTestBilling();
		nativeModule.purchase.mockRejectedValue(new Error("Payment declined"));
		await expect(billing.purchase()).rejects.toThrow("Payment declined");
	});

	it("does not time out while the sheet is open", async () => {
		const outcome = purchaseWithResult(resolveAfterDelay(ONE_HOUR_MS, { status: "cancelled" }));
		await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);
		await expect(outcome).resolves.toBe("cancelled");
	});
});

describe("purchase of an already owned subscription", () => {
	it.each(["purchased", "pending"])("reports the existing %s transaction", async (state) => {
		const outcome = purchaseWithResult({ status: "already_owned" }, [createTransaction({ state })]);
		await expect(outcome).resolves.toBe(state);
	});

	it("rejects when the existing subscription is suspended", async () => {
		const transactions = [createTransaction({ isSuspended: true })];
		const outcome = purchaseWithResult({ status: "already_owned" }, transactions);
		await expect(outcome).rejects.toThrow("no active or pending");
	});
});

describe("openSubscriptionManagement", () => {
	it("opens the configured product", async () => {
		const { billing, nativeModule } = createTestBilling();
		await billing.openSubscriptionManagement();
		expect(nativeModule.openSubscriptionManagement).toHaveBeenCalledWith(PRODUCT_ID);
	});
});
