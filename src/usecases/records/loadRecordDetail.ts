import type { RecordDetail } from '../../domain/recordDetail';
import { requireReadable } from '../../domain/storedRow';
import { findRecordDetail } from '../../repositories/recordDetails';
import type { AppContext } from '../appContext';

/** Null when the record is not stored: it is new, or it was deleted. */
export async function loadRecordDetail(
  context: AppContext,
  recordId: string,
): Promise<RecordDetail | null> {
  const row = await context.database.read(reader =>
    findRecordDetail(reader, recordId),
  );
  return row && requireReadable(row, `recordId=${recordId}`);
}
