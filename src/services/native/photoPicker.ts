import type { Asset } from 'react-native-image-picker';
import { AppError } from '../../domain/errors';
import type { PhotoPicker, PickedFile } from '../pickers';
import { nativeFileSystem } from './fileSystem';
import { toPath } from './fileUri';

/** Bounds the memory of a decode, which Skia performs at full size. */
export const MAX_IMPORT_EDGE = 4096;

function toPickedFile({ uri, fileName }: Asset): PickedFile {
  const path = uri ? toPath(uri) : null;
  return {
    name: fileName ?? '',
    path,
    async release() {
      if (path !== null) {
        await nativeFileSystem.remove(path);
      }
    },
  };
}

export const nativePhotoPicker: PhotoPicker = {
  async pickPhotos(maxCount) {
    // A selectionLimit of 0 means no limit.
    if (maxCount < 1) {
      return [];
    }
    const { launchImageLibrary } = await import('react-native-image-picker');
    const { assets, errorCode } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: maxCount,
      assetRepresentationMode: 'compatible',
      // Below 1 the photo is re-encoded, which converts HEIC and drops GPS.
      quality: 0.9,
      maxWidth: MAX_IMPORT_EDGE,
      maxHeight: MAX_IMPORT_EDGE,
      // Extra data needs permission to read the whole library.
      includeExtra: false,
    });
    if (errorCode) {
      throw new AppError(
        'fileUnavailable',
        `launchImageLibrary failed with errorCode=${errorCode}`,
      );
    }
    return (assets ?? []).map(toPickedFile);
  },
};
