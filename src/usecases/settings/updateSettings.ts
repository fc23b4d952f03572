import type { Transaction } from '../../database/Transaction';
import type { Settings } from '../../domain/settings';
import { writeSettings } from '../../repositories/singletons';
import type { AppContext } from '../appContext';
import { loadSettings } from './loadSettings';

export async function applySettingsEdit(
  context: AppContext,
  transaction: Transaction,
  changes: Partial<Settings>,
): Promise<void> {
  const settings = await loadSettings(context, transaction);
  await writeSettings(transaction, { ...settings, ...changes });
}

export function updateSettings(
  context: AppContext,
  changes: Partial<Settings>,
): Promise<void> {
  return context.database.write(transaction =>
    applySettingsEdit(context, transaction, changes),
  );
}
