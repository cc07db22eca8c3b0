export const PLACEHOLDER_KINDS = ["PERSON", "EMAIL", "PHONE"] as const;

export type PlaceholderKind = (typeof PLACEHOLDER_KINDS)[number];

/** Maps each placeholder, such as "[EMAIL_2]", to the text that the user typed. */
export type Placeholders = ReadonlyMap<string, string>;

/** Also matches the template slots that a language model invents, such as "[Your name]". */
export const PLACEHOLDER_PATTERN = /\[[A-Za-z][^[\]\n]{0,39}\]/g;

/** Returns "[EMAIL]" for ordinal 1, "[EMAIL_2]" for ordinal 2, and so on. */
export function formatPlaceholder(kind: PlaceholderKind, ordinal: number): string {
	return ordinal === 1 ? `[${kind}]` : `[${kind}_${ordinal}]`;
}

/** Returns a global pattern that matches formatPlaceholder's output for kinds. */
export function createPlaceholderPattern(kinds: readonly PlaceholderKind[]): RegExp {
	return new RegExp(String.raw`\[(?:${kinds.join("|")})(?:_\d+)?\]`, "g");
}
