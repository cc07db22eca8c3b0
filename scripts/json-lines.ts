import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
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

/** Reads every .jsonl file of directory, in file name order. */
export function readJsonLinesDirectory<Row>(directory: string, rowSchema: z.ZodType<Row>): Row[] {
	return readdirSync(directory)
		.filter((fileName) => fileName.endsWith(".jsonl"))
		.sort()
		.flatMap((fileName) => readJsonLines(join(directory, fileName), rowSchema));
}

function parseRow<Row>(json: string, rowSchema: z.ZodType<Row>, location: string): Row {
	try {
		return rowSchema.parse(JSON.parse(json));
	} catch (error) {
		const reason = error instanceof z.ZodError ? z.prettifyError(error) : "invalid JSON";
		throw new Error(`${location}: ${reason}`);
	}
}
