import { type QuantizedMatrix, ZERO_CHAR_CODE } from "@/src/classification/quantized-matrix";

/** ZERO_CHAR_CODE ± MAX_LEVEL spans the printable ASCII range. */
const MAX_LEVEL = 47;

export function quantizeMatrix(rows: number[][]): QuantizedMatrix {
	const values = rows.flat();
	const maxMagnitude = values.reduce((max, value) => Math.max(max, Math.abs(value)), 0);
	const scale = maxMagnitude / MAX_LEVEL || 1;
	return {
		columnCount: rows[0]?.length ?? 0,
		scale,
		values: values
			.map((value) => String.fromCharCode(ZERO_CHAR_CODE + Math.round(value / scale)))
			.join(""),
	};
}
