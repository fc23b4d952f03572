import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  ErrorState,
  Screen,
  Text,
  useConfirm,
} from '../../components/ui';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { RecordingView } from './RecordingView';
import { SavedNoteView } from './SavedNoteView';
import { useRecordingSession } from './useRecordingSession';

export function VoiceNoteRecorderScreen({
  route,
}: ScreenProps<'VoiceNoteRecorder'>): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const confirm = useConfirm();
  const { target } = route.params;
  const [state, session] = useRecordingSession(target);

  async function confirmDiscarding(): Promise<void> {
    await session.pause();
    const isConfirmed = await confirm({
      title: t('voice.discardTitle'),
      message: t('editor.cannotBeUndone'),
      confirmLabel: t('common.discard'),
      destructive: true,
    });
    if (isConfirmed) {
      await session.discard();
    }
  }

  switch (state.status) {
    case 'saved':
      return (
        <SavedNoteView
          recordId={target.id}
          noteId={state.noteId}
          reason={state.reason}
        />
      );
    case 'denied':
      return (
        <Screen title={t('voice.note')} scrollable={false}>
          <EmptyState
            icon="mic-off-outline"
            tint="warning"
            title={t('voice.denied.title')}
            message={t('voice.denied.message')}
            action={{
              label: t('common.openSettings'),
              onPress: () => permissions.openSettings(),
            }}
          >
            <Button
              variant="text"
              label={t('common.retry')}
              onPress={() => session.start()}
            />
          </EmptyState>
        </Screen>
      );
    case 'saveFailed':
      return (
        <Screen title={t('voice.note')} scrollable={false}>
          <ErrorState
            title={t('voice.saveFailed.title')}
            error={state.error}
            onRetry={() => session.retrySave()}
          >
            <Text variant="detail" tone="muted" align="center">
              {t('voice.saveFailed.kept')}
            </Text>
            <Button
              variant="dangerText"
              label={t('common.discard')}
              onPress={confirmDiscarding}
            />
          </ErrorState>
        </Screen>
      );
    default:
      return (
        <RecordingView
          state={state}
          session={session}
          onDiscard={confirmDiscarding}
        />
      );
  }
}
