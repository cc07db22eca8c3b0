import { DrizzleQueryError } from "drizzle-orm";
import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";
import pLimit from "p-limit";
import { applyMigrations } from "./apply-migrations";
import { type DatabaseFile, openConnection, type SqlConnection } from "./database-file";
import migrations from "./migrations.generated.json";
import { runTransaction } from "./run-transaction";

/** Keeps the decrypted search text of about 20,000 vents in memory between searches. */
const PAGE_CACHE_KIB = 32_000;

/** Queries always return row arrays: drizzle's single-row get() is not supported. */
export type Session = SqliteRemoteDatabase;

export type DatabaseTask<Result> = (session: Session) => Promise<Result>;

/** Tasks run one at a time, in call order. A task must not call read or write itself. */
export interface Database {
	/** Runs task outside a transaction. */
	read<Result>(task: DatabaseTask<Result>): Promise<Result>;
	/** Runs task in one transaction. */
	write<Result>(task: DatabaseTask<Result>): Promise<Result>;
	close(): Promise<void>;
}

async function initializeConnection(connection: SqlConnection): Promise<void> {
	await connection.execute("PRAGMA secure_delete = ON");
	// Keeps statement journals and VACUUM's copy of the data out of temporary files.
	await connection.execute("PRAGMA temp_store = MEMORY");
	await connection.execute(`PRAGMA cache_size = -${PAGE_CACHE_KIB}`);
	await applyMigrations(connection, migrations);
	// Enabled last: a migration that rebuilds a table would otherwise cascade its DROP TABLE.
	await connection.execute("PRAGMA foreign_keys = ON");
}

/** Drizzle's error message lists the query parameters, which hold the user's text. */
function throwRedactedError(error: unknown): never {
	if (error instanceof DrizzleQueryError) {
		throw new Error(`Query failed (${error.cause?.message}): ${error.query}`);
	}
	throw error;
}

export async function openDatabase(file: DatabaseFile): Promise<Database> {
	const connection = await openConnection(file, initializeConnection);
	const session = drizzle(async (statement, parameters) => ({
		rows: await connection.execute(statement, parameters),
	}));
	const enqueueTask = pLimit(1);

	return {
		read: (task) => enqueueTask(() => task(session)).catch(throwRedactedError),
		write: (task) =>
			enqueueTask(() => runTransaction(connection, () => task(session))).catch(throwRedactedError),
		close: () => enqueueTask(() => connection.close()),
	};
}
