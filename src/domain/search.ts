import { normalizeText } from "./text";
import { getReplyText, type Reply, type Vent } from "./vent";

export const MAX_QUERY_LENGTH = 200;

/** Also replaces NUL, which ends a LIKE match, and final sigma, which a longer word would lack. */
function normalizeSearchText(text: string): string {
	return normalizeText(text).replaceAll("\0", " ").replaceAll("ς", "σ");
}

export function extractSearchWords(query: string): string[] {
	return normalizeSearchText(query).match(/\S+/g) ?? [];
}

/** Drops repeated words, which shortens the text that a search scans. */
export function buildSearchText(
	vent: Pick<Vent, "rawText" | "label">,
	replies: Pick<Reply, "text" | "editedText">[],
): string {
	const searchableTexts = [vent.label ?? "", vent.rawText, ...replies.map(getReplyText)];
	const words = normalizeSearchText(searchableTexts.join(" ")).split(" ");
	return [...new Set(words)].join(" ");
}
