import { rankIntents } from "@/src/rewrite/intent-ranking/rank-intents";
import { formatIntentReport } from "./training/intent-metrics";
import { readLabelledVents } from "./training/labelled-vents";

try {
	const [filePath] = process.argv.slice(2);
	if (!filePath) throw new Error("Usage: npm run evaluate -- FILE");
	const vents = readLabelledVents(filePath);
	if (vents.length === 0) throw new Error(`${filePath} has no rows`);
	console.log(formatIntentReport(vents.map((vent) => ({ ...vent, ...rankIntents(vent) }))));
} catch (error) {
	console.error(error instanceof Error ? error.message : error);
	process.exitCode = 1;
}
