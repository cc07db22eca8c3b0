/** Joins each comma-separated prefix to each suffix: ("a, b", "c") gives "a c,b c". */
export function combinePhrases(prefixes: string, suffixes: string): string {
	return prefixes
		.split(",")
		.flatMap((prefix) => suffixes.split(",").map((suffix) => `${prefix.trim()} ${suffix.trim()}`))
		.join(",");
}
