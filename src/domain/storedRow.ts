import { AppError } from './errors';

export interface Entity {
  id: string;
}

/** A row whose payload does not decrypt. Its plaintext links are intact. */
export interface UnreadableRow extends Entity {
  isUnreadable: true;
  tableName: string;
  links: Record<string, string | null>;
}

export type StoredRow<Value extends Entity> = Value | UnreadableRow;

export function isUnreadable(row: Entity): row is UnreadableRow {
  return 'isUnreadable' in row;
}

export function isReadable<Value extends Entity>(
  row: StoredRow<Value>,
): row is Value {
  return !isUnreadable(row);
}

/** `description` names the row in the developer message. */
export function requireReadable<Value extends Entity>(
  row: StoredRow<Value> | null | undefined,
  description: string,
): Value {
  if (!row) {
    throw new AppError('notFound', `${description} does not exist`);
  }
  if (!isReadable(row)) {
    throw new AppError('dataUnreadable', `${description} is unreadable`);
  }
  return row;
}
