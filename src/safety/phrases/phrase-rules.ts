import type { SafetyConcern } from "../safety-concern";

/**
 * Each string is a regular expression that matches whole words within one clause. Clauses are
 * tokenized first, so "I don't wanna" is matched as "i do not want to".
 */
export type PhraseRules = {
	concern: SafetyConcern;
	patterns: string[];
	/** Figurative and accidental uses, which are masked before patterns are matched. */
	exclusions: string[];
};
