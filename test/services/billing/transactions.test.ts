import { createTestBilling, createTransaction } from "./create-test-billing";

jest.useFakeTimers();

function createBillingWithUnfinishedTransaction(overrides) {
	const testBilling = createTestBilling();
	const transactions = [createTransaction({ id: "unfinished", ...overrides })];
	testBilling.nativeModule.getCurrentTransactions.mockResolvedValue(transactions);
	testBilling.nativeModule.getUnfinishedTransactions.mockResolvedValue(transactions);
	return testBilling;
}

function flushPromises() {
	return jest.advanceTimersByTimeAsync(0);
}

describe("finishing transactions", () => {
	it.each(["purchase", "restore", "getEntitlement"])("runs on %s", async (methodName) => {
		const { billing, nativeModule } = createBillingWithUnfinishedTransaction();
		await billing[methodName]();
		await flushPromises();
		expect(nativeModule.finishTransaction).toHaveBeenCalledWith("unfinished");
	});

	it("runs on a transaction update", async () => {
		const { billing, nativeModule, emitTransactionUpdate } =
			createBillingWithUnfinishedTransaction();
		billing.subscribeToTransactions(jest.fn());
		emitTransactionUpdate();
		await flushPromises();
		expect(nativeModule.finishTransaction).toHaveBeenCalledWith("unfinished");
	});

	it("includes a revoked transaction, which the App Store would otherwise redeliver", async () => {
		const { billing, nativeModule } = createBillingWithUnfinishedTransaction({ isRevoked: true });
		await billing.getEntitlement();
		await flushPromises();
		expect(nativeModule.finishTransaction).toHaveBeenCalledWith("unfinished");
	});

	it.each([
		["unverified", { isUnverified: true }],
		["pending", { state: "pending" }],
		["for another product", { productIds: ["other_product"] }],
	])("skips a transaction that is %s", async (_description, overrides) => {
		const { billing, nativeModule } = createBillingWithUnfinishedTransaction(overrides);
		await billing.getEntitlement();
		await flushPromises();
		expect(nativeModule.finishTransaction).not.toHaveBeenCalled();
	});

	it("retries on the next getEntitlement after a failure", async () => {
		const { billing, nativeModule } = createBillingWithUnfinishedTransaction();
		nativeModule.finishTransaction.mockRejectedValueOnce(new Error("Service unavailable"));
		await billing.purchase();
		await flushPromises();
		await billing.getEntitlement();
		await flushPromises();
		expect(nativeModule.finishTransaction).toHaveBeenCalledTimes(2);
	});

	it("does not fail the purchase when it fails", async () => {
		const { billing, nativeModule } = createBillingWithUnfinishedTransaction();
		nativeModule.finishTransaction.mockRejectedValue(new Error("Service unavailable"));
		await expect(billing.purchase()).resolves.toBe("purchased");
	});

	it("does not delay the entitlement when it hangs", async () => {
		const { billing, nativeModule } = createBillingWithUnfinishedTransaction();
		nativeModule.finishTransaction.mockReturnValue(new Promise(() => {}));
		await expect(billing.getEntitlement()).resolves.toMatchObject({ active: true });
	});
});

describe("subscribeToTransactions", () => {
	it("calls the listener on a transaction update", () => {
		const { billing, emitTransactionUpdate } = createTestBilling();
		const listener = jest.fn();
		billing.subscribeToTransactions(listener);
		emitTransactionUpdate();
		expect(listener).toHaveBeenCalledTimes(1);
	});

	it("stops calling the listener after unsubscribe", () => {
		const { billing, emitTransactionUpdate } = createTestBilling();
		const listener = jest.fn();
		const unsubscribe = billing.subscribeToTransactions(listener);
		unsubscribe();
		emitTransactionUpdate();
		expect(listener).not.toHaveBeenCalled();
	});
});
