import type { RowReader } from '../database/RowReader';
import type { Table } from '../database/table';
import type { Transaction } from '../database/Transaction';
import type { BusinessProfile } from '../domain/businessProfile';
import type { Entitlement } from '../domain/entitlement';
import type { Settings } from '../domain/settings';
import { isReadable, type Entity } from '../domain/storedRow';
import { SINGLETON_ID, tables } from './tables';

/** Null when the row is absent or unreadable. */
async function readSingleton<Value extends Entity>(
  reader: RowReader,
  table: Table<Value>,
): Promise<Value | null> {
  const row = await reader.find(table, SINGLETON_ID);
  return row && isReadable(row) ? row : null;
}

export function readSettings(reader: RowReader): Promise<Settings | null> {
  return readSingleton(reader, tables.settings);
}

export function writeSettings(
  transaction: Transaction,
  settings: Settings,
): Promise<void> {
  return transaction.replace(tables.settings, {
    ...settings,
    id: SINGLETON_ID,
  });
}

export function readEntitlement(
  reader: RowReader,
): Promise<Entitlement | null> {
  return readSingleton(reader, tables.entitlement);
}

export function writeEntitlement(
  transaction: Transaction,
  entitlement: Entitlement,
): Promise<void> {
  return transaction.replace(tables.entitlement, {
    ...entitlement,
    id: SINGLETON_ID,
  });
}

export async function isProActive(reader: RowReader): Promise<boolean> {
  return (await readEntitlement(reader))?.proActive ?? false;
}

export function readBusinessProfile(
  reader: RowReader,
): Promise<BusinessProfile | null> {
  return readSingleton(reader, tables.businessProfile);
}

export function writeBusinessProfile(
  transaction: Transaction,
  profile: BusinessProfile,
): Promise<void> {
  return transaction.replace(tables.businessProfile, {
    ...profile,
    id: SINGLETON_ID,
  });
}
