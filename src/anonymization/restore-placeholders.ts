import { PLACEHOLDER_PATTERN, type Placeholders } from "./placeholder";

/** Replaces in one pass, so restored text that resembles a placeholder is not replaced again. */
export function restorePlaceholders(text: string, placeholders: Placeholders): string {
	return text.replace(PLACEHOLDER_PATTERN, (match) => placeholders.get(match) ?? match);
}

export function hasUnknownPlaceholder(text: string, placeholders: Placeholders): boolean {
	return (text.match(PLACEHOLDER_PATTERN) ?? []).some((match) => !placeholders.has(match));
}
