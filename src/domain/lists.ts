import { AppError } from './errors';
import type { Entity } from './storedRow';

function requireIndex(items: Entity[], id: string): number {
  const index = items.findIndex(item => item.id === id);
  if (index === -1) {
    throw new AppError('notFound', `No list item has id=${id}`);
  }
  return index;
}

export function requireItem<Item extends Entity>(
  items: Item[],
  id: string,
): Item {
  return items[requireIndex(items, id)];
}

export function updateItem<Item extends Entity>(
  items: Item[],
  id: string,
  changes: Partial<Item>,
): Item[] {
  const index = requireIndex(items, id);
  const result = [...items];
  result[index] = { ...items[index], ...changes };
  return result;
}

export function removeItem<Item extends Entity>(
  items: Item[],
  id: string,
): Item[] {
  return items.filter(item => item.id !== id);
}

/** `offset` is relative to the item's index and stops at the ends. */
export function moveItem<Item extends Entity>(
  items: Item[],
  id: string,
  offset: number,
): Item[] {
  const index = requireIndex(items, id);
  const result = removeItem(items, id);
  result.splice(Math.max(0, index + offset), 0, items[index]);
  return result;
}

/** Items whose `position` already equals their index keep their identity. */
export function assignPositions<Item extends { position: number }>(
  items: Item[],
): Item[] {
  return items.map((item, position) =>
    item.position === position ? item : { ...item, position },
  );
}

export function sortByPosition<Item extends { position: number }>(
  items: Item[],
): Item[] {
  return [...items].sort((first, second) => first.position - second.position);
}
