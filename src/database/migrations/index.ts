import type { SqlConnection } from '../../services/sqlDriver';
import { runInTransaction } from '../runInTransaction';
import { initialSchema } from './001-initialSchema';

/** The statements that lead to version `index + 1`. Released ones are fixed. */
const MIGRATIONS: string[][] = [initialSchema];

export const SCHEMA_VERSION = MIGRATIONS.length;

/** 0 for an empty database. */
export async function readSchemaVersion(
  connection: SqlConnection,
): Promise<number> {
  const [row] = await connection.execute('PRAGMA user_version');
  return Number(row.user_version);
}

/** Each migration commits together with its version number. */
export async function migrateDatabase(
  connection: SqlConnection,
  storedVersion: number,
): Promise<void> {
  for (let version = storedVersion; version < SCHEMA_VERSION; version += 1) {
    await runInTransaction(connection, async () => {
      for (const statement of MIGRATIONS[version]) {
        await connection.execute(statement);
      }
      await connection.execute(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
