import { backupDatabaseAsync, deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

async function importDatabase(file: File): Promise<void> {
  const sourceDatabase = await deserializeDatabaseAsync(new Uint8Array(await file.arrayBuffer()));
  const destDatabase = await openDatabaseAsync(file.name);
  await backupDatabaseAsync({ sourceDatabase, destDatabase });
  await Promise.all([sourceDatabase.closeAsync(), destDatabase.closeAsync()]);
}

/** Shows a file input that copies a SQLite file into the preview's storage, under the same name. */
export function showDatabaseImport(): void {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  input.addEventListener('change', async () => {
    for (const file of input.files ?? []) await importDatabase(file);
    input.replaceWith('Imported');
  });
  document.body.replaceChildren(input);
}
