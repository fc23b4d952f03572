import type { AudioNote } from '../../domain/audioNote';
import { removeItem, updateItem } from '../../domain/lists';
import type { RecordDetail } from '../../domain/recordDetail';
import type { AppContext } from '../appContext';
import { changeRecord } from '../records/changeRecord';

type AudioNoteKey = Pick<AudioNote, 'id' | 'recordId'>;

export function updateTranscript(
  context: AppContext,
  { id, recordId }: AudioNoteKey,
  transcript: string,
): Promise<RecordDetail> {
  return changeRecord(context, { id: recordId }, ({ audioNotes }) => ({
    audioNotes: updateItem(audioNotes, id, { transcript }),
  }));
}

export function deleteAudioNote(
  context: AppContext,
  { id, recordId }: AudioNoteKey,
): Promise<RecordDetail> {
  return changeRecord(context, { id: recordId }, ({ audioNotes }) => ({
    audioNotes: removeItem(audioNotes, id),
  }));
}
