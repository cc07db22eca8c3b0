import { getCountries, Metadata } from "libphonenumber-js/min";
import { getMinDigitCount } from "@/src/anonymization/min-digit-count";

/** Where long numbers exist too, the lengths below 6 belong to service codes and are ignored. */
function getExpectedDigitCount(region) {
	const metadata = new Metadata();
	metadata.selectNumberingPlan(region);
	const lengths = metadata.numberingPlan.possibleLengths();
	if (Math.max(...lengths) <= 7) return Math.min(...lengths);
	return lengths.includes(6) ? 6 : 7;
}

test("agrees with libphonenumber for every region", () => {
	const differingRegions = getCountries().filter(
		(region) => getMinDigitCount(region) !== getExpectedDigitCount(region),
	);
	expect(differingRegions).toEqual([]);
});
