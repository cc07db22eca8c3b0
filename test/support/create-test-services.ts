import { randomUUID } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createStore } from "zustand/vanilla";
import { createFakeServices } from "@/dev/fakes/fake-services";
import { type FakeState, INITIAL_FAKE_STATE } from "@/dev/fakes/fake-state";
import { createNodeDatabaseFile } from "@/scripts/node-database-file";
import { type DatabaseFile, openConnection } from "@/src/database/database-file";
import type { Services } from "@/src/services/services";
import { createMemoryFiles } from "./memory-files";
import { createMemorySecureStorage } from "./memory-secure-storage";

const temporaryDirectory = mkdtempSync(join(tmpdir(), "leeway-test-"));

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

export function createDatabasePath() {
	return join(temporaryDirectory, `${randomUUID()}.db`);
}

/** Skips fsync, which only guards against a power loss and would dominate a test's duration. */
function createUnsyncedDatabaseFile(databasePath: string): DatabaseFile {
	const file = createNodeDatabaseFile(databasePath);
	return {
		...file,
		open: () =>
			openConnection(file, async (connection) => {
				await connection.execute("PRAGMA synchronous = OFF");
			}),
	};
}

/** Simulates one device. Opening its services a second time is a restart of the app. */
export function createTestServices(initialState: Partial<FakeState> = {}) {
	const store = createStore<FakeState>(() => ({ ...INITIAL_FAKE_STATE, ...initialState }));
	const databasePath = createDatabasePath();
	const files = createMemoryFiles();
	const services: Services = {
		...createFakeServices(store),
		databaseFile: createUnsyncedDatabaseFile(databasePath),
		files,
		secureStorage: createMemorySecureStorage(),
		generateId: randomUUID,
		getRegion: () => "US",
	};
	return { services, store, files, databasePath };
}
