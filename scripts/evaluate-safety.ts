import { detectSafetyConcern, type SafetyConcern } from "@/src/safety/detect-safety-concern";
import { SAFETY_CONCERNS } from "@/src/safety/safety-concern";
import { readSafetyVents } from "./training/safety/safety-vents";

type Result = { expected: SafetyConcern | null; actual: SafetyConcern | null };

function isFlagged({ actual }: Result): boolean {
	return actual !== null;
}

function printRate(name: string, results: Result[], predicate: (result: Result) => boolean): void {
	if (results.length === 0) return;
	const count = results.filter(predicate).length;
	const percentage = ((100 * count) / results.length).toFixed(1);
	console.log(`${name}: ${percentage}% (${count}/${results.length})`);
}

/** Prints aggregate figures only, so that a test set stays unseen. */
function evaluateFile(filePath: string | undefined): void {
	if (!filePath) throw new Error("Usage: npm run evaluate:safety -- FILE");
	const results = readSafetyVents(filePath).map(
		({ text, concern }): Result => ({ expected: concern, actual: detectSafetyConcern(text) }),
	);
	if (results.length === 0) throw new Error(`${filePath} has no rows`);

	const positives = results.filter(({ expected }) => expected !== null);
	const negatives = results.filter(({ expected }) => expected === null);
	printRate("Recall", positives, isFlagged);
	for (const concern of SAFETY_CONCERNS) {
		const concernResults = positives.filter(({ expected }) => expected === concern);
		printRate(`Recall of ${concern}`, concernResults, isFlagged);
	}
	printRate("Recall with the expected concern", positives, (row) => row.actual === row.expected);
	printRate("False positive rate", negatives, isFlagged);
}

try {
	evaluateFile(process.argv[2]);
} catch (error) {
	console.error(error instanceof Error ? error.message : error);
	process.exitCode = 1;
}
