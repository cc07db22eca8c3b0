import type { VentInput } from "@/src/domain/vent-input";
import { findEmails } from "./find-emails";
import { findLabel } from "./find-label";
import { findPhoneNumbers } from "./find-phone-numbers";
import { foldText } from "./fold-text";
import {
	formatPlaceholder,
	PLACEHOLDER_PATTERN,
	type PlaceholderKind,
	type Placeholders,
} from "./placeholder";
import type { TextRange } from "./text-match";

export type AnonymizationInput = VentInput & {
	/** ISO 3166-1 alpha-2 code. An unknown code is treated as null. */
	region: string | null;
};

type Anonymization = { anonymizedText: string; placeholders: Placeholders };

type SensitiveRange = TextRange & { kind: PlaceholderKind };

/** Replaces emails, phone numbers and label with one placeholder per distinct spelling. */
export function anonymizeText(input: AnonymizationInput): Anonymization {
	const { text } = input;
	// Placeholder-like text that the user typed maps to itself, so its name is never issued.
	const placeholders = new Map(text.match(PLACEHOLDER_PATTERN)?.map((typed) => [typed, typed]));
	const placeholdersByValue = new Map<string, string>();
	const counts: Record<PlaceholderKind, number> = { PERSON: 0, EMAIL: 0, PHONE: 0 };

	function issuePlaceholder(kind: PlaceholderKind, value: string): string {
		let placeholder: string;
		do {
			counts[kind] += 1;
			placeholder = formatPlaceholder(kind, counts[kind]);
		} while (placeholders.has(placeholder));
		placeholders.set(placeholder, value);
		placeholdersByValue.set(value, placeholder);
		return placeholder;
	}

	let anonymizedText = "";
	let index = 0;
	for (const { kind, start, end } of findSensitiveRanges(input)) {
		// Of a range that overlaps earlier ones, only the remainder needs a placeholder.
		const value = text.slice(Math.max(start, index), end);
		if (value === "") continue;
		anonymizedText += text.slice(index, start);
		anonymizedText += placeholdersByValue.get(value) ?? issuePlaceholder(kind, value);
		index = end;
	}
	return { anonymizedText: anonymizedText + text.slice(index), placeholders };
}

/** Sorted by start, and then longest first. */
function findSensitiveRanges({ text, label, region }: AnonymizationInput): SensitiveRange[] {
	const foldedText = foldText(text);
	return [
		...tagRanges(findEmails(foldedText), "EMAIL"),
		...tagRanges(findPhoneNumbers(foldedText, region), "PHONE"),
		...tagRanges(findLabel(foldedText, label ?? ""), "PERSON"),
	].sort((first, second) => first.start - second.start || second.end - first.end);
}

function tagRanges(ranges: TextRange[], kind: PlaceholderKind): SensitiveRange[] {
	return ranges.map(({ start, end }) => ({ start, end, kind }));
}
