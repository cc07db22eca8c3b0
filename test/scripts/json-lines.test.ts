import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { z } from "zod";
import { readJsonLines, readJsonLinesDirectory } from "@/scripts/json-lines";

const rowSchema = z.object({ id: z.number() });
let directory = "";

beforeEach(() => {
	directory = mkdtempSync(join(tmpdir(), "json-lines-"));
});
afterEach(() => rmSync(directory, { recursive: true }));

function writeFixture(content, fileName = "rows.jsonl") {
	const filePath = join(directory, fileName);
	writeFileSync(filePath, content);
	return filePath;
}

test("reads a file with a BOM, CRLF and blank lines", () => {
	const filePath = writeFixture('\uFEFF{"id":1}\r\n\r\n{"id":2}\r\n');

	expect(readJsonLines(filePath, rowSchema)).toEqual([{ id: 1 }, { id: 2 }]);
});

test("names the line of invalid JSON without quoting it", () => {
	const filePath = writeFixture('{"id":1}\n\nprivate text');

	expect(() => readJsonLines(filePath, rowSchema)).toThrow(
		new Error(`${filePath}, line 3: invalid JSON`),
	);
});

test("names the line and the field that violate the schema", () => {
	const filePath = writeFixture('{"id":"1"}');

	expect(() => readJsonLines(filePath, rowSchema)).toThrow(/line 1: .*at id/s);
});

test("reads only the .jsonl files of a directory, in file name order", () => {
	writeFixture('{"id":2}', "b.jsonl");
	writeFixture('{"id":1}', "a.jsonl");
	writeFixture("notes", "README.md");

	expect(readJsonLinesDirectory(directory, rowSchema)).toEqual([{ id: 1 }, { id: 2 }]);
});
