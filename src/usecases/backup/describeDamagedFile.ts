import type { FileReference } from '../../backup/writeArchive';
import type { RowReader } from '../../database/RowReader';
import type { Table } from '../../database/table';
import type { DamagedFile } from '../../domain/backup';
import { isReadable, type Entity } from '../../domain/storedRow';
import { tables } from '../../repositories/tables';

async function findReadable<Value extends Entity>(
  reader: RowReader,
  table: Table<Value>,
  id: string | null | undefined,
): Promise<Value | null> {
  const row = id ? await reader.find(table, id) : null;
  return row && isReadable(row) ? row : null;
}

export async function describeDamagedFile(
  reader: RowReader,
  { tableName, rowId }: FileReference,
): Promise<DamagedFile> {
  const findTitle = async (
    recordId: string | null | undefined,
  ): Promise<string | null> =>
    (await findReadable(reader, tables.records, recordId))?.title ?? null;

  switch (tableName) {
    case 'photos': {
      const photo = await findReadable(reader, tables.photos, rowId);
      return {
        kind: 'photo',
        title: await findTitle(photo?.recordId),
        photoNumber: photo && photo.position + 1,
      };
    }
    case 'audioNotes': {
      const note = await findReadable(reader, tables.audioNotes, rowId);
      return {
        kind: 'audioNote',
        title: await findTitle(note?.recordId),
        photoNumber: null,
      };
    }
    case 'reportSnapshots': {
      const snapshot = await findReadable(
        reader,
        tables.reportSnapshots,
        rowId,
      );
      const visit = await findReadable(
        reader,
        tables.visitReports,
        snapshot?.visitReportId,
      );
      return {
        kind: 'report',
        title: visit?.title ?? (await findTitle(snapshot?.recordId)),
        photoNumber: null,
      };
    }
    default:
      return { kind: 'logo', title: null, photoNumber: null };
  }
}
