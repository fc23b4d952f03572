import type { Database } from '../database/Database';
import type { RowReader } from '../database/RowReader';
import type { Table, TableName } from '../database/table';
import type { BackupManifest } from '../domain/backup';
import { hasErrorCode } from '../domain/errors';
import { throwIfCancelled, type ProgressOptions } from '../domain/progress';
import { isUnreadable, type Entity } from '../domain/storedRow';
import { openEncryptedReader } from '../encryption/encryptedReader';
import { readBusinessProfile } from '../repositories/singletons';
import type { Services } from '../services';
import {
  getMediaPath,
  MEDIA_DIRECTORY,
  type MediaStore,
} from '../storage/MediaStore';
import { ARCHIVED_TABLES, toRowEntry } from './archiveEntries';
import {
  createFrameWriter,
  openFrameReader,
  type FrameWriter,
} from './archiveFrames';
import { readArchiveHeader, type Archive } from './archiveHeader';

const PAGE_SIZE = 200;

export interface ArchiveSource {
  services: Services;
  database: Database;
  mediaStore: MediaStore;
}

/** A file and the row that references it. */
export interface FileReference {
  fileId: string;
  tableName: TableName;
  rowId: string;
}

export interface ArchiveSummary {
  damagedFiles: FileReference[];
  unreadableRowCount: number;
}

async function countRows(
  reader: RowReader,
): Promise<BackupManifest['rowCounts']> {
  const columns = ARCHIVED_TABLES.map(
    ({ name }) => `(SELECT COUNT(*) FROM ${name}) AS ${name}`,
  );
  const [rowCounts] = await reader.execute(`SELECT ${columns.join(', ')}`);
  return rowCounts as BackupManifest['rowCounts'];
}

/** An upper bound: a stored payload is base64 and longer than its JSON. */
export async function estimateArchiveSize({
  services,
  database,
  mediaStore,
}: ArchiveSource): Promise<number> {
  const terms = ARCHIVED_TABLES.map(
    ({ name }) => `(SELECT TOTAL(LENGTH(payload) + 256) FROM ${name})`,
  );
  const [{ byteCount }] = await database.reader.execute(
    `SELECT ${terms.join(' + ')} AS byteCount`,
  );
  const files = await services.fileSystem.listDirectory(
    `${mediaStore.directory}/${MEDIA_DIRECTORY}`,
  );
  return files.reduce(
    (total, file) => total + file.byteCount,
    Number(byteCount),
  );
}

/** Pages by sequence, so that memory use does not grow with the table. */
async function forEachRow(
  reader: RowReader,
  table: Table<Entity>,
  visitRow: (row: Entity) => Promise<void>,
): Promise<void> {
  const page = `ORDER BY sequence LIMIT ${PAGE_SIZE}`;
  const after = `WHERE sequence > (SELECT sequence FROM ${table.name} WHERE id = ?)`;
  let rows = await reader.select(table, page);
  while (true) {
    for (const row of rows) {
      await visitRow(row);
    }
    if (rows.length < PAGE_SIZE) {
      return;
    }
    rows = await reader.select(table, `${after} ${page}`, [
      rows[PAGE_SIZE - 1].id,
    ]);
  }
}

async function writeRows(
  reader: RowReader,
  writer: FrameWriter,
  signal: AbortSignal,
): Promise<{ files: FileReference[]; unreadableRowCount: number }> {
  const files: FileReference[] = [];
  let unreadableRowCount = 0;
  for (const table of ARCHIVED_TABLES) {
    await forEachRow(reader, table, async row => {
      throwIfCancelled(signal);
      await writer.writeJsonFrame('row', toRowEntry(table.name, row));
      unreadableRowCount += isUnreadable(row) ? 1 : 0;
      const links = isUnreadable(row) ? row.links : row;
      if ('fileId' in links) {
        files.push({
          fileId: String(links.fileId),
          tableName: table.name,
          rowId: row.id,
        });
      }
    });
  }
  const logo = (await readBusinessProfile(reader))?.logo;
  if (logo) {
    files.push({
      fileId: logo.fileId,
      tableName: 'businessProfile',
      rowId: '',
    });
  }
  return { files, unreadableRowCount };
}

/** Resolves to false when the file is damaged, and marks it as aborted. */
async function writeFile(
  { services, mediaStore }: ArchiveSource,
  writer: FrameWriter,
  fileId: string,
  signal: AbortSignal,
): Promise<boolean> {
  await writer.writeJsonFrame('fileStart', { fileId });
  try {
    const reader = await openEncryptedReader(
      services,
      mediaStore.locateFile(getMediaPath(fileId)),
    );
    for (let chunkIndex = 0; chunkIndex < reader.chunkCount; chunkIndex += 1) {
      throwIfCancelled(signal);
      await writer.writeFrame('fileData', await reader.readChunk(chunkIndex));
    }
  } catch (error) {
    if (!hasErrorCode(error, 'dataUnreadable')) {
      throw error;
    }
    await writer.writeFrame('fileAbort');
    return false;
  }
  await writer.writeFrame('fileEnd');
  return true;
}

export async function writeArchive(
  source: ArchiveSource,
  archive: Archive,
  createdAt: string,
  { onProgress, signal }: ProgressOptions,
): Promise<ArchiveSummary> {
  const { services, database } = source;
  const writer = await createFrameWriter(services, archive);
  const { files, unreadableRowCount } = await database.read(async reader => {
    const manifest: BackupManifest = {
      createdAt,
      appVersion: services.appVersion,
      rowCounts: await countRows(reader),
    };
    await writer.writeJsonFrame('manifest', manifest);
    return writeRows(reader, writer, signal);
  });

  const damagedFiles: FileReference[] = [];
  for (const [index, file] of files.entries()) {
    if (!(await writeFile(source, writer, file.fileId, signal))) {
      damagedFiles.push(file);
    }
    onProgress((index + 1) / files.length);
  }
  await writer.finish();
  return { damagedFiles, unreadableRowCount };
}

/** Reads the written file back and authenticates every byte of it. */
export async function verifyArchive(
  services: Services,
  archive: Archive,
  { onProgress, signal }: ProgressOptions,
): Promise<void> {
  await readArchiveHeader(services, archive.stream.path);
  const reader = await openFrameReader(services, archive);
  while ((await reader.readFrame()) !== null) {
    throwIfCancelled(signal);
    onProgress(reader.getProgress());
  }
}
