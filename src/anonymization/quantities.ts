// Recognizes the numbers in folded text that are not phone numbers: dates, times and amounts.

const DAY = String.raw`(?:3[01]|[12]\d|0?[1-9])`;
const MONTH = "(?:1[0-2]|0?[1-9])";
const MONTH_NAME = String.raw`\b(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|(?:nov|dec)(?:ember)?)\.?`;
const YEAR = String.raw`(?:19|20)\d\d`;
const DATE = joinAlternatives([
	String.raw`(?:${DAY}[./-]${MONTH}|${MONTH}[./-]${DAY})[./-](?:${YEAR}|\d\d)`,
	`${YEAR}[./-]${MONTH}[./-]${DAY}`,
	`${MONTH}/${YEAR}(?! \\d)`,
	// With a leading zero, this is an area code.
	`(?!0)${DAY}/${DAY}`,
]);
const DATE_WITHOUT_YEAR = String.raw`${DAY}[./]${DAY}\.?`;

const HOUR = String.raw`(?:2[0-4]|[01]?\d)`;
const MINUTE = String.raw`[0-5]\d`;
const QUARTER_HOUR = "(?:00|15|30|45)";
const COMPACT_TIME = String.raw`(?:2[0-4]|[01]\d)${QUARTER_HOUR}`;
const CLOCK_HOUR = "(?:1[0-2]|[1-9])";
/** The "am" of "am I" is a verb. */
const MERIDIEM = String.raw`(?! am i\b) ?[ap]\.?m\b`;
const HOUR_RANGE = `(?!0)${HOUR}-${HOUR}`;

const DECIMALS = String.raw`(?:[.,]\d\d?)?`;
const NUMBER = joinAlternatives([
	String.raw`[1-9]\d{0,2}(?:[,.']\d{3}){1,4}${DECIMALS}`,
	String.raw`(?<!\d )[1-9]\d{0,2}(?: \d{3}){1,2}${DECIMALS}(?! \d)`,
	String.raw`[1-9]\d{0,6}(?:000){0,2}${DECIMALS}`,
]);
const PRICE = String.raw`[1-9]\d{0,3}(?:\d[05]|[49]9)`;
const PRICE_RANGE = `${PRICE} ?- ?${PRICE}`;
/** A range with the shape of a local number, such as 555-1234, must consist of round prices. */
const NUMBER_RANGE = String.raw`(?:(?!\d{3,4}[ -]\d{4})|(?=${PRICE_RANGE}))${NUMBER}(?: ?- ?[1-9]\d{0,5}(?! \d))?`;
const COMMA_GROUPED = String.raw`[1-9]\d{0,2}(?:,\d{2,3}){0,3},\d{3}${DECIMALS}`;
const FRACTIONAL = String.raw`[1-9]\d{0,6}[.,]\d\d`;
const THOUSANDS = String.raw`[1-9]\d{0,2}[ .]?000`;
/** A repeated symbol, as in "$$$", is a word of its own. */
const CURRENCY = String.raw`(?:(?<![$€£])\p{Sc}(?![$€£])|(?<![a-z])(?:usd|eur|gbp|cad|aud|nzd|chf|inr|jpy|rs|kr)(?![a-z])\.?)`;
const CURRENCY_NAME = "dollars|bucks|euros?|pounds|quid|rupees|pesos|yen";
const MONEY_VERB =
	"owe[sd]?|len[dt]|loan(?:ed)?|borrow(?:ed)?|paid|spent|costs?|(?<!fort )worth|earn(?:s|ed)?";
const COUNT_UNIT = "times|calls|texts|messages|minutes|hours|days|weeks|months|years|grand";
const MONEY_NOUN = "rent|salary|pay|wages?|bills?|mortgage|deposit|budget|price|fees?|debt";
const RATE_SUFFIX = String.raw`(?: an? | per | each |/)(?:hour|night|week|month|year)\b(?! ago| later| after| before| earlier)`;

// A quantity is never a part of a longer number, such as "06.12.24" in "06.12.24.56.78".
const START = String.raw`(?=\d)(?<!\d[.,/-]?|\+)`;
const END = String.raw`(?![.,/-]?\d)`;
// A unit doesn't claim the last group of a spaced number: "555 2000 calls me", "22 33 44 55 texts me".
const START_BEFORE_UNIT = String.raw`${START}(?<!\b\d\d? )(?!(?<=[\d)] )\d{3})`;
const DIALING_PREFIX = String.raw`(?:[+(]|(?<![\d./-])0)\d[\d ()]{0,8}`;

