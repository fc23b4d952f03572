import type { Entity } from './storedRow';

/**
 * Remembers which row made a list differ from its source, so that an autosave
 * does not scan the list. The weak reference lets earlier lists be collected.
 */
const replacements = new WeakMap<
  Entity[],
  { source: WeakRef<Entity[]>; index: number }
>();

export function replaceRow(
  rows: Entity[],
  index: number,
  row: Entity,
): Entity[] {
  const result = rows.slice();
  result[index] = row;
  replacements.set(result, { source: new WeakRef(rows), index });
  return result;
}

/** Autosave replaces one row many times, so its index is tried before a scan. */
export function findRowIndex(rows: Entity[], id: string): number {
  const index = replacements.get(rows)?.index;
  return index !== undefined && rows[index].id === id
    ? index
    : rows.findIndex(row => row.id === id);
}

/** The indexes at which the two lists hold different objects. */
export function findChangedIndexes(
  previousRows: Entity[],
  rows: Entity[],
): number[] {
  const replacement = replacements.get(rows);
  if (replacement?.source.deref() === previousRows) {
    return [replacement.index];
  }
  const indexes: number[] = [];
  const rowCount = Math.max(rows.length, previousRows.length);
  for (let index = 0; index < rowCount; index++) {
    if (rows[index] !== previousRows[index]) {
      indexes.push(index);
    }
  }
  return indexes;
}
