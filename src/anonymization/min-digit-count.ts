const DEFAULT_MIN_DIGIT_COUNT = 7;

/** From libphonenumber's metadata, which would add 0.25 MB to the bundle. A test compares them. */
const SHORT_NUMBER_REGIONS = [
	{ digitCount: 4, regions: "NU SH TA TK" },
	{ digitCount: 5, regions: "AC CK FK SB TO TV VU" },
	{
		digitCount: 6,
		regions:
			"AD AE AL AT AU AX BD BG BY CC CU CX DE FI FO GL HK IR IT KR LU MM NC NF NL NZ PF PH PL PM PY RO RS SE SI SK SO SR UY VA WF WS ZA",
	},
];

/** Returns the length from which a digit sequence counts as a phone number in region. */
export function getMinDigitCount(region: string | null): number {
	const regionCode = region?.toUpperCase() ?? "";
	const entry = SHORT_NUMBER_REGIONS.find(({ regions }) => regions.split(" ").includes(regionCode));
	return entry?.digitCount ?? DEFAULT_MIN_DIGIT_COUNT;
}
