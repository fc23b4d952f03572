import '../../../test/libraryFakes/setupNativeLibraries';
import {
  appendFile,
  getFSInfo,
  mkdir,
  writeFile,
} from '../../../test/libraryFakes/reactNativeFs';
import { nativeFileSystem } from './fileSystem';

const path = `${nativeFileSystem.cacheDirectory}/file.bin`;
const bytes = Uint8Array.of(0, 255, 128);

test('reads a range of written and appended bytes', async () => {
  await nativeFileSystem.writeBytes(path, bytes);
  await nativeFileSystem.appendBytes(path, Uint8Array.of(7, 8));

  expect(await nativeFileSystem.readBytes(path, 1, 3)).toEqual(
    Uint8Array.of(255, 128, 7),
  );
});

test('lists an absent directory as empty', async () => {
  expect(await nativeFileSystem.listDirectory(path)).toEqual([]);
});

test('reports no size for an absent file', async () => {
  expect(await nativeFileSystem.getFileSize(path)).toBeNull();
});

test('removes an absent path without an error', async () => {
  await expect(nativeFileSystem.remove(path)).resolves.toBeUndefined();
});

test('excludes a new directory from OS backups', async () => {
  await nativeFileSystem.createDirectory(nativeFileSystem.dataDirectory);

  expect(mkdir).toHaveBeenCalledWith(nativeFileSystem.dataDirectory, {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('has no trailing slash on the temporary directory', () => {
  expect(nativeFileSystem.temporaryDirectory).toMatch(/tmp$/);
});

test('maps ENOSPC to storageFull', async () => {
  appendFile.mockRejectedValueOnce(
    new Error('write failed: ENOSPC (No space left on device)'),
  );

  await expect(nativeFileSystem.appendBytes(path, bytes)).rejects.toMatchObject(
    { code: 'storageFull' },
  );
});

test('maps the ENOENT that iOS reports for a full disk to storageFull', async () => {
  writeFile.mockRejectedValueOnce({ code: 'ENOENT', message: 'ENOENT' });
  getFSInfo.mockResolvedValueOnce({ freeSpace: 4096 });

  await expect(nativeFileSystem.writeBytes(path, bytes)).rejects.toMatchObject({
    code: 'storageFull',
  });
});

test('keeps the error of a failed write when there is free space', async () => {
  await expect(
    nativeFileSystem.writeBytes(`${path}/child`, bytes),
  ).rejects.toMatchObject({ code: 'ENOENT' });
});
