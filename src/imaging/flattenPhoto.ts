import type { Annotation } from '../domain/annotation';
import type { PhotoImage } from '../domain/photo';
import {
  fitLongEdge,
  getRotatedSize,
  getWorkingSize,
} from '../domain/photoGeometry';
import type { FontProvider } from '../services/device';
import { applyRotation } from './applyRotation';
import { drawAnnotations } from './drawAnnotations';
import type { RenditionFormat } from './renditionFormats';
import {
  encodeJpeg,
  openImage,
  renderImage,
  scaleImage,
  withDisposal,
} from './skiaImages';

export interface FlatteningInput {
  photo: PhotoImage;
  workingBytes: Uint8Array;
  annotations: Annotation[];
  fonts: FontProvider;
}

/** Masks are drawn before scaling, which would blend hidden pixels past them. */
export function flattenPhoto(
  { photo, workingBytes, annotations, fonts }: FlatteningInput,
  { longEdge, quality }: RenditionFormat,
): Uint8Array {
  const { rotation } = photo;
  const size = getWorkingSize(photo);
  const rotatedSize = getRotatedSize(size, rotation);
  const composite = withDisposal(openImage(workingBytes), workingImage =>
    renderImage(rotatedSize, canvas => {
      applyRotation(canvas, size, rotation);
      canvas.drawImage(workingImage, 0, 0);
      drawAnnotations(canvas, annotations, { size, rotation, fonts });
    }),
  );
  const scaledImage = withDisposal(composite, () =>
    scaleImage(composite, fitLongEdge(rotatedSize, longEdge)),
  );
  return withDisposal(scaledImage, () => encodeJpeg(scaledImage, quality));
}
