import {
	createPlan,
	createPricingPhase,
	createTestBilling,
	PRODUCT_ID,
	QUERY_TIMEOUT_MS,
} from "./create-test-billing";

jest.useFakeTimers();

function getOfferFromPlans(plans) {
	const { billing, nativeModule } = createTestBilling();
	nativeModule.getPlans.mockResolvedValue(plans);
	return billing.getOffer();
}

function getOfferFromPhase(overrides) {
	return getOfferFromPlans([createPlan({ pricingPhases: [createPricingPhase(overrides)] })]);
}

describe("getOffer", () => {
	it("queries the configured product", async () => {
		const { billing, nativeModule } = createTestBilling();
		await billing.getOffer();
		expect(nativeModule.getPlans).toHaveBeenCalledWith(PRODUCT_ID);
	});

	it("returns the price as the store formats it", async () => {
		const offer = await getOfferFromPhase({ displayPrice: "5,49 €" });
		expect(offer.displayPrice).toBe("5,49 €");
	});

	it.each([
		["P7D", { unit: "day", count: 7 }],
		["P4W", { unit: "week", count: 4 }],
		["P1M", { unit: "month", count: 1 }],
		["P12M", { unit: "month", count: 12 }],
		["P1Y", { unit: "year", count: 1 }],
	])("parses the period %s", async (period, expectedPeriod) => {
		const offer = await getOfferFromPhase({ period });
		expect(offer.period).toEqual(expectedPeriod);
	});

	it.each(["", "P0M", "P1Y6M", "PT1M"])("rejects the period %j", async (period) => {
		await expect(getOfferFromPhase({ period })).rejects.toThrow(`got "${period}"`);
	});

	it("skips a prepaid plan", async () => {
		const prepaidPhase = createPricingPhase({ displayPrice: "$6.99", renewsIndefinitely: false });
		const offer = await getOfferFromPlans([
			createPlan({ pricingPhases: [prepaidPhase] }),
			createPlan(),
		]);
		expect(offer.displayPrice).toBe("$4.99");
	});

	it("rejects when the store does not sell the product", async () => {
		await expect(getOfferFromPlans([])).rejects.toThrow(`"${PRODUCT_ID}" has no auto-renewing`);
	});

	it("times out when the store does not answer", async () => {
		const { billing, nativeModule } = createTestBilling();
		nativeModule.getPlans.mockReturnValue(new Promise(() => {}));
		const offer = billing.getOffer();
		jest.advanceTimersByTime(QUERY_TIMEOUT_MS);
		await expect(offer).rejects.toThrow("timed out");
	});
});
