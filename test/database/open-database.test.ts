import { readFileSync, writeFileSync } from "node:fs";
import { inspect } from "node:util";
import { sql } from "drizzle-orm";
import { createNodeDatabaseFile } from "@/scripts/node-database-file";
import { selectDraft, upsertDraft } from "@/src/database/draft-queries";
import { type Database, openDatabase } from "@/src/database/open-database";
import type { Draft } from "@/src/domain/draft";
import { createDatabasePath } from "@/test/support/create-test-services";

let database: Database;

beforeEach(async () => {
	database = await openDatabase(createNodeDatabaseFile(createDatabasePath()));
});

afterEach(() => database.close());

function writeDraft(changes: Partial<Draft>) {
	return database.write((session) => upsertDraft(session, changes));
}

test("a failed transaction rolls back its own writes and not a concurrent one", async () => {
	const failedWrite = database.write(async (session) => {
		await upsertDraft(session, { text: "rolled back" });
		throw new Error("task failed");
	});
	await Promise.allSettled([failedWrite, writeDraft({ label: "committed" })]);
	expect(await database.read(selectDraft)).toMatchObject({ text: "", label: "committed" });
});

test("foreign keys are enforced", async () => {
	await expect(writeDraft({ ventId: "missing" })).rejects.toThrow("FOREIGN KEY");
});

test("a query error holds no parameter in any property", async () => {
	const error = await writeDraft({ text: "confidential", ventId: "missing" }).catch(
		(reason) => reason,
	);
	expect(error).toBeInstanceOf(Error);
	expect(inspect(error, { depth: null, showHidden: true })).not.toContain("confidential");
});

test("a write to a full disk rejects and keeps the stored data", async () => {
	await writeDraft({ text: "stored" });
	await database.read((session) => session.run(sql`PRAGMA max_page_count = 1`));
	await expect(writeDraft({ text: "a".repeat(100_000) })).rejects.toThrow("disk is full");
	expect((await database.read(selectDraft)).text).toBe("stored");
});

test("a corrupt file is refused and left unchanged", async () => {
	const filePath = createDatabasePath();
	const corruptBytes = "corrupt".repeat(1000);
	writeFileSync(filePath, corruptBytes);
	await expect(openDatabase(createNodeDatabaseFile(filePath))).rejects.toMatchObject({
		code: "SQLITE_NOTADB",
	});
	expect(readFileSync(filePath, "latin1")).toBe(corruptBytes);
});
