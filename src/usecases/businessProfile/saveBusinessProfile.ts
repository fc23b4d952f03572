import type { Transaction } from '../../database/Transaction';
import type {
  BusinessProfile,
  BusinessProfileFields,
} from '../../domain/businessProfile';
import type { EncodedImage } from '../../imaging/skiaImages';
import {
  readBusinessProfile,
  writeBusinessProfile,
} from '../../repositories/singletons';
import { getMediaPath } from '../../storage/MediaStore';
import type { AppContext } from '../appContext';
import { requirePro } from '../billing/requirePro';

/** Replacing the logo, or removing it with null, deletes its file. */
export function saveBusinessProfile(
  { database, mediaStore }: AppContext,
  fields: BusinessProfileFields,
  logo: EncodedImage | 'unchanged' | null,
): Promise<void> {
  async function writeProfile(
    transaction: Transaction,
    newLogo: BusinessProfile['logo'] | 'unchanged',
  ): Promise<void> {
    await requirePro(transaction);
    const storedLogo = (await readBusinessProfile(transaction))?.logo ?? null;
    await writeBusinessProfile(transaction, {
      ...fields,
      logo: newLogo === 'unchanged' ? storedLogo : newLogo,
    });
    if (storedLogo && newLogo !== 'unchanged') {
      const path = getMediaPath(storedLogo.fileId);
      await mediaStore.scheduleDeletion(transaction, path);
    }
  }

  if (logo === 'unchanged' || logo === null) {
    return database.write(transaction => writeProfile(transaction, logo));
  }
  const { bytes, width, height } = logo;
  return mediaStore.addFile(bytes, (transaction, fileId) =>
    writeProfile(transaction, { fileId, width, height }),
  );
}
