import { StorageOpenError } from '../domain/recovery';
import { createRowCipher } from '../encryption/rowCipher';
import type { Services } from '../services';
import type { SqlConnection } from '../services/sqlDriver';
import { Database } from './Database';
import {
  migrateDatabase,
  readSchemaVersion,
  SCHEMA_VERSION,
} from './migrations';

interface DatabaseOptions {
  name: string;
  deviceKey: Uint8Array;
  /** When false, an empty database means that its content was lost. */
  mayBeEmpty: boolean;
}

async function enableForeignKeys(connection: SqlConnection): Promise<void> {
  await connection.execute('PRAGMA foreign_keys = ON');
  const [row] = await connection.execute('PRAGMA foreign_keys');
  if (Number(row.foreign_keys) !== 1) {
    throw new Error('PRAGMA foreign_keys = ON had no effect');
  }
}

export async function openDatabase(
  services: Services,
  { name, deviceKey, mayBeEmpty }: DatabaseOptions,
): Promise<Database> {
  const connection = await services.sqlDriver.open(name);
  try {
    const version = await readSchemaVersion(connection);
    if (version > SCHEMA_VERSION) {
      throw new StorageOpenError(
        'newerVersion',
        `Schema version=${version} exceeds SCHEMA_VERSION=${SCHEMA_VERSION}`,
      );
    }
    if (version === 0 && !mayBeEmpty) {
      throw new StorageOpenError('databaseUnreadable', `${name} is empty`);
    }
    await migrateDatabase(connection, version);
    await enableForeignKeys(connection);
    return new Database(connection, await createRowCipher(services, deviceKey));
  } catch (error) {
    await connection.close();
    throw error;
  }
}
