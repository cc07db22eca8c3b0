/**
 * A row-major matrix with one printable ASCII character for each value. Hermes stores such a
 * string at one byte a character, and rows are read from it without a decoding pass.
 */
export type QuantizedMatrix = { columnCount: number; scale: number; values: string };

/** A value is (character code - ZERO_CHAR_CODE) * scale. */
export const ZERO_CHAR_CODE = 79;

export function readMatrixRow(matrix: QuantizedMatrix, rowIndex: number): number[] {
	const { columnCount, scale, values } = matrix;
	const row: number[] = [];
	const endIndex = (rowIndex + 1) * columnCount;
	for (let index = rowIndex * columnCount; index < endIndex; index++) {
		row.push((values.charCodeAt(index) - ZERO_CHAR_CODE) * scale);
	}
	return row;
}

/** Adds factor * the row at rowIndex to target, in place, without allocating the row. */
export function addMatrixRow(
	target: number[],
	matrix: QuantizedMatrix,
	{ rowIndex, factor }: { rowIndex: number; factor: number },
): void {
	const { columnCount, scale, values } = matrix;
	const offset = rowIndex * columnCount;
	const step = factor * scale;
	for (let index = 0; index < columnCount; index++) {
		target[index] =
			(target[index] ?? 0) + (values.charCodeAt(offset + index) - ZERO_CHAR_CODE) * step;
	}
}

/** Maps each key of a newline-separated list to its row index. */
export function indexRowKeys(keys: string): Map<string, number> {
	const rowIndexByKey = new Map<string, number>();
	for (const key of keys.split("\n")) rowIndexByKey.set(key, rowIndexByKey.size);
	return rowIndexByKey;
}
