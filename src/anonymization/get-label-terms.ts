import { foldText } from "./fold-text";
import { UNSPACED_SCRIPT } from "./unspaced-script";

/** Words that give the context of a name, as in "Ms Dana from my work". */
const STOP_WORDS = createWordSet(`
	my our your his her their the that this an and or from at of in on to for with who about
	mr mrs ms miss dr prof sir jr sr door upstairs downstairs work office job school college uni
	class gym home team club group chat
`);

const ROLE_WORDS = createWordSet(`
	mom mum mother dad father parents sister brother daughter aunt auntie uncle cousin niece nephew
	grandma grandpa grandmother grandfather family wife husband partner girlfriend boyfriend ex
	friend friends boss manager supervisor coworker colleague client coach teacher landlord
	neighbor neighbour roommate flatmate housemate
`);

/** Matched in context, because "Best", "Little" and "Law" are surnames at the end of a label. */
const QUALIFIER =
	/(?<!\S)(?:old|older|younger|new|big|little|best|former|other|half|step|next|book)[ -]|\bin[ -]laws?\b/g;
const POSSESSIVE_ENDING = /'s\b/g;
const COMPOUND_WORD = /[\p{L}\p{M}]+(?:['.-][\p{L}\p{M}]+)+/gu;
const SIMPLE_WORD = /[\p{L}\p{M}]+/gu;
const INITIAL = new RegExp(`^(?!${UNSPACED_SCRIPT}).$`, "u");

/**
 * Returns the folded terms that stand for the labelled person: the whole label and each name in
 * it. In a label without a name, such as "my boss", the role takes the place of the name.
 */
export function getLabelTerms(label: string): string[] {
	const foldedLabel = foldText(label).text.trim();
	if (foldedLabel === "") return [];
	const baseLabel = foldedLabel.replace(QUALIFIER, " ").replace(POSSESSIVE_ENDING, "");
	const words = [COMPOUND_WORD, SIMPLE_WORD]
		.flatMap((pattern) => baseLabel.match(pattern) ?? [])
		.filter((word) => !STOP_WORDS.has(word) && !INITIAL.test(word));
	const names = words.filter((word) => !ROLE_WORDS.has(word));
	return [...new Set([foldedLabel, ...(names.length > 0 ? names : words)])];
}

function createWordSet(words: string): Set<string> {
	return new Set(words.trim().split(/\s+/));
}
