import { z } from 'zod';
import type { Table, TableName } from '../database/table';
import { idSchema } from '../domain/fieldSchemas';
import { isUnreadable, type Entity } from '../domain/storedRow';
import type { CryptoServices } from '../encryption/primitives';
import { concatenateBytes } from '../encryption/primitives';
import { tables } from '../repositories/tables';
import type { Frame } from './archiveFrames';
import { createUnreadableError } from './archiveHeader';

/** A backup neither grants nor removes Pro. */
export const ARCHIVED_TABLES: Table<Entity>[] = Object.values(tables).filter(
  table => table.name !== 'entitlement',
);

const tableNameSchema = z.enum(ARCHIVED_TABLES.map(table => table.name));

const rowEntrySchema = z.union([
  z.object({
    table: tableNameSchema,
    entity: z.looseObject({ id: z.string() }),
  }),
  z.object({
    table: tableNameSchema,
    unreadable: z.object({
      id: z.string().regex(/^[\w-]{1,36}$/),
      links: z.record(z.string(), idSchema.nullable()),
    }),
  }),
]);

/** An id, never a path: the reader decides where a file goes. */
export const fileEntrySchema = z.object({ fileId: idSchema });

export function parseJsonFrame<Value>(
  { codec }: CryptoServices,
  frame: Frame,
  schema: z.ZodType<Value>,
): Value {
  try {
    return schema.parse(
      JSON.parse(codec.toText(concatenateBytes(frame.parts), 'utf8')),
    );
  } catch {
    throw createUnreadableError(`has an invalid frame of type=${frame.type}`);
  }
}

export function toRowEntry(
  table: TableName,
  row: Entity,
): z.infer<typeof rowEntrySchema> {
  return isUnreadable(row)
    ? { table, unreadable: { id: row.id, links: row.links } }
    : { table, entity: { ...row } };
}

/** Inserting the row validates its fields. */
export function parseRowFrame(
  services: CryptoServices,
  frame: Frame,
): { table: Table<Entity>; row: Entity } {
  const entry = parseJsonFrame(services, frame, rowEntrySchema);
  const table = tables[entry.table];
  if ('unreadable' in entry) {
    const row = {
      ...entry.unreadable,
      isUnreadable: true,
      tableName: table.name,
    };
    return { table, row };
  }
  if (isUnreadable(entry.entity)) {
    throw createUnreadableError(
      'has an entity with the reserved field isUnreadable',
    );
  }
  return { table, row: entry.entity };
}
