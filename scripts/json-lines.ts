import { readFileSync } from "node:fs";
import { z } from "zod";

/** Reads one row from each non-blank line. An error names the line and never quotes its text. */
export function readJsonLines<Row>(filePath: string, rowSchema: z.ZodType<Row>): Row[] {
	return readFileSync(filePath, "utf8")
		.split("\n")
		.flatMap((line, index) => {
			// trim also removes a BOM and the CR of a CRLF.
			const json = line.trim();
			return json === "" ? [] : [parseRow(json, rowSchema, `${filePath}, line ${index + 1}`)];
		});
}

function parseRow<Row>(json: string, rowSchema: z.ZodType<Row>, location: string): Row {
	try {
		return rowSchema.parse(JSON.parse(json));
	} catch (error) {
		const reason = error instanceof z.ZodError ? z.prettifyError(error) : "invalid JSON";
		throw new Error(`${location}: ${reason}`);
	}
}
