import { AppError, hasErrorCode } from '../../domain/errors';
import { tables } from '../../repositories/tables';
import { readPlaintextFile } from '../../storage/plaintextFiles';
import type { AppContext } from '../appContext';
import { applyRecordEdit } from '../records/changeRecord';

/**
 * A complete audio file whose row has not committed yet. Its file name holds
 * these fields, so one rename hands it over, also on a full disk.
 */
export interface FinishedRecording {
  recordId: string;
  noteId: string;
  /** Milliseconds since the epoch. */
  startTime: number;
  durationSec: number;
}

const FILE_NAME_PATTERN = /^([0-9a-f-]{36})_([0-9a-f-]{36})_(\d+)_(\d+)\.m4a$/;

/** Inside the storage generation, so Delete All Data and Restore remove it. */
export function getRecordingsDirectory({ mediaStore }: AppContext): string {
  return `${mediaStore.directory}/recordings`;
}

export function getRecordingPath(
  context: AppContext,
  { recordId, noteId, startTime, durationSec }: FinishedRecording,
): string {
  const fileName = `${recordId}_${noteId}_${startTime}_${durationSec}.m4a`;
  return `${getRecordingsDirectory(context)}/${fileName}`;
}

function parseFileName(fileName: string): FinishedRecording | null {
  const match = FILE_NAME_PATTERN.exec(fileName);
  return (
    match && {
      recordId: match[1],
      noteId: match[2],
      startTime: Number(match[3]),
      durationSec: Number(match[4]),
    }
  );
}

/** Encrypts `recording` as a voice note, then deletes its file. Idempotent. */
export async function commitRecording(
  context: AppContext,
  recording: FinishedRecording,
): Promise<void> {
  const { services, database, mediaStore } = context;
  const { recordId, noteId, startTime, durationSec } = recording;
  const path = getRecordingPath(context, recording);

  if ((await database.reader.find(tables.audioNotes, noteId)) === null) {
    const bytes = await readPlaintextFile(services, path);
    const createdAt = new Date(startTime).toISOString();
    await mediaStore.addFile(bytes, (transaction, fileId) =>
      applyRecordEdit(context, transaction, { id: recordId }, stored => {
        if (stored.audioNotes.some(({ id }) => id === noteId)) {
          throw new AppError('saveFailed', `noteId=${noteId} is stored`);
        }
        const note = {
          id: noteId,
          recordId,
          fileId,
          durationSec,
          transcript: '',
          createdAt,
        };
        return { audioNotes: [...stored.audioNotes, note] };
      }),
    );
  }
  // The note is stored, and the next startup repeats a failed deletion.
  await services.fileSystem.remove(path).catch(() => undefined);
}

/** Commits what an earlier process left. A failed file waits for the next run. */
export async function recoverRecordings(context: AppContext): Promise<void> {
  const { fileSystem } = context.services;
  const directory = getRecordingsDirectory(context);
  for (const { name } of await fileSystem.listDirectory(directory)) {
    const recording = parseFileName(name);
    if (recording === null) {
      continue;
    }
    try {
      await commitRecording(context, recording);
    } catch (error) {
      if (hasErrorCode(error, 'notFound')) {
        await fileSystem.remove(`${directory}/${name}`);
      }
    }
  }
}
