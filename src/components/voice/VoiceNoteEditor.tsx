import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AudioNote } from '../../domain/audioNote';
import { MAX_TEXT_LENGTH } from '../../domain/limits';
import { useAppContext } from '../../hooks/useAppContext';
import { useAutosavedValue } from '../../hooks/useAutosave';
import {
  deleteAudioNote,
  updateTranscript,
} from '../../usecases/audio/editAudioNotes';
import { Button, useConfirm, useShowError } from '../ui';
import { DictationField } from './DictationField';
import type { Playback } from './usePlayback';
import { VoiceNotePlayer } from './VoiceNotePlayer';

interface VoiceNoteEditorProps {
  note: AudioNote;
  playback: Playback;
  onDeleted?(): void;
}

/** Playback, the transcript and Delete for one stored voice note. */
export function VoiceNoteEditor({
  note,
  playback,
  onDeleted,
}: VoiceNoteEditorProps): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const confirm = useConfirm();
  const showError = useShowError();
  const [transcript, setTranscript] = useAutosavedValue(
    `${note.recordId}/transcript/${note.id}`,
    note.transcript,
    text => updateTranscript(context, note, text),
  );

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('voice.deleteTitle'),
      message: t('editor.cannotBeUndone'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) {
      await playback.session.stop();
      await deleteAudioNote(context, note);
      onDeleted?.();
    }
  }

  return (
    <>
      <VoiceNotePlayer note={note} playback={playback} showsSkipButtons />
      <DictationField
        label={t('voice.transcript')}
        placeholder={t('voice.transcriptPlaceholder')}
        value={transcript}
        maxLength={MAX_TEXT_LENGTH}
        onChangeText={setTranscript}
      />
      <Button
        variant="dangerText"
        size="small"
        icon="trash-outline"
        label={t('voice.delete')}
        onPress={() => confirmDeletion().catch(showError)}
      />
    </>
  );
}
