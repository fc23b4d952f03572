import { createLogo } from '../../imaging/createLogo';
import type { EncodedImage } from '../../imaging/skiaImages';
import type { AppContext } from '../appContext';
import { readPickedImage } from '../photos/readPickedImage';

export type LogoSource = 'library' | 'files';

/** Null when the picker is cancelled. Stores nothing. */
export async function pickLogo(
  { services }: AppContext,
  source: LogoSource,
): Promise<EncodedImage | null> {
  const files = await (source === 'library'
    ? services.photoPicker.pickPhotos(1)
    : services.documentPicker.pickImages());
  if (files.length === 0) {
    return null;
  }
  try {
    return createLogo((await readPickedImage(services, files[0])).bytes);
  } finally {
    await Promise.allSettled(files.map(file => file.release()));
  }
}
