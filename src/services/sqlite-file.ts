import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";
import type { DatabaseFile } from "@/src/database/database-file";

export function createSqliteFile(fileName: string): DatabaseFile {
	return {
		async open() {
			const database = await openDatabaseAsync(fileName, { useNewConnection: true });
			return {
				async execute(statement, parameters = []) {
					const preparedStatement = await database.prepareAsync(statement);
					try {
						const result = await preparedStatement.executeForRawResultAsync(parameters);
						return await result.getAllAsync();
					} finally {
						await preparedStatement.finalizeAsync();
					}
				},
				close: () => database.closeAsync(),
			};
		},
		delete: () => deleteDatabaseAsync(fileName),
	};
}
