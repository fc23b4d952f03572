import type { ReactElement } from 'react';
import { RotatedImage } from '../../components/media/RotatedImage';
import type { Photo } from '../../domain/photo';
import { getRotatedSize, type Size } from '../../domain/photoGeometry';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { REPORT_FORMATS } from '../../imaging/renditionFormats';

const OVERLAY_OPACITY = 0.45;

/** The flattened photo, so that its masks apply here too. */
export function EarlierPhotoOverlay({
  photo,
  size,
}: {
  photo: Photo;
  size: Size;
}): ReactElement | null {
  const { data: uri } = usePhotoUri(photo, REPORT_FORMATS.standard);
  const { width, height } = getRotatedSize(photo, photo.rotation);
  if (uri === undefined) {
    return null;
  }
  return (
    <RotatedImage
      uri={uri}
      size={size}
      // A landscape photo is retaken with the phone on its side.
      rotation={width > height ? 90 : 0}
      opacity={OVERLAY_OPACITY}
    />
  );
}
