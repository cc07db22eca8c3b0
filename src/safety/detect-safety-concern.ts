import { matchExplicitPhrase } from "./match-explicit-phrase";

export type SafetyConcern = "self_harm" | "abuse";

export function detectSafetyConcern(text: string): SafetyConcern | null {
	return matchExplicitPhrase(text);
}
