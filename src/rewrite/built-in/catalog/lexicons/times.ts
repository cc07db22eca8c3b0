/** Matches a time from 10 pm to before 5 am. */
export const LATE_NIGHT =
	"(?:1[01](?::\\d\\d)? ?pm|(?:12|[1-4])(?::\\d\\d)? ?am|midnight|middle of the night|(?:late|1[01]) at night)";
