import { quantizeMatrix } from "@/scripts/training/quantize-matrix";
import { readMatrixRow } from "@/src/classification/quantized-matrix";

const matrix = quantizeMatrix([
	[1, -1],
	[0.25, 0],
]);

test("a row reads back within the quantization error", () => {
	expect(readMatrixRow(matrix, 1)).toEqual([expect.closeTo(0.25, 1), 0]);
});

test("the extreme values are printable ASCII", () => {
	expect(matrix.values).toMatch(/^[ -~]{4}$/);
});

test("a matrix of zeros reads back as zeros", () => {
	expect(readMatrixRow(quantizeMatrix([[0, 0]]), 0)).toEqual([0, 0]);
});
