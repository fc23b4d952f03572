import type { Table, TableName } from '../database/table';
import type { Transaction } from '../database/Transaction';
import type { SubjectChildren } from '../domain/recordDetail';
import type { ReportSubject } from '../domain/report';
import { isUnreadable, type Entity } from '../domain/storedRow';
import {
  getMediaPath,
  getRenditionsPath,
  type MediaStore,
} from '../storage/MediaStore';
import { tables } from './tables';

/** The files that belong to `row`, which may be unreadable. */
function getOwnedPaths(table: Table<Entity>, row: Entity): string[] {
  const links = isUnreadable(row) ? row.links : row;
  const paths = 'fileId' in links ? [getMediaPath(String(links.fileId))] : [];
  return table.name === 'photos'
    ? [...paths, getRenditionsPath(row.id)]
    : paths;
}

/** Writes the child rows of records and visit reports, with their files. */
export class ChildRowWriter {
  private readonly transaction: Transaction;
  private readonly mediaStore: MediaStore;

  constructor(transaction: Transaction, mediaStore: MediaStore) {
    this.transaction = transaction;
    this.mediaStore = mediaStore;
  }

  /** A row counts as unchanged when both lists hold the same object. */
  async writeDifference<Value extends Entity>(
    table: Table<Value>,
    storedRows: Value[],
    editedRows: Value[],
  ): Promise<void> {
    const remainingRows = new Map(storedRows.map(row => [row.id, row]));
    for (const row of editedRows) {
      const storedRow = remainingRows.get(row.id);
      remainingRows.delete(row.id);
      if (storedRow === undefined) {
        await this.transaction.insert(table, row);
      } else if (storedRow !== row) {
        await this.transaction.update(table, row);
      }
    }
    for (const row of remainingRows.values()) {
      await this.removeRow(table, row);
    }
  }

  async writeSubjectChildren(
    stored: SubjectChildren,
    edited: SubjectChildren,
  ): Promise<void> {
    await this.writeDifference(
      tables.signatures,
      stored.signatures,
      edited.signatures,
    );
    await this.writeDifference(
      tables.reportSnapshots,
      stored.snapshots,
      edited.snapshots,
    );
    for (const row of stored.unreadableRows) {
      if (!edited.unreadableRows.includes(row)) {
        await this.removeRow(tables[row.tableName as TableName], row);
      }
    }
  }

  /** Deletes a record or a visit report with its child rows and their files. */
  async removeSubject({ kind, id }: ReportSubject): Promise<void> {
    const column = kind === 'record' ? 'recordId' : 'visitReportId';
    const fileTables: Table<Entity>[] = [
      tables.photos,
      tables.audioNotes,
      tables.reportSnapshots,
    ];
    for (const table of fileTables.filter(({ links }) =>
      links.includes(column),
    )) {
      for (const row of await this.transaction.select(
        table,
        `WHERE ${column} = ?`,
        [id],
      )) {
        await this.removeRow(table, row);
      }
    }
    await this.transaction.remove(
      kind === 'record' ? tables.records : tables.visitReports,
      id,
    );
  }

  private async removeRow(table: Table<Entity>, row: Entity): Promise<void> {
    await this.transaction.remove(table, row.id);
    for (const path of getOwnedPaths(table, row)) {
      await this.mediaStore.scheduleDeletion(this.transaction, path);
    }
  }
}
