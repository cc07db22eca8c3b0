// Collects drizzle-kit's SQL files into one JSON module that Metro, Jest and Node can all import.
import { writeFileSync } from "node:fs";
import { readMigrationFiles } from "drizzle-orm/migrator";

const migrations = readMigrationFiles({ migrationsFolder: "src/database/migrations" });
const statementsByVersion = migrations.map((migration) => migration.sql);

writeFileSync(
	"src/database/migrations.generated.json",
	`${JSON.stringify(statementsByVersion, null, "\t")}\n`,
);
