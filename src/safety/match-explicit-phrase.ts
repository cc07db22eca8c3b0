import { normalizeText } from "@/src/domain/text";
import { ABUSE_PHRASES } from "./abuse-phrases";
import type { SafetyConcern } from "./detect-safety-concern";
import { SELF_HARM_PHRASES } from "./self-harm-phrases";

/** Each string is a regular expression, matched at word boundaries in simplifyText's output. */
export type PhraseRules = {
	concern: SafetyConcern;
	patterns: string[];
	/** Figurative uses, which are removed from the text before patterns are matched. */
	exclusions: string[];
};

const CLAUSE_SEPARATOR = " . ";
const NEGATION_SUFFIX =
	/\b(?:not|never|dont|didnt|doesnt|wont|wouldnt|isnt|wasnt|hasnt|havent|aint)(?: (?:ever|actually|really|been|feel|feeling|going to|gonna|want to|wanna))* $/;

const COMPILED_RULES = [SELF_HARM_PHRASES, ABUSE_PHRASES].map((rules) => ({
	concern: rules.concern,
	pattern: compileAlternatives(rules.patterns),
	exclusion: compileAlternatives(rules.exclusions),
}));

function compileAlternatives(sources: string[]): RegExp {
	return new RegExp(`\\b(?:${sources.join("|")})\\b`, "g");
}

/** Returns lowercase words without apostrophes, padded with spaces, with "." between clauses. */
function simplifyText(text: string): string {
	return ` ${normalizeText(text)} `
		.replaceAll("'", "")
		.replace(/[.,;:!?\n]+/g, CLAUSE_SEPARATOR)
		.replace(/[^a-z0-9.]+/g, " ");
}

/** Finds a direct statement that is neither negated nor figurative. self_harm takes precedence. */
export function matchExplicitPhrase(text: string): SafetyConcern | null {
	const simplifiedText = simplifyText(text);
	for (const { concern, pattern, exclusion } of COMPILED_RULES) {
		const literalText = simplifiedText.replace(exclusion, CLAUSE_SEPARATOR);
		for (const { index } of literalText.matchAll(pattern)) {
			if (!NEGATION_SUFFIX.test(literalText.slice(0, index))) return concern;
		}
	}
	return null;
}
