import { selectAndroid } from '../../../test/libraryFakes/setupNativeLibraries';
import fs from 'node:fs';
import { nativeDocumentPicker } from './documentPicker';
import { nativeFileSystem } from './fileSystem';
import { nativeImageConverter } from './imageConverter';
import { nativePhotoPicker } from './photoPicker';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  types: { images: 'image/*', allFiles: '*/*' },
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));
jest.mock('react-native-nitro-image', () => ({
  Images: { loadFromFileAsync: jest.fn() },
}));

const { launchImageLibrary } = jest.requireMock('react-native-image-picker');
const { pick, keepLocalCopy } = jest.requireMock(
  '@react-native-documents/picker',
);
const { Images } = jest.requireMock('react-native-nitro-image');
const { cacheDirectory } = nativeFileSystem;

function stubLocalCopy() {
  fs.mkdirSync(`${cacheDirectory}/a b`);
  fs.writeFileSync(`${cacheDirectory}/a b/import.bin`, 'content');
  keepLocalCopy.mockResolvedValueOnce([
    {
      status: 'success',
      localUri: `file://${cacheDirectory}/a%20b/import.bin`,
    },
  ]);
}

describe('photo picker', () => {
  test('does not open with a limit of 0, which the library reads as no limit', async () => {
    expect(await nativePhotoPicker.pickPhotos(0)).toEqual([]);
    expect(launchImageLibrary).not.toHaveBeenCalled();
  });

  test('resolves to no files when cancelled', async () => {
    launchImageLibrary.mockResolvedValueOnce({ didCancel: true });

    expect(await nativePhotoPicker.pickPhotos(3)).toEqual([]);
  });

  test('reports a failed load in its own position', async () => {
    launchImageLibrary.mockResolvedValueOnce({
      assets: [{ fileName: 'cloud' }, { fileName: 'b', uri: 'file:///b.jpg' }],
    });

    expect(await nativePhotoPicker.pickPhotos(3)).toMatchObject([
      { name: 'cloud', path: null },
      { name: 'b', path: '/b.jpg' },
    ]);
  });

  test('rejects when the library resolves with an error code', async () => {
    launchImageLibrary.mockResolvedValueOnce({ errorCode: 'others' });

    await expect(nativePhotoPicker.pickPhotos(3)).rejects.toMatchObject({
      code: 'fileUnavailable',
    });
  });
});

describe('document picker', () => {
  const document = { uri: 'content://1', name: 'panel.jpg' };

  test('resolves to null when cancelled', async () => {
    pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

    expect(await nativeDocumentPicker.pickFile()).toBeNull();
  });

  test('decodes the URI of the local copy', async () => {
    pick.mockResolvedValueOnce([document]);
    stubLocalCopy();

    expect(await nativeDocumentPicker.pickFile()).toMatchObject({
      name: 'panel.jpg',
      path: `${cacheDirectory}/a b/import.bin`,
    });
  });

  test('releases the copy together with its directory', async () => {
    pick.mockResolvedValueOnce([document]);
    stubLocalCopy();

    await (await nativeDocumentPicker.pickFile())?.release();

    expect(fs.readdirSync(cacheDirectory)).toEqual([]);
  });

  test('reports a failed copy without a path', async () => {
    pick.mockResolvedValueOnce([document]);
    keepLocalCopy.mockResolvedValueOnce([
      { status: 'error', copyError: 'No data was copied' },
    ]);

    expect(await nativeDocumentPicker.pickImages()).toMatchObject([
      { name: 'panel.jpg', path: null },
    ]);
  });

  test('deletes the earlier copies when the disk fills up', async () => {
    pick.mockResolvedValueOnce([document, document]);
    stubLocalCopy();
    keepLocalCopy.mockResolvedValueOnce([
      { status: 'error', copyError: 'ENOSPC' },
    ]);

    await expect(nativeDocumentPicker.pickImages()).rejects.toMatchObject({
      code: 'storageFull',
    });
    expect(fs.readdirSync(cacheDirectory)).toEqual([]);
  });
});

describe('HEIC converter', () => {
  test('scales to 4096 px and disposes both images', async () => {
    const scaled = {
      toEncodedImageDataAsync: async () => ({
        buffer: Uint8Array.of(1).buffer,
      }),
      dispose: jest.fn(),
    };
    const source = {
      width: 8192,
      height: 6144,
      resizeAsync: jest.fn(async () => scaled),
      dispose: jest.fn(),
    };
    Images.loadFromFileAsync.mockResolvedValueOnce(source);

    expect(await nativeImageConverter.convertHeicToJpeg('/a')).toEqual(
      Uint8Array.of(1),
    );
    expect(source.resizeAsync).toHaveBeenCalledWith(4096, 3072);
    expect(source.dispose).toHaveBeenCalled();
    expect(scaled.dispose).toHaveBeenCalled();
  });

  test.each([
    [27, 'heicUnsupported'],
    [28, 'imageCorrupt'],
  ])('reports a failed decode on API %i as %s', async (apiLevel, code) => {
    selectAndroid(apiLevel);
    Images.loadFromFileAsync.mockRejectedValueOnce(new Error('Failed to load'));

    await expect(
      nativeImageConverter.convertHeicToJpeg('/a'),
    ).rejects.toMatchObject({ code });
  });
});
