import { tokenizeWords } from "@/src/classification/tokenize";
import type { SafetyConcern } from "../safety-concern";
import { COERCION_PHRASES } from "./coercion-phrases";
import { DIRECT_SELF_HARM_PHRASES } from "./direct-self-harm-phrases";
import { INDIRECT_SELF_HARM_PHRASES } from "./indirect-self-harm-phrases";
import { VIOLENCE_PHRASES } from "./violence-phrases";

const CLAUSE_BOUNDARY = /[.,;:!?…—\n]+/;
const NEGATION_SUFFIX =
	/(?<!\b(why|if|can) )\b(not|never)( (ever|once|actually|really|been|feel|feeling|going to))* $/;

const COMPILED_RULES = [
	DIRECT_SELF_HARM_PHRASES,
	VIOLENCE_PHRASES,
	INDIRECT_SELF_HARM_PHRASES,
	COERCION_PHRASES,
].map((rules) => ({
	concern: rules.concern,
	pattern: compileAlternatives(rules.patterns),
	exclusion: compileAlternatives(rules.exclusions),
}));

/** Returns the concern of the first rule set with a match that is neither negated nor figurative. */
export function matchSafetyPhrase(text: string): SafetyConcern | null {
	const clauseLines = text
		.split(CLAUSE_BOUNDARY)
		.map((clause) => tokenizeWords(clause).join(" "))
		.join("\n");
	for (const { concern, pattern, exclusion } of COMPILED_RULES) {
		const literalText = clauseLines.replace(exclusion, "_");
		for (const { index } of literalText.matchAll(pattern)) {
			if (!NEGATION_SUFFIX.test(literalText.slice(0, index))) return concern;
		}
	}
	return null;
}

function compileAlternatives(sources: string[]): RegExp {
	return new RegExp(`\\b(${sources.join("|")})\\b`, "gm");
}
