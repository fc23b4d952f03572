import initSqlJs, { type Database } from 'sql.js';
import type { DeviceControlStore } from '../dev/fakes/deviceControls';
import { createSqlJsConnection } from '../dev/fakes/sqlJsConnection';
import type { SqlDriver } from '../src/services/sqlDriver';

export interface MemorySqlDriver extends SqlDriver {
  /** The number of statements executed on all connections. */
  statementCount: number;
  listDatabaseNames(): string[];
  /** The database file. Throws inside a write transaction. */
  readDatabaseBytes(databaseName: string): Uint8Array;
  /** Replaces the file for connections that are opened later. */
  writeDatabaseBytes(databaseName: string, bytes: Uint8Array): void;
  /** Overwrites the file's header, for connections that are opened later. */
  corruptDatabase(databaseName: string): void;
}

function rollBackOpenTransaction(database: Database): void {
  try {
    database.run('ROLLBACK');
  } catch {
    // No transaction was open. sql.js offers no way to check beforehand.
  }
}

/**
 * Opening a database again without closing it simulates a process death: the
 * earlier connection's open transaction is rolled back.
 */
export async function createMemorySqlDriver(
  controls: DeviceControlStore,
): Promise<MemorySqlDriver> {
  const sqlJs = await initSqlJs();
  const databases = new Map<string, Database>();

  /** Avoids sql.js's journal files and locks, which JavaScript emulates slowly. */
  function createDatabase(): Database {
    return new sqlJs.Database().run(
      'PRAGMA journal_mode = MEMORY; PRAGMA locking_mode = EXCLUSIVE',
    );
  }

  const driver: MemorySqlDriver = {
    statementCount: 0,
    async open(databaseName) {
      const database = databases.get(databaseName) ?? createDatabase();
      databases.set(databaseName, database);
      rollBackOpenTransaction(database);
      return createSqlJsConnection(database, controls, {
        onStatement: () => driver.statementCount++,
        onClose: () => rollBackOpenTransaction(database),
      });
    },
    async remove(databaseName) {
      databases.get(databaseName)?.close();
      databases.delete(databaseName);
    },
    listDatabaseNames: () => [...databases.keys()],
    readDatabaseBytes(databaseName) {
      const database = databases.get(databaseName);
      if (!database) {
        throw new Error(`Database is absent: databaseName=${databaseName}`);
      }
      return database.export();
    },
    writeDatabaseBytes(databaseName, bytes) {
      databases.set(databaseName, new sqlJs.Database(new Uint8Array(bytes)));
    },
    corruptDatabase(databaseName) {
      const bytes = driver.readDatabaseBytes(databaseName);
      driver.writeDatabaseBytes(databaseName, bytes.fill(0xa5, 0, 100));
    },
  };
  return driver;
}
