import '../../../test/libraryFakes/setupNativeLibraries';
import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import { nativeFileExporter } from './fileExporter';
import { nativeFileSystem } from './fileSystem';
import { nativeShareSheet } from './shareSheet';

jest.mock('@react-native-documents/picker', () => ({
  saveDocuments: jest.fn(async () => [{ error: null }]),
}));
jest.mock('react-native-blob-util', () => ({
  fs: { cp: require('node:fs/promises').copyFile },
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const { saveDocuments } = jest.requireMock('@react-native-documents/picker');
const Share = jest.requireMock('react-native-share');
const { cacheDirectory } = nativeFileSystem;
const FILE_NAME = 'Panel #2 100%.pdf';
const file = {
  path: `${cacheDirectory}/${FILE_NAME}`,
  mimeType: 'application/pdf',
};

beforeEach(() => fs.writeFileSync(file.path, 'approved'));

test('exports the bytes that the PDF had when the dialog opened', async () => {
  let exportedText;
  saveDocuments.mockImplementationOnce(
    async ({ sourceUris }: { sourceUris: string[] }) => {
      fs.rmSync(file.path);
      exportedText = fs.readFileSync(fileURLToPath(sourceUris[0]), 'utf8');
      return [{ error: null }];
    },
  );

  expect(await nativeFileExporter.exportFile(file)).toBe('saved');
  expect(exportedText).toBe('approved');
});

test('exports a backup without moving or duplicating it', async () => {
  await nativeFileExporter.exportFile({
    path: '/cache/a.findmark',
    mimeType: 'application/octet-stream',
  });

  expect(saveDocuments).toHaveBeenCalledWith({
    sourceUris: ['file:///cache/a.findmark'],
    fileName: 'a.findmark',
    mimeType: 'application/octet-stream',
    copy: true,
  });
});

test('leaves only the source after a cancelled export', async () => {
  saveDocuments.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

  expect(await nativeFileExporter.exportFile(file)).toBe('cancelled');
  expect(fs.readdirSync(cacheDirectory)).toEqual([FILE_NAME]);
});

test.each([
  ['Permission denial', 'exportFailed'],
  ['write failed: ENOSPC', 'storageFull'],
])('rejects a result with the error "%s" as %s', async (error, code) => {
  saveDocuments.mockResolvedValueOnce([{ error }]);

  await expect(nativeFileExporter.exportFile(file)).rejects.toMatchObject({
    code,
  });
});

test('shares an escaped file URI and tolerates a cancel', async () => {
  await nativeShareSheet.shareFile(file);

  expect(Share.open).toHaveBeenCalledWith({
    url: `file://${cacheDirectory}/Panel%20%232%20100%25.pdf`,
    type: 'application/pdf',
    failOnCancel: false,
  });
});
