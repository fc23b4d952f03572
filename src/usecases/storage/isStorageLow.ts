import { LOW_STORAGE_BYTE_COUNT } from '../../domain/limits';
import type { AppContext } from '../appContext';

/** False when the free space is unknown, so that capture is not blocked. */
export async function isStorageLow({ services }: AppContext): Promise<boolean> {
  const freeByteCount = await services.storageInfo
    .getFreeByteCount()
    .catch(() => null);
  return freeByteCount !== null && freeByteCount < LOW_STORAGE_BYTE_COUNT;
}
