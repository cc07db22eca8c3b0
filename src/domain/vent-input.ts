import { countCodePoints } from "./text";

export const MAX_VENT_LENGTH = 2000;
export const MAX_LABEL_LENGTH = 40;

/** Excludes whitespace and format characters such as the zero-width space. */
const VISIBLE_CHARACTER = /[^\s\p{Cf}]/u;

export type VentInput = { text: string; label: string | null };

export type VentInputError = "empty" | "text_too_long" | "label_too_long";

export function findVentInputError({ text, label }: VentInput): VentInputError | null {
	if (countCodePoints(text) > MAX_VENT_LENGTH) return "text_too_long";
	if (countCodePoints(label ?? "") > MAX_LABEL_LENGTH) return "label_too_long";
	if (!VISIBLE_CHARACTER.test(text)) return "empty";
	return null;
}
