import { normalizeText } from "@/src/domain/text";
import { tokenizeWords } from "./tokenize";
import { findWordVector } from "./word-vectors";

export function isNonEnglishText(text: string): boolean {
	const letters = normalizeText(text).match(/\p{L}/gu) ?? [];
	if (letters.filter((letter) => letter > "z").length > letters.length / 2) return true;
	const words = tokenizeWords(text);
	return words.length >= 3 && words.filter(findWordVector).length < words.length / 2;
}
