import type { Entity, StoredRow } from '../domain/storedRow';
import type { RowCipher } from '../encryption/rowCipher';
import type { SqlConnection, SqlRow, SqlValue } from '../services/sqlDriver';
import { decodeRow, getColumns, type Table } from './table';

/** Decryption is synchronous on a phone; batches keep the interface alive. */
const DECODE_BATCH_SIZE = 500;

/** The rows of `table` whose `column` equals the selected id. */
export interface Relation<Value extends Entity> {
  table: Table<Value>;
  column: string;
}

type RelatedRows<Relations> = {
  [Name in keyof Relations]: Relations[Name] extends Relation<infer Value>
    ? StoredRow<Value>[]
    : never;
};

export class RowReader {
  readonly execute: SqlConnection['execute'];
  protected readonly cipher: RowCipher;

  constructor(execute: SqlConnection['execute'], cipher: RowCipher) {
    this.execute = execute;
    this.cipher = cipher;
  }

  /** `clause` is constant SQL; values belong in `parameters`. */
  async select<Value extends Entity>(
    table: Table<Value>,
    clause: string,
    parameters: SqlValue[] = [],
  ): Promise<StoredRow<Value>[]> {
    const columns = getColumns(table).join(', ');
    const rows = await this.execute(
      `SELECT ${columns} FROM ${table.name} ${clause}`,
      parameters,
    );
    return this.decodeRows(table, rows);
  }

  async find<Value extends Entity>(
    table: Table<Value>,
    id: string,
  ): Promise<StoredRow<Value> | null> {
    const [row] = await this.select(table, 'WHERE id = ?', [id]);
    return row ?? null;
  }

  /**
   * Reads several tables in one statement, each in insertion order, because
   * every statement is a serial native round trip on a phone.
   */
  async selectRelated<Relations extends Record<string, Relation<Entity>>>(
    relations: Relations,
    id: string,
  ): Promise<RelatedRows<Relations>> {
    const entries = Object.entries(relations);
    const allColumns = [
      ...new Set(entries.flatMap(([, { table }]) => getColumns(table))),
    ];
    const selects = entries.map(([name, { table, column }]) => {
      const ownColumns = getColumns(table);
      const columns = allColumns.map(each =>
        ownColumns.includes(each) ? each : `NULL AS ${each}`,
      );
      return `SELECT '${name}' AS relation, sequence, ${columns.join(', ')}
        FROM ${table.name} WHERE ${column} = ?`;
    });
    const rows = await this.execute(
      selects.join(' UNION ALL '),
      entries.map(() => id),
    );
    // ORDER BY would make the compound statement much slower to compile.
    rows.sort(
      (first, second) => Number(first.sequence) - Number(second.sequence),
    );

    const result: Record<string, StoredRow<Entity>[]> = {};
    for (const [name, { table }] of entries) {
      const ownRows = rows.filter(row => row.relation === name);
      result[name] = await this.decodeRows(table, ownRows);
    }
    return result as RelatedRows<Relations>;
  }

  private async decodeRows<Value extends Entity>(
    table: Table<Value>,
    rows: SqlRow[],
  ): Promise<StoredRow<Value>[]> {
    const decodedRows: StoredRow<Value>[] = [];
    for (let start = 0; start < rows.length; start += DECODE_BATCH_SIZE) {
      if (start > 0) {
        await new Promise<void>(resolve => setTimeout(resolve, 0));
      }
      const batch = rows
        .slice(start, start + DECODE_BATCH_SIZE)
        .map(row => decodeRow(this.cipher, table, row));
      decodedRows.push(...(await Promise.all(batch)));
    }
    return decodedRows;
  }
}
