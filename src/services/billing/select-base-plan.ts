import type { StorePlan } from "@/modules/store-billing/src/store-billing-types";
import type { BillingPeriod, Offer } from "./billing";

export type BasePlan = { offer: Offer; offerToken: string | null };

const PERIOD_UNITS: Record<string, BillingPeriod["unit"]> = {
	D: "day",
	W: "week",
	M: "month",
	Y: "year",
};

function parseBillingPeriod(period: string): BillingPeriod {
	const [, count, designator = ""] = /^P([1-9]\d*)([DWMY])$/.exec(period) ?? [];
	const unit = PERIOD_UNITS[designator];
	if (!unit) throw new Error(`period must be an ISO 8601 duration with one unit, got "${period}"`);
	return { unit, count: Number(count) };
}

/** Skips discounts and prepaid plans, because the paywall states one auto-renewing price. */
export function selectBasePlan(plans: StorePlan[]): BasePlan | null {
	for (const { offerId, offerToken = null, pricingPhases } of plans) {
		const renewalPhase = pricingPhases.find((phase) => phase.renewsIndefinitely);
		if (offerId || !renewalPhase) continue;
		const { displayPrice, period } = renewalPhase;
		return { offer: { displayPrice, period: parseBillingPeriod(period) }, offerToken };
	}
	return null;
}
