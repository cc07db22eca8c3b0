import { normalizeText } from "./text";
import { getReplyText, type Reply, type Vent } from "./vent";

export const MAX_QUERY_LENGTH = 200;

/** Returns the distinct normalized words of text. NUL separates words because it ends a LIKE match. */
export function extractSearchWords(text: string): string[] {
	// toLowerCase turns a word's last Σ into ς, which would not match inside a longer word.
	const normalizedText = normalizeText(text).replaceAll("ς", "σ");
	return [...new Set(normalizedText.match(/[^\s\0]+/g))];
}

export function buildSearchText(
	vent: Pick<Vent, "rawText" | "label">,
	replies: Pick<Reply, "text" | "editedText">[],
): string {
	const searchableTexts = [vent.label ?? "", vent.rawText, ...replies.map(getReplyText)];
	return extractSearchWords(searchableTexts.join(" ")).join(" ");
}
