import type { z } from 'zod';
import { AppError } from '../domain/errors';
import { isUnreadable, type Entity, type StoredRow } from '../domain/storedRow';
import type { RowCipher } from '../encryption/rowCipher';
import type { SqlRow, SqlValue } from '../services/sqlDriver';

/** Android writes a row of more than 2 MB but cannot read it back. */
const MAX_PAYLOAD_LENGTH = 1_900_000;

export type TableName =
  | 'settings'
  | 'entitlement'
  | 'businessProfile'
  | 'reportCounters'
  | 'customers'
  | 'equipment'
  | 'records'
  | 'photos'
  | 'photoAnnotations'
  | 'audioNotes'
  | 'measurements'
  | 'actions'
  | 'visitReports'
  | 'visitEntries'
  | 'signatures'
  | 'reportSnapshots';

export interface Table<Value extends Entity> {
  name: TableName;
  schema: z.ZodType<Value>;
  /** The id fields stored as plaintext columns. The rest is the payload. */
  links: readonly string[];
}

/** In the order of `encodeRow`'s values. */
export function getColumns(table: Table<Entity>): string[] {
  return ['id', ...table.links, 'payload'];
}

export function validateEntity<Value extends Entity>(
  table: Table<Value>,
  entity: Value,
): Value {
  const result = table.schema.safeParse(entity);
  if (!result.success) {
    const paths = result.error.issues.map(issue => issue.path.join('.'));
    throw new AppError(
      'invalidInput',
      `Invalid fields for table=${table.name}: ${paths.join(', ')}`,
    );
  }
  return result.data;
}

export async function encodeRow(
  cipher: RowCipher,
  table: Table<Entity>,
  entity: Entity,
): Promise<SqlValue[]> {
  if (isUnreadable(entity)) {
    return [entity.id, ...table.links.map(column => entity.links[column]), ''];
  }
  const fields: Record<string, unknown> = { ...entity };
  const plaintextValues = ['id', ...table.links].map(column => {
    const value = fields[column] as string | null;
    delete fields[column];
    return value;
  });
  const payload = await cipher.encryptPayload(table.name, entity.id, fields);
  if (payload.length > MAX_PAYLOAD_LENGTH) {
    throw new AppError(
      'invalidInput',
      `Payload length=${payload.length} exceeds ${MAX_PAYLOAD_LENGTH} in table=${table.name}`,
    );
  }
  return [...plaintextValues, payload];
}

/** An authenticated payload was validated on write, so it is not again. */
export async function decodeRow<Value extends Entity>(
  cipher: RowCipher,
  table: Table<Value>,
  row: SqlRow,
): Promise<StoredRow<Value>> {
  const id = row.id as string;
  const links: Record<string, string | null> = {};
  for (const column of table.links) {
    links[column] = row[column] as string | null;
  }
  try {
    const payload = row.payload as string;
    const fields = await cipher.decryptPayload(table.name, id, payload);
    return Object.assign(fields, links, { id }) as unknown as Value;
  } catch {
    return { id, isUnreadable: true, tableName: table.name, links };
  }
}
