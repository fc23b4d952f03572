import { AppError } from '../../src/domain/errors';
import type { ImageConverter } from '../../src/services/pickers';

export function createUnsupportedImageConverter(): ImageConverter {
  return {
    async convertHeicToJpeg() {
      throw new AppError('heicUnsupported', 'No HEIC decoder is available');
    },
  };
}
