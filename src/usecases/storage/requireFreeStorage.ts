import { AppError } from '../../domain/errors';
import type { Services } from '../../services';

/** Leaves room for the database's journal and for the system. */
const MARGIN_BYTE_COUNT = 20_000_000;

export async function requireFreeStorage(
  { storageInfo }: Services,
  byteCount: number,
): Promise<void> {
  const freeByteCount = await storageInfo.getFreeByteCount();
  if (freeByteCount !== null && freeByteCount < byteCount + MARGIN_BYTE_COUNT) {
    throw new AppError(
      'storageFull',
      `byteCount=${byteCount} plus the margin exceeds freeByteCount=${freeByteCount}`,
    );
  }
}
