import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AutosaveGuard } from '../../components/records/AutosaveGuard';
import { Banner, Button, Screen, Section } from '../../components/ui';
import { usePlayback } from '../../components/voice/usePlayback';
import { VoiceNoteEditor } from '../../components/voice/VoiceNoteEditor';
import { useRecordDetail } from '../../hooks/useRecordDetail';
import type { StopReason } from '../../usecases/audio/RecordingSession';

interface SavedNoteViewProps {
  recordId: string;
  noteId: string;
  reason: StopReason;
}

export function SavedNoteView({
  recordId,
  noteId,
  reason,
}: SavedNoteViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const playback = usePlayback();
  const { data: detail } = useRecordDetail(recordId);
  const note = detail?.audioNotes.find(({ id }) => id === noteId);

  return (
    <Screen
      title={t('voice.note')}
      header={<AutosaveGuard subjectId={recordId} />}
      footer={
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      }
    >
      <Banner
        variant={reason === 'user' ? 'success' : 'warning'}
        message={t(`voice.saved.${reason}`)}
      />
      {note && (
        <Section>
          <VoiceNoteEditor
            note={note}
            playback={playback}
            onDeleted={() => navigation.goBack()}
          />
        </Section>
      )}
    </Screen>
  );
}
