import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { PhotoImage } from '../domain/photo';
import {
  THUMBNAIL_FORMAT,
  type RenditionFormat,
} from '../imaging/renditionFormats';
import { toJpegUri } from '../imaging/toJpegUri';
import { PHOTO_URI_QUERY_KEY } from './storedQueries';
import { useAppContext } from './useAppContext';

/** Long enough to scroll back through a list without reading files again. */
const THUMBNAIL_RETENTION_MS = 15_000;

/**
 * A data URI of the flattened photo, or of its unrotated working image. A
 * screen behind another loads nothing, so it never competes with the shutter.
 */
export function usePhotoUri(
  photo: PhotoImage,
  format: RenditionFormat | 'working',
): UseQueryResult<string> {
  const { services, renditions } = useAppContext();
  const variant =
    format === 'working'
      ? [format]
      : [format, photo.annotationsHash, photo.rotation];
  return useQuery({
    queryKey: [...PHOTO_URI_QUERY_KEY, photo.id, ...variant],
    async queryFn() {
      const bytes = await (format === 'working'
        ? renditions.getWorkingImage(photo)
        : renditions.getFlattenedImage(photo, format));
      return toJpegUri(services.codec, bytes);
    },
    enabled: useIsFocused(),
    gcTime: format === THUMBNAIL_FORMAT ? THUMBNAIL_RETENTION_MS : 0,
  });
}
