import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { FileSystem } from '../../src/services/fileSystem';
import type { SqlDriver } from '../../src/services/sqlDriver';
import type { DeviceControlStore } from '../fakes/deviceControls';
import { readWholeFile } from '../fakes/fileSystemLimits';
import { createSqlJsConnection } from '../fakes/sqlJsConnection';

const DATABASE_DIRECTORY = '/databases';

/** Runs sql.js in memory and saves the whole file after each commit. */
export async function createOpfsSqlDriver(
  fileSystem: FileSystem,
  controls: DeviceControlStore,
): Promise<SqlDriver> {
  const sqlJs = await initSqlJs({ locateFile: () => sqlWasmUrl });

  return {
    async open(databaseName) {
      const path = `${DATABASE_DIRECTORY}/${databaseName}`;
      await fileSystem.createDirectory(DATABASE_DIRECTORY);
      const isPresent = (await fileSystem.getFileSize(path)) !== null;
      const database = new sqlJs.Database(
        isPresent ? await readWholeFile(fileSystem, path) : null,
      );
      return createSqlJsConnection(database, controls, {
        onCommit: () => fileSystem.writeBytes(path, database.export()),
        onClose: () => database.close(),
      });
    },
    remove: databaseName =>
      fileSystem.remove(`${DATABASE_DIRECTORY}/${databaseName}`),
  };
}
