import { LOW_STORAGE_BYTE_COUNT } from '../../domain/limits';
import type { AppContext } from '../appContext';

/** An unknown amount of free space must not keep users from taking photos. */
export async function isStorageLow({ services }: AppContext): Promise<boolean> {
  const freeByteCount = await services.storageInfo
    .getFreeByteCount()
    .catch(() => null);
  return freeByteCount !== null && freeByteCount < LOW_STORAGE_BYTE_COUNT;
}
