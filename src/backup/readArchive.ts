import type { Table } from '../database/table';
import { backupManifestSchema, type BackupManifest } from '../domain/backup';
import { hasErrorCode } from '../domain/errors';
import { throwIfCancelled, type ProgressOptions } from '../domain/progress';
import type { Entity } from '../domain/storedRow';
import { createEncryptedWriter } from '../encryption/encryptedWriter';
import type { Services } from '../services';
import type { Generation } from '../storage/generations';
import { getMediaPath } from '../storage/MediaStore';
import {
  fileEntrySchema,
  parseJsonFrame,
  parseRowFrame,
} from './archiveEntries';
import { openFrameReader, type Frame, type FrameReader } from './archiveFrames';
import { createUnreadableError, type Archive } from './archiveHeader';

const ROW_BATCH_SIZE = 200;

async function readManifestFrame(
  services: Services,
  reader: FrameReader,
): Promise<BackupManifest> {
  const frame = await reader.readFrame();
  if (frame?.type !== 'manifest') {
    throw createUnreadableError('does not start with a manifest');
  }
  return parseJsonFrame(services, frame, backupManifestSchema);
}

export async function readManifest(
  services: Services,
  archive: Archive,
): Promise<BackupManifest> {
  return readManifestFrame(services, await openFrameReader(services, archive));
}

async function insertRows(
  { database }: Generation,
  table: Table<Entity>,
  rows: Entity[],
): Promise<void> {
  try {
    await database.write(transaction => transaction.insertAll(table, rows));
  } catch (error) {
    throw hasErrorCode(error, 'invalidInput')
      ? createUnreadableError(`has an invalid row in table=${table.name}`)
      : error;
  }
}

/** Resolves to the first frame after the rows. */
async function importRows(
  services: Services,
  generation: Generation,
  readFrame: FrameReader['readFrame'],
): Promise<Frame | null> {
  let batch: { table: Table<Entity>; rows: Entity[] } | undefined;
  let frame = await readFrame();
  for (; frame?.type === 'row'; frame = await readFrame()) {
    const { table, row } = parseRowFrame(services, frame);
    if (
      batch &&
      (batch.table !== table || batch.rows.length === ROW_BATCH_SIZE)
    ) {
      await insertRows(generation, batch.table, batch.rows);
      batch = undefined;
    }
    batch ??= { table, rows: [] };
    batch.rows.push(row);
  }
  if (batch) {
    await insertRows(generation, batch.table, batch.rows);
  }
  return frame;
}

async function importFile(
  services: Services,
  { mediaStore }: Generation,
  startFrame: Frame,
  readFrame: FrameReader['readFrame'],
): Promise<void> {
  if (startFrame.type !== 'fileStart') {
    throw createUnreadableError(
      `has type=${startFrame.type} instead of a file`,
    );
  }
  const { fileId } = parseJsonFrame(services, startFrame, fileEntrySchema);
  const file = mediaStore.locateFile(getMediaPath(fileId));
  const writer = await createEncryptedWriter(services, file);
  let frame = await readFrame();
  for (; frame?.type === 'fileData'; frame = await readFrame()) {
    for (const part of frame.parts) {
      await writer.write(part);
    }
  }
  if (frame?.type === 'fileEnd') {
    await writer.finish();
  } else if (frame?.type === 'fileAbort') {
    await services.fileSystem.remove(file.path);
  } else {
    throw createUnreadableError(`does not end fileId=${fileId}`);
  }
}

/** Fills the empty `generation`. It resolves only after the final chunk. */
export async function importArchive(
  services: Services,
  archive: Archive,
  generation: Generation,
  { onProgress, signal }: ProgressOptions,
): Promise<BackupManifest> {
  const reader = await openFrameReader(services, archive);
  const manifest = await readManifestFrame(services, reader);

  function readFrame(): Promise<Frame | null> {
    throwIfCancelled(signal);
    onProgress(reader.getProgress());
    return reader.readFrame();
  }

  let frame = await importRows(services, generation, readFrame);
  for (; frame !== null; frame = await readFrame()) {
    await importFile(services, generation, frame, readFrame);
  }
  return manifest;
}