const MASKED_QUANTITIES = [
	// 10:30
	String.raw`(?<!\d)${HOUR}:${MINUTE}(?::${MINUTE})?(?!\d)`,
	// 3am, 930-1030pm
	String.raw`${START_BEFORE_UNIT}${CLOCK_HOUR}(?:\.${MINUTE}|${QUARTER_HOUR}-${CLOCK_HOUR}${QUARTER_HOUR})?${MERIDIEM}`,
	// 12/03/2024, but not the end of +7 4852 12-10-24
	`${START}(?<!${DIALING_PREFIX})${DATE}(?:-${DATE})?${END}`,
	// march 12-15 2024, but not the name and number in Jan 2012 3456
	String.raw`${MONTH_NAME} (?:${DAY}(?: ?- ?${DAY})?,? )?${YEAR}${END}(?! \d{3})`,
	// $1200-1575, but not the second number in 50€ 612345678
	String.raw`(?<!\d ?)${CURRENCY} ?${NUMBER_RANGE}${END}`,
	// 1 234 567 €, but not the first number in 5551234 $50
	String.raw`${START_BEFORE_UNIT}${NUMBER_RANGE} ?(?:${CURRENCY}|(?:${CURRENCY_NAME})\b)(?!\.? ?\d)`,
	// owes me 1234567
	String.raw`\b(?:${MONEY_VERB})(?: me| us| him| her| them| you)? [1-9]\d{0,6}${END}(?! \d)`,
	// rent of 1250-1375
	String.raw`\b(?:(?:${MONEY_NOUN}) (?:of|is|was)|(?:${MONEY_VERB})(?: me)?)(?: about| around| like)? ${PRICE_RANGE}${END}(?! \d)`,
	// 1250-1375 a month
	`${START_BEFORE_UNIT}${PRICE_RANGE}${RATE_SUFFIX}`,
	// 1,234,567, 1,000-2,000
	`${START}${COMMA_GROUPED}(?:-${COMMA_GROUPED})?${END}`,
	// 20 times
	String.raw`${START_BEFORE_UNIT}[1-9]\d?0{0,6} (?:${COUNT_UNIT})\b`,
].map((source) => new RegExp(source, "gu"));

const LIKELY_QUANTITY = new RegExp(
	`^${joinAlternatives([
		// 2019-2023, 2019/20
		String.raw`${YEAR}(?:[\s,/-]{1,3}${YEAR})+|${YEAR}[/-]\d\d`,
		// 12/20-12/27
		`${DATE_WITHOUT_YEAR}(?:[ -]{1,3}${DATE_WITHOUT_YEAR})+(?:[./]${YEAR})?`,
		// 12 03 2024, 12-15/03/2024
		`(?:${DAY} ${MONTH}|${MONTH} ${DAY}|${DAY}-${DAY}[./]${MONTH})[ ./]${YEAR}`,
		// 9.30-10.30
		String.raw`${HOUR}\.${MINUTE} ?- ?${HOUR}\.${MINUTE}`,
		// 8-5 9-6 10-7
		`${HOUR_RANGE}(?:[ ,/]{1,3}${HOUR_RANGE})+`,
		// 0900-1700
		`${COMPACT_TIME} ?- ?${COMPACT_TIME}`,
		// 1200-1500
		String.raw`[1-9]\d{0,3}[05]0 ?- ?[1-9]\d{0,3}00`,
		// 150000, 10.000-15.000
		`${THOUSANDS}(?: ?- ?${THOUSANDS})?`,
		// 1 500 000, 2000000, 1.234.567
		String.raw`[1-9]\d{0,2}(?:[ .]\d\d0[ .]000|0{5,6})|[1-9]\.\d{3}\.\d{3}`,
		// 12345.67, 15.99-25.99, 12 345,67
		String.raw`${FRACTIONAL}(?: ?- ?${FRACTIONAL})?|[1-9]\d{0,2}(?:[ .]\d{3})+,\d\d`,
	])}$`,
);

/**
 * Overwrites each date, time and amount, and keeps every index. A phone number can have the same
 * shape, as in "(415) 630-1045 pm", so the caller must also search the unmasked text.
 */
export function maskQuantities(text: string): string {
	return MASKED_QUANTITIES.reduce(
		(maskedText, pattern) => maskedText.replace(pattern, (match) => "#".repeat(match.length)),
		text,
	);
}

/** Whether all of digitSequence has the shape of a quantity, such as "2019-2023" or "1 500 000". */
export function isLikelyQuantity(digitSequence: string): boolean {
	return LIKELY_QUANTITY.test(digitSequence);
}

function joinAlternatives(sources: string[]): string {
	return `(?:${sources.join("|")})`;
}
