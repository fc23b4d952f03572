import { isReadable, type Entity, type StoredRow } from '../domain/storedRow';
import { RowReader } from './RowReader';
import {
  encodeRow,
  getColumns,
  validateEntity,
  type Table,
  type TableName,
} from './table';

/** SQLite's limit before version 3.32. */
const MAX_PARAMETER_COUNT = 999;

/** Rows changed by a foreign key action are not reported. */
export type RowChange = { tableName: TableName; id: string } & (
  { kind: 'insert' | 'update'; entity: Entity } | { kind: 'delete' }
);

export class Transaction extends RowReader {
  readonly changes: RowChange[] = [];
  /** Run after the commit and outside the database mutex. Must not reject. */
  readonly afterCommitTasks: (() => Promise<void>)[] = [];

  insert<Value extends Entity>(
    table: Table<Value>,
    value: Value,
  ): Promise<void> {
    return this.insertAll(table, [value]);
  }

  /** Inserts in order, many rows per statement. An unreadable row stays so. */
  async insertAll<Value extends Entity>(
    table: Table<Value>,
    rows: StoredRow<Value>[],
  ): Promise<void> {
    const columns = getColumns(table);
    const placeholders = `(${columns.map(() => '?').join(', ')})`;
    const batchSize = Math.floor(MAX_PARAMETER_COUNT / columns.length);
    for (let start = 0; start < rows.length; start += batchSize) {
      const entities = rows
        .slice(start, start + batchSize)
        .map(row => (isReadable(row) ? validateEntity(table, row) : row));
      const values = await Promise.all(
        entities.map(entity => encodeRow(this.cipher, table, entity)),
      );
      await this.execute(
        `INSERT INTO ${table.name} (${columns.join(', ')})
          VALUES ${entities.map(() => placeholders).join(', ')}`,
        values.flat(),
      );
      for (const entity of entities) {
        this.changes.push({
          kind: 'insert',
          tableName: table.name,
          id: entity.id,
          entity,
        });
      }
    }
  }

  /** The row must exist. */
  async update<Value extends Entity>(
    table: Table<Value>,
    value: Value,
  ): Promise<void> {
    const entity = validateEntity(table, value);
    const [, ...columns] = getColumns(table);
    const [, ...values] = await encodeRow(this.cipher, table, entity);
    const assignments = columns.map(column => `${column} = ?`).join(', ');
    const { id } = entity;
    await this.execute(`UPDATE ${table.name} SET ${assignments} WHERE id = ?`, [
      ...values,
      id,
    ]);
    this.changes.push({ kind: 'update', tableName: table.name, id, entity });
  }

  /** Only for tables that nothing references: the deletion would cascade. */
  async replace<Value extends Entity>(
    table: Table<Value>,
    value: Value,
  ): Promise<void> {
    await this.remove(table, value.id);
    await this.insert(table, value);
  }

  async remove(table: Table<Entity>, id: string): Promise<void> {
    await this.execute(`DELETE FROM ${table.name} WHERE id = ?`, [id]);
    this.changes.push({ kind: 'delete', tableName: table.name, id });
  }
}
