import type {
  BusinessProfile,
  BusinessProfileFields,
} from '../../domain/businessProfile';
import { hasErrorCode } from '../../domain/errors';
import type { EncodedImage } from '../../imaging/skiaImages';
import { readBusinessProfile } from '../../repositories/singletons';
import type { AppContext } from '../appContext';

export interface EditableProfile {
  fields: BusinessProfileFields;
  /** Null for a damaged logo too, so that the user can replace it. */
  logo: EncodedImage | null;
}

async function readLogo(
  { mediaStore }: AppContext,
  { fileId, width, height }: NonNullable<BusinessProfile['logo']>,
): Promise<EncodedImage | null> {
  try {
    return { width, height, bytes: await mediaStore.readFile(fileId) };
  } catch (error) {
    if (hasErrorCode(error, 'dataUnreadable')) {
      return null;
    }
    throw error;
  }
}

/** The fields are empty until a profile is stored. */
export async function loadBusinessProfile(
  context: AppContext,
): Promise<EditableProfile> {
  const stored = await readBusinessProfile(context.database.reader);
  const {
    companyName = '',
    address = '',
    phone = '',
    email = '',
  } = stored ?? {};
  return {
    fields: { companyName, address, phone, email },
    logo: stored?.logo ? await readLogo(context, stored.logo) : null,
  };
}
