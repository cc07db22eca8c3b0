const WINDOW_WORD_COUNT = 40;
const STRIDE_WORD_COUNT = 30;
/** Below this count, one word decides the prediction. */
const MIN_WORD_COUNT = 4;

/** Returns overlapping word windows, so that a long vent doesn't dilute one concerning sentence. */
export function splitIntoWindows(text: string): string[] {
	const words = text.split(/\s+/).filter((word) => /[a-z\d]/i.test(word));
	if (words.length < MIN_WORD_COUNT) return [];
	const windows: string[] = [];
	for (let index = 0; index + WINDOW_WORD_COUNT < words.length; index += STRIDE_WORD_COUNT) {
		windows.push(words.slice(index, index + WINDOW_WORD_COUNT).join(" "));
	}
	return [...windows, words.slice(-WINDOW_WORD_COUNT).join(" ")];
}
