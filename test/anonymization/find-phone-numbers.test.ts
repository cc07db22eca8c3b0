import examples from "libphonenumber-js/examples.mobile.json";
import { getCountries, getExampleNumber } from "libphonenumber-js/min";
import { anonymizeText } from "@/src/anonymization/anonymize-text";

function getAnonymizedText(text, region = "US") {
	return anonymizeText({ text, label: null, region }).anonymizedText;
}

test.each([
	"555-1234",
	"555-0100",
	"5551234567",
	"555.123.4567",
	"(555) 123-4567",
	"(555)123-4567",
	"1 (555) 123 - 4567",
	"555, 123, 4567",
	"555\n123\n4567",
	"555‑123–4567",
	"555\u00A0123\u00A04567",
	"5 5 5 1 2 3 4",
	"415 500-1000",
	"+1-555-123-4567 ext. 89",
	"+44 (0)20 7946 0958",
	"(+44) 7700 900123",
	"0049 170 1234567",
	"030/1234567",
	"02/12 34 56",
	"06.12.24.56.78",
	"06 12 34 56 78",
	"612.345.678",
	"+7 4852 12-10-24",
	"+852 2019-2023",
	"０９０－１２３４－５６７８",
	"٠٥٠١٢٣٤٥٦٧",
	"९८७६५ ४३२१०",
	"5️⃣5️⃣5️⃣1️⃣2️⃣3️⃣4️⃣",
	"1-800-EXAMPLE",
	"five five five, one two three four",
])("replaces the number %j", (number) => {
	expect(getAnonymizedText(`He got ${number} from her.`)).toBe("He got [PHONE] from her.");
});

test.each(["formatNational", "formatInternational"])(
	"replaces the example number of every region, written with %s",
	(format) => {
		const missedNumbers = getCountries()
			.map((region) => ({ region, number: getExampleNumber(region, examples)[format]() }))
			.filter(({ region, number }) => getAnonymizedText(number, region) !== "[PHONE]");
		expect(missedNumbers).toEqual([]);
	},
);

test.each([
	"12/03/2024",
	"3-15-24",
	"12.03.2024",
	"2024-03-12",
	"2024-03-12 10:30",
	"2024-03-12T10:30:00",
	"01/02/2024 - 03/04/2024",
	"12/03/2024-15/03/2024",
	"12/20-12/27",
	"12 03 2024",
	"March 12-15 2024",
	"٢٠٢٤/٠٣/١٢",
	"10:30-11:45",
	"9.30-10.30",
	"0900-1700",
	"930-1030pm",
	"2019-2023",
	"2019 – 2023",
	"(2019-2023)",
	"2019, 2020 2021",
	"$1500000",
	"$1,250.50",
	"€ 1.234.567,89",
	"£1200-1575",
	"USD 1234567",
	"1 234 567 €",
	"1234567 dollars",
	"1,234,567",
	"12,34,567",
	"1 500 000",
	"2000000",
	"12345.67",
	"1200-1500",
	"$1,000-2,000",
	"1,000-2,000",
	"1500.00-2000.00",
	"10.000-15.000",
	"100, 200, 1000 times",
	"he owes me 1234567",
	"24/7 365",
	"150000",
	"rent of 1250-1375 a month",
	"1250-1375 per month",
	"a salary of 52500-57250",
	"$899-1299",
	"worked 8-5 9-6 10-7",
	"9-17 10-18",
	"calls from 930-1030pm",
])("leaves the quantity %s alone", (quantity) => {
	const text = `It was ${quantity} and I'm done.`;
	expect(getAnonymizedText(text)).toBe(text);
});

test.each([
	["555-123-4567 20 times", "[PHONE] 20 times"],
	["555 123 4567 10:30", "[PHONE] 10:30"],
	["555 123 4567 3am", "[PHONE] 3am"],
	["12/03/2024 555 123 4567", "12/03/2024 [PHONE]"],
	["3/15 555-1234", "3/15 [PHONE]"],
	["$50 555 123 4567", "$50 [PHONE]"],
	["$50 612 345 678", "$50 [PHONE]"],
	["$50 - 5551234567", "$50 - [PHONE]"],
	["50€ 612345678", "50€ [PHONE]"],
	["555 1234 $50", "[PHONE] $50"],
	["9876543210 Rs 500", "[PHONE] Rs 500"],
	["I paid 5551234567", "I paid [PHONE]"],
	["(555-1234)", "([PHONE])"],
])("separates the number from its neighbor in %s", (text, expected) => {
	expect(getAnonymizedText(text)).toBe(expected);
});

test.each([
	["he keeps calling from (415) 630-1045 am i crazy", "(415) 630-1045"],
	["her cell is 555-1234 am I wrong", "555-1234"],
	["it was 630-1045 am I wrong", "630-1045"],
	["it was 415 630-1045 pm me", "415 630-1045"],
	["it was 555-1234 am so done", "555-1234"],
	["it was 22 33 44 10 am so done", "22 33 44 10"],
	["555 2000 calls me daily", "555 2000"],
	["+44 20 7946 2000 texts me daily", "+44 20 7946 2000"],
	["22 33 44 55 texts me daily", "22 33 44 55"],
	["it was 5551234 Grand Rapids", "5551234"],
	["it was 555-1234 Bucks County", "555-1234"],
	["he wants $$$ 612345678", "612345678"],
	["he wants $$$ 555 1234", "555 1234"],
	["it was 9123-4567 Bucks County", "9123-4567"],
	["in Fort Worth 5551234", "5551234"],
	["ask Jan 2012 3456", "2012 3456"],
	["her number is 12-10-24", "12-10-24"],
	["he keeps calling from 650-1200", "650-1200"],
	["he gave me 630-1045 a week ago", "630-1045"],
])("no quantity rule hides the number in %j", (text, number) => {
	expect(getAnonymizedText(text)).toBe(text.replace(number, "[PHONE]"));
});

test.each(["555-1234 555-9876", "555-123-4567 / 555-987-6543", "(555) 123-4567 (555) 987-6543"])(
	"finds two numbers in %s",
	(text) => {
		expect(getAnonymizedText(text)).toMatch(/^\[PHONE\][ /]+\[PHONE_2\]$/);
	},
);

test.each([
	["call me on 246810", "call me on [PHONE]"],
	["her number is 2019 2023", "her number is [PHONE]"],
])("replaces the ambiguous digits after the cue in %s", (text, expected) => {
	expect(getAnonymizedText(text)).toBe(expected);
});

test.each([null, "", "ZZ", "419", "__proto__"])("accepts the region %j", (region) => {
	expect(getAnonymizedText("020 7946 0958", region)).toBe("[PHONE]");
});
