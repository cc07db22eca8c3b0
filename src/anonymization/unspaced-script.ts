const UNICODE_RANGES = [
	"\\u0E00-\\u109F", // Thai, Lao, Tibetan, Myanmar
	"\\u1780-\\u17FF", // Khmer
	"\\u3005-\\u3007\\u3040-\\u30FF\\uFF66-\\uFF9F", // Kana
	"\\u3400-\\u9FFF\\uF900-\\uFAFF\\u{20000}-\\u{323AF}", // Han
	"\\u1100-\\u11FF\\uAC00-\\uD7AF", // Hangul, where particles attach to names
];

/** Regex source, for the u flag: one character of a script in which no space ends a word. */
export const UNSPACED_SCRIPT = `[${UNICODE_RANGES.join("")}]`;
