import { Platform } from "react-native";
import { formatCount } from "@/src/messages/format-count";
import type { BillingPeriod } from "@/src/services/billing/billing";

export const STORE_NAME = Platform.OS === "android" ? "Google Play" : "the App Store";

const PERIOD_ADVERBS = { day: "daily", week: "weekly", month: "monthly", year: "yearly" };

/** Returns "a month" or "every 3 months". */
export function formatPricePeriod({ unit, count }: BillingPeriod): string {
	return count === 1 ? `a ${unit}` : `every ${formatCount(count, unit)}`;
}

export function formatRenewalTerms(period: BillingPeriod): string {
	const frequency = period.count === 1 ? PERIOD_ADVERBS[period.unit] : formatPricePeriod(period);
	return `Auto-renews ${frequency} until you cancel in ${STORE_NAME}.`;
}
