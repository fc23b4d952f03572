import { COUNT_LIMITS } from './limits';
import type { Photo } from './photo';
import type { RecordDetail } from './recordDetail';

export function getRemainingPhotoCount(photos: Photo[]): number {
  return Math.max(0, COUNT_LIMITS.photoLimit - photos.length);
}

/** In a follow-up: the earlier photos that no photo is compared with yet. */
export function getUnpairedPhotos({ previous, photos }: RecordDetail): Photo[] {
  return (previous?.photos ?? []).filter(
    ({ id }) => !photos.some(photo => photo.pairedPhotoId === id),
  );
}

/** The first unpaired photo after `earlierPhoto`, wrapping to the start. */
export function findNextUnpairedPhoto(
  detail: RecordDetail,
  earlierPhoto: Photo,
): Photo | null {
  const candidates = getUnpairedPhotos(detail).filter(
    ({ id }) => id !== earlierPhoto.id,
  );
  return (
    candidates.find(({ position }) => position > earlierPhoto.position) ??
    candidates.at(0) ??
    null
  );
}
