import type { PhotoImage } from '../domain/photo';
import { hashText, type CryptoServices } from '../encryption/primitives';
import { RENDERER_VERSION } from './drawAnnotations';
import { THUMBNAIL_FORMAT, type RenditionFormat } from './renditionFormats';

export const WORKING_NAME = 'working';

/** Equal for two states of a photo exactly when their flattened pixels are. */
export function getPhotoVersion(photo: PhotoImage): string {
  const { id, annotationsHash, rotation } = photo;
  return [id, annotationsHash, rotation, RENDERER_VERSION].join('/');
}

function getFormatSuffix({ longEdge, quality }: RenditionFormat): string {
  return `-${longEdge}-${quality}`;
}

/** `<version hash>-<long edge>-<quality>`. It needs no database access. */
export async function getFlattenedName(
  services: CryptoServices,
  photo: PhotoImage,
  format: RenditionFormat,
): Promise<string> {
  const versionHash = await hashText(services, getPhotoVersion(photo));
  return versionHash + getFormatSuffix(format);
}

export function isThumbnailName(name: string): boolean {
  return name.endsWith(getFormatSuffix(THUMBNAIL_FORMAT));
}

/** Whether `name` shows an earlier state of the photo than `currentName`. */
export function isSuperseded(name: string, currentName: string): boolean {
  return (
    name !== WORKING_NAME &&
    currentName !== WORKING_NAME &&
    name.split('-')[0] !== currentName.split('-')[0]
  );
}
