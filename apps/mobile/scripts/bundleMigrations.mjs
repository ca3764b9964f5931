// Metro cannot import .sql files, so the app reads drizzle-kit's migrations from one JSON file.
import { writeFileSync } from 'node:fs';

import { readMigrationFiles } from 'drizzle-orm/migrator';

const migrationsDirectory = process.argv[2] ?? 'src/database/migrations';
const migrations = readMigrationFiles({ migrationsFolder: migrationsDirectory }).map((migration) =>
  migration.sql.map((statement) => statement.trim()),
);

writeFileSync(`${migrationsDirectory}/statements.json`, `${JSON.stringify(migrations, null, 2)}\n`);
