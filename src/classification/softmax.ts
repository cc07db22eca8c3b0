export function computeSoftmax(logits: number[]): number[] {
	const maxLogit = Math.max(...logits);
	const exponentials = logits.map((logit) => Math.exp(logit - maxLogit));
	const sum = exponentials.reduce((total, value) => total + value, 0);
	return exponentials.map((value) => value / sum);
}
