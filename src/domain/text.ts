const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
const COMBINING_ACCENT = /[\u0300-\u036F]/g;
const APOSTROPHE_VARIANT = /[‘’ʼ`´]/g;
const QUOTE_VARIANT = /[“”]/g;

export function countCodePoints(text: string): number {
	return text.length - (text.match(SURROGATE_PAIR)?.length ?? 0);
}

/** Folds case, accents and quotation mark style. The result can differ in length from text. */
export function normalizeText(text: string): string {
	return text
		.replace(APOSTROPHE_VARIANT, "'")
		.replace(QUOTE_VARIANT, '"')
		.normalize("NFKD")
		.toLowerCase()
		.replace(COMBINING_ACCENT, "");
}
