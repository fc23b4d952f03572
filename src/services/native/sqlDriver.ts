import {
  DocumentDirectoryPath,
  LibraryDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import SQLite, { type SQLiteDatabase } from 'react-native-sqlite-storage';
import { AppError } from '../../domain/errors';
import type { SqlConnection, SqlDriver } from '../sqlDriver';
import { nativeFileSystem } from './fileSystem';
import { getErrorMessage, isDiskFullError } from './nativeErrors';

/** Journals come first: a leftover one would be replayed into a new database. */
const FILE_SUFFIXES = ['-journal', '-wal', '-shm', ''];

/** Where the library's `default` location is. */
function getDatabaseDirectory(): string {
  return Platform.OS === 'ios'
    ? `${LibraryDirectoryPath}/LocalDatabase`
    : DocumentDirectoryPath.replace(/files$/, 'databases');
}

function toSqlError(error: unknown): Error {
  const message = getErrorMessage(error);
  return isDiskFullError(error)
    ? new AppError('storageFull', message)
    : new Error(message);
}

function createConnection(database: SQLiteDatabase): SqlConnection {
  let isClosed = false;
  return {
    async execute(sql, parameters = []) {
      // The library would queue the statement until the database is reopened.
      if (isClosed) {
        throw new Error(`Database ${database.dbname} is closed`);
      }
      try {
        const [result] = await database.executeSql(sql, parameters);
        return result.rows.raw();
      } catch (error) {
        throw toSqlError(error);
      }
    },

    async close() {
      await database.close();
      isClosed = true;
    },
  };
}

export const nativeSqlDriver: SqlDriver = {
  open(databaseName) {
    SQLite.enablePromise(true);
    // The promise that openDatabase returns resolves even when opening fails.
    return new Promise((resolve, reject) => {
      SQLite.openDatabase(
        { name: databaseName, location: 'default' },
        database => resolve(createConnection(database)),
        error => reject(toSqlError(error)),
      );
    });
  },

  // deleteDatabase leaves the journals on iOS and fails for an absent file.
  async remove(databaseName) {
    const path = `${getDatabaseDirectory()}/${databaseName}`;
    for (const suffix of FILE_SUFFIXES) {
      await nativeFileSystem.remove(path + suffix);
    }
  },
};
