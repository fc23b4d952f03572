import { AppError } from '../../domain/errors';
import {
  assertImageByteCount,
  readImageHeader,
} from '../../imaging/readImageHeader';
import type { EncodedImage } from '../../imaging/skiaImages';
import type { Services } from '../../services';
import type { PickedFile } from '../../services/pickers';
import { readPlaintextFile } from '../../storage/plaintextFiles';

/**
 * Checks the limits, recognizes the format by content and converts HEIC. The
 * caller releases `file`.
 */
export async function readPickedImage(
  services: Services,
  { path }: PickedFile,
): Promise<EncodedImage> {
  const byteCount =
    path === null ? null : await services.fileSystem.getFileSize(path);
  if (path === null || byteCount === null) {
    throw new AppError('fileUnavailable', 'Picked file has no local copy');
  }
  assertImageByteCount(byteCount);
  const pickedBytes = await readPlaintextFile(services, path);
  const bytes =
    readImageHeader(pickedBytes).format === 'heic'
      ? await services.imageConverter.convertHeicToJpeg(path)
      : pickedBytes;
  const { width, height } = readImageHeader(bytes);
  return { width, height, bytes };
}
