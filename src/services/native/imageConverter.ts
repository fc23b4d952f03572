import { Platform } from 'react-native';
import { AppError } from '../../domain/errors';
import type { ImageConverter } from '../pickers';
import { MAX_IMPORT_EDGE } from './photoPicker';

const JPEG_QUALITY = 90;

/** Android decodes HEIC from version 9. */
function createDecodeError(): AppError {
  return Platform.OS === 'android' && Platform.Version < 28
    ? new AppError('heicUnsupported', `No decoder on API ${Platform.Version}`)
    : new AppError('imageCorrupt', 'The system decoder rejected the HEIC file');
}

export const nativeImageConverter: ImageConverter = {
  async convertHeicToJpeg(path) {
    const { Images } = await import('react-native-nitro-image');
    const source = await Images.loadFromFileAsync(path).catch(() => {
      throw createDecodeError();
    });
    try {
      const { width, height } = source;
      const scale = Math.min(1, MAX_IMPORT_EDGE / Math.max(width, height));
      // Also at scale 1: on iOS, resizing applies the orientation to the pixels.
      const upright = await source.resizeAsync(
        Math.ceil(width * scale),
        Math.ceil(height * scale),
      );
      const { buffer } = await upright
        .toEncodedImageDataAsync('jpg', JPEG_QUALITY)
        .finally(() => upright.dispose());
      return new Uint8Array(buffer);
    } finally {
      source.dispose();
    }
  },
};
