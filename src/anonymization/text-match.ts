/** UTF-16 indexes: start is inclusive, end is exclusive. */
export type TextRange = { start: number; end: number };

export function getMatchRange(match: RegExpExecArray): TextRange {
	return { start: match.index, end: match.index + match[0].length };
}

export function isMatchAt(stickyPattern: RegExp, text: string, index: number): boolean {
	stickyPattern.lastIndex = index;
	return stickyPattern.test(text);
}
