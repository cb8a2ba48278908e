// Drizzle's migrator reads files with node:fs, so the app imports the statements as JSON instead.
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { writeFileSync } from 'node:fs';

const migrationsFolder = 'src/database/migrations';
const migrations = readMigrationFiles({ migrationsFolder }).map(({ sql }) =>
  sql.map((statement) => statement.trim()),
);
writeFileSync(`${migrationsFolder}/bundle.json`, `${JSON.stringify(migrations, null, 2)}\n`);
