import { indexRowKeys, readMatrixRow } from "./quantized-matrix";
import table from "./word-vectors.generated.json";

export const WORD_VECTOR_LENGTH: number = table.vectors.columnCount;

let rowIndexByWord: Map<string, number> | undefined;

/** Returns the GloVe vector of a token, or null if the pruned table lacks it. */
export function findWordVector(word: string): number[] | null {
	rowIndexByWord ??= indexRowKeys(table.words);
	const rowIndex = rowIndexByWord.get(word);
	return rowIndex === undefined ? null : readMatrixRow(table.vectors, rowIndex);
}
