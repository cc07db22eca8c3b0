import { indexRowKeys, readMatrixRow } from "./quantized-matrix";
import table from "./word-vectors.generated.json";

let rowIndexByStem: Map<string, number> | undefined;

export function hasWordVector(stem: string): boolean {
	return findRowIndex(stem) !== undefined;
}

/**
 * Returns the GloVe vector of stem, or null if the pruned table lacks it. The vector's norm is the
 * stem's inverse document frequency: near 0 for "the", and 1 for a rare word.
 */
export function findWordVector(stem: string): number[] | null {
	const rowIndex = findRowIndex(stem);
	return rowIndex === undefined ? null : readMatrixRow(table.vectors, rowIndex);
}

function findRowIndex(stem: string): number | undefined {
	rowIndexByStem ??= indexRowKeys(table.stems);
	return rowIndexByStem.get(stem);
}
