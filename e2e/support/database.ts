import type { Page } from '@playwright/test';
import initSqlJs from 'sql.js';
import { restartApp } from './app';
import { readStoredFiles, replaceStoredFile, type StoredFile } from './files';

async function readDatabaseFile(page: Page): Promise<StoredFile> {
  const files = await readStoredFiles(page);
  return files.find(({ path }) => path.startsWith('/databases/'))!;
}

/** Overwrites the SQLite header, so that the next start cannot open the file. */
export async function corruptDatabase(page: Page): Promise<void> {
  const { path, bytes } = await readDatabaseFile(page);
  await replaceStoredFile(page, path, bytes.fill(0xa5, 0, 100));
}

/** Makes the rows that match the SQL `condition` undecryptable, and restarts the app. */
export async function corruptRows(
  page: Page,
  tableName: string,
  condition = 'TRUE',
): Promise<void> {
  const { path, bytes } = await readDatabaseFile(page);
  const database = new (await initSqlJs()).Database(bytes);
  database.run(`UPDATE ${tableName} SET payload = 'AAAA' WHERE ${condition}`);
  await replaceStoredFile(page, path, database.export());
  database.close();
  await restartApp(page);
}
