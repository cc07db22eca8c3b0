export function countOccurrences(terms: string[]): Map<string, number> {
	const countByTerm = new Map<string, number>();
	for (const term of terms) countByTerm.set(term, (countByTerm.get(term) ?? 0) + 1);
	return countByTerm;
}
