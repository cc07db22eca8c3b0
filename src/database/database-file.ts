export type SqlParameter = string | number | null;

export interface SqlConnection {
	/** Runs one statement and returns its rows as arrays of column values. */
	execute(statement: string, parameters?: SqlParameter[]): Promise<unknown[][]>;
	close(): Promise<void>;
}

export interface DatabaseFile {
	/** Creates the file if it does not exist. */
	open(): Promise<SqlConnection>;
	/** Requires every connection to be closed. */
	delete(): Promise<void>;
}

/** Opens file and runs initialize on the connection, closing it if initialize rejects. */
export async function openConnection(
	file: DatabaseFile,
	initialize: (connection: SqlConnection) => Promise<void>,
): Promise<SqlConnection> {
	const connection = await file.open();
	try {
		await initialize(connection);
		return connection;
	} catch (error) {
		await connection.close();
		throw error;
	}
}
