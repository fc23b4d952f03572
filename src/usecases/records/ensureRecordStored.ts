import type { RecordTarget } from '../../domain/record';
import type { AppContext } from '../appContext';
import { changeRecord } from './changeRecord';

/** Stores a new record from its seed, for work that needs its row to exist. */
export async function ensureRecordStored(
  context: AppContext,
  target: RecordTarget,
): Promise<void> {
  if (target.seed) {
    await changeRecord(context, target, () => ({}));
  }
}
