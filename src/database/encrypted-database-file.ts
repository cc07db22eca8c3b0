import type { SecureStorage } from "@/src/services/secure-storage";
import { type DatabaseFile, openConnection, type SqlConnection } from "./database-file";

type EncryptionOptions = {
	secureStorage: SecureStorage;
	/** Returns 64 random hexadecimal digits. */
	generateKey: () => string;
};

/** Wraps file so that every connection is keyed with SQLCipher. */
export function createEncryptedDatabaseFile(
	file: DatabaseFile,
	{ secureStorage, generateKey }: EncryptionOptions,
): DatabaseFile {
	async function applyKey(connection: SqlConnection): Promise<void> {
		const storedKey = await secureStorage.getSecret("database-key");
		const key = storedKey ?? generateKey();
		await connection.execute(`PRAGMA key = "x'${key}'"`);

		const cipherVersionRows = await connection.execute("PRAGMA cipher_version");
		if (cipherVersionRows.length === 0) {
			throw new Error("PRAGMA cipher_version returned no row: SQLite was built without SQLCipher");
		}
		// PRAGMA key accepts any key. This read fails on a wrong one, before a new key is stored.
		await connection.execute("SELECT count(*) FROM sqlite_master");
		if (storedKey === null) await secureStorage.setSecret("database-key", key);
	}

	return {
		open: () => openConnection(file, applyKey),
		async delete() {
			await file.delete();
			await secureStorage.deleteSecret("database-key");
		},
	};
}
