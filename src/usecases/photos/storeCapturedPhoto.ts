import type { Photo } from '../../domain/photo';
import type { RecordTarget } from '../../domain/record';
import { readImageHeader } from '../../imaging/readImageHeader';
import type { AppContext } from '../appContext';
import { storePhoto } from './storePhoto';

/** Commits the camera's JPEG. Decoding is left to the background queue. */
export async function storeCapturedPhoto(
  context: AppContext,
  target: RecordTarget,
  bytes: Uint8Array,
  pairedPhotoId: string | null = null,
): Promise<Photo> {
  const { width, height } = readImageHeader(bytes);
  const photo = await storePhoto(context, target, bytes, {
    width,
    height,
    source: 'camera',
    pairedPhotoId,
  });
  context.renditions.prepare(photo);
  return photo;
}
