import type { Intent } from "./intent";
import type { InputMode } from "./vent";
import type { VentInput } from "./vent-input";

/** The composer's fields. */
export type DraftContent = { text: string; label: string; inputMode: InputMode };

export type Draft = DraftContent & {
	/** The vent that the last successful rewrite of this draft created. */
	ventId: string | null;
	confirmedIntent: Intent | null;
	/** Free intent changes used since the last counted rewrite. */
	intentChangeCount: number;
};

export const EMPTY_DRAFT: Draft = {
	text: "",
	label: "",
	inputMode: "typed",
	ventId: null,
	confirmedIntent: null,
	intentChangeCount: 0,
};

export function getDraftContent({ text, label, inputMode }: Draft): DraftContent {
	return { text, label, inputMode };
}

export function getVentInput({ text, label }: DraftContent): VentInput {
	return { text, label: label.trim() || null };
}

export function appendText(text: string, addition: string): string {
	const needsSeparator = addition !== "" && text.slice(-1).trim() !== "";
	return needsSeparator ? `${text} ${addition}` : text + addition;
}
