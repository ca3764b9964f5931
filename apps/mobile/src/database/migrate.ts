import type { DatabaseConnection } from '@/platform/databaseConnection';
import migrations from './migrations/statements.json';

/** Applies the migrations that the file lacks. SQLite's `user_version` counts the applied ones. */
export function migrateDatabase(connection: DatabaseConnection): Promise<void> {
  return connection.runTransaction(async (execute) => {
    const rows = await execute('PRAGMA user_version', []);
    const appliedCount = Number(rows[0]?.[0]);
    if (appliedCount >= migrations.length) return;

    for (const statement of migrations.slice(appliedCount).flat()) {
      await execute(statement, []);
    }
    await execute(`PRAGMA user_version = ${migrations.length}`, []);
  });
}
