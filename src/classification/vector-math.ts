export function sumValues(values: number[]): number {
	return values.reduce((total, value) => total + value, 0);
}

/** Adds factor * vector to target, in place. */
export function addScaledVector(target: number[], vector: number[], factor: number): void {
	for (let index = 0; index < vector.length; index++) {
		target[index] = (target[index] ?? 0) + factor * (vector[index] ?? 0);
	}
}

export function sumVectors(vectors: number[][]): number[] {
	const sum = vectors[0]?.map(() => 0) ?? [];
	for (const vector of vectors) addScaledVector(sum, vector, 1);
	return sum;
}

/** Returns the multiple of vector whose Euclidean norm is norm. A zero vector stays zero. */
export function scaleToNorm(vector: number[], norm: number): number[] {
	const factor = norm / (Math.hypot(...vector) || 1);
	return vector.map((value) => value * factor);
}

export function computeSoftmax(logits: number[]): number[] {
	const maxLogit = Math.max(...logits);
	const exponentials = logits.map((logit) => Math.exp(logit - maxLogit));
	const sum = sumValues(exponentials);
	return exponentials.map((value) => value / sum);
}
