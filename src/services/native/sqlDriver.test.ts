import { selectAndroid } from '../../../test/libraryFakes/setupNativeLibraries';
import fs from 'node:fs';
import { NativeModules } from 'react-native';
import {
  DocumentDirectoryPath,
  LibraryDirectoryPath,
} from '../../../test/libraryFakes/reactNativeFs';
import { nativeSqlDriver } from './sqlDriver';

// Only the native module is faked: the library's patched JavaScript runs.
const nativeModule = {
  open: jest.fn((_options, onSuccess, _onError) => onSuccess()),
  close: jest.fn((_options, onSuccess) => onSuccess()),
  backgroundExecuteSqlBatch: jest.fn(),
};
NativeModules.SQLite = nativeModule;

const SUCCESS = { type: 'success', result: {} };
let databaseCount = 0;

function openDatabase() {
  databaseCount += 1;
  return nativeSqlDriver.open(`test-${databaseCount}.db`);
}

/** The library sends `SELECT 1` ahead of each statement. */
function stubBatchResults(probeResult: object, statementResult: object) {
  nativeModule.backgroundExecuteSqlBatch.mockImplementationOnce(
    (_options, onSuccess) => onSuccess([probeResult, statementResult]),
  );
}

test('resolves to the rows of a statement', async () => {
  const connection = await openDatabase();
  stubBatchResults(SUCCESS, { type: 'success', result: { rows: [{ id: 1 }] } });

  expect(await connection.execute('SELECT id FROM a')).toEqual([{ id: 1 }]);
});

test('rejects when opening fails', async () => {
  nativeModule.open.mockImplementationOnce((_options, _onSuccess, onError) =>
    onError('corrupt'),
  );

  await expect(openDatabase()).rejects.toThrow('Could not open database');
});

test('maps SQLITE_FULL to storageFull', async () => {
  const connection = await openDatabase();
  stubBatchResults(SUCCESS, {
    type: 'error',
    result: { message: 'database or disk is full (code 13)' },
  });

  await expect(connection.execute('COMMIT')).rejects.toMatchObject({
    code: 'storageFull',
  });
});

test('rejects when the statement that the library prepends fails', async () => {
  const connection = await openDatabase();
  stubBatchResults(
    { type: 'error', result: { message: 'I/O error' } },
    SUCCESS,
  );

  await expect(connection.execute('SELECT 2')).rejects.toThrow('I/O error');
});

test('rejects a failed batch and runs the next statement', async () => {
  const connection = await openDatabase();
  nativeModule.backgroundExecuteSqlBatch.mockImplementationOnce(
    (_options, _onSuccess, onError) => onError('database has been closed'),
  );
  stubBatchResults(SUCCESS, SUCCESS);

  await expect(connection.execute('SELECT 2')).rejects.toThrow('closed');
  await expect(connection.execute('SELECT 3')).resolves.toEqual([]);
});

test('rejects a statement after close', async () => {
  const connection = await openDatabase();
  await connection.close();

  await expect(connection.execute('SELECT 2')).rejects.toThrow('is closed');
});

test.each([
  ['ios', `${LibraryDirectoryPath}/LocalDatabase`],
  ['android', DocumentDirectoryPath.replace('/files', '/databases')],
])(
  'removes a database with its journals on %s',
  async (platform, directory) => {
    if (platform === 'android') {
      selectAndroid();
    }
    fs.mkdirSync(directory, { recursive: true });
    for (const name of ['a.db', 'a.db-wal', 'a.db-shm', 'b.db']) {
      fs.writeFileSync(`${directory}/${name}`, '');
    }

    await nativeSqlDriver.remove('a.db');

    expect(fs.readdirSync(directory)).toEqual(['b.db']);
  },
);
