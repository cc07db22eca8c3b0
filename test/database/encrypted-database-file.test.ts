import { randomBytes } from "node:crypto";
import { readFileSync } from "node:fs";
import { createNodeDatabaseFile, createNodeSqlCipherFile } from "@/scripts/node-database-file";
import type { DatabaseFile } from "@/src/database/database-file";
import { selectDraft, upsertDraft } from "@/src/database/draft-queries";
import { createEncryptedDatabaseFile } from "@/src/database/encrypted-database-file";
import { openDatabase } from "@/src/database/open-database";
import { createDatabasePath } from "@/test/support/create-test-services";
import { createMemorySecureStorage } from "@/test/support/memory-secure-storage";

const DRAFT_TEXT = "A private draft";

function generateKey() {
	return randomBytes(32).toString("hex");
}

function createTestFile(createFile = createNodeSqlCipherFile) {
	const filePath = createDatabasePath();
	const secureStorage = createMemorySecureStorage();
	const file = createEncryptedDatabaseFile(createFile(filePath), { secureStorage, generateKey });
	return { file, secureStorage, readBytes: () => readFileSync(filePath, "latin1") };
}

async function writeDraft(file: DatabaseFile) {
	const database = await openDatabase(file);
	await database.write((session) => upsertDraft(session, { text: DRAFT_TEXT }));
	await database.close();
}

async function readDraftText(file: DatabaseFile) {
	const database = await openDatabase(file);
	const { text } = await database.read(selectDraft);
	await database.close();
	return text;
}

test("the stored key opens the database again", async () => {
	const { file } = createTestFile();
	await writeDraft(file);
	expect(await readDraftText(file)).toBe(DRAFT_TEXT);
});

test("the file holds no plaintext", async () => {
	const { file, readBytes } = createTestFile();
	await writeDraft(file);
	expect(readBytes()).not.toContain(DRAFT_TEXT);
	expect(readBytes()).not.toContain("SQLite format");
});

test("a wrong key fails and leaves the file unchanged", async () => {
	const { file, secureStorage, readBytes } = createTestFile();
	await writeDraft(file);
	const initialBytes = readBytes();
	await secureStorage.setSecret("database-key", generateKey());
	await expect(openDatabase(file)).rejects.toMatchObject({ code: "SQLITE_NOTADB" });
	expect(readBytes()).toBe(initialBytes);
});

test("a missing key fails, and neither the file nor the key is replaced", async () => {
	const { file, secureStorage, readBytes } = createTestFile();
	await writeDraft(file);
	const initialBytes = readBytes();
	await secureStorage.deleteSecret("database-key");
	await expect(openDatabase(file)).rejects.toMatchObject({ code: "SQLITE_NOTADB" });
	expect(readBytes()).toBe(initialBytes);
	expect(await secureStorage.getSecret("database-key")).toBeNull();
});

test("a retry after getSecret rejects finds the data", async () => {
	const { file, secureStorage } = createTestFile();
	await writeDraft(file);
	jest.spyOn(secureStorage, "getSecret").mockRejectedValueOnce(new Error("getSecret failed"));
	await expect(openDatabase(file)).rejects.toThrow("getSecret failed");
	expect(await readDraftText(file)).toBe(DRAFT_TEXT);
});

test("nothing is written under a key that could not be stored", async () => {
	const { file, secureStorage, readBytes } = createTestFile();
	jest.spyOn(secureStorage, "setSecret").mockRejectedValueOnce(new Error("setSecret failed"));
	await expect(openDatabase(file)).rejects.toThrow("setSecret failed");
	expect(readBytes()).toBe("");
});

test("nothing is written if PRAGMA cipher_version returns no row", async () => {
	const { file, readBytes } = createTestFile(createNodeDatabaseFile);
	await expect(openDatabase(file)).rejects.toThrow("without SQLCipher");
	expect(readBytes()).toBe("");
});

test("deleting an unreadable file gives an empty database", async () => {
	const { file, secureStorage } = createTestFile();
	await writeDraft(file);
	await secureStorage.setSecret("database-key", generateKey());
	await file.delete();
	expect(await readDraftText(file)).toBe("");
});
