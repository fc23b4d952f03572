import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Banner,
  Button,
  Icon,
  Screen,
  Text,
  useAnnouncement,
} from '../../components/ui';
import { useAppContext } from '../../hooks/useAppContext';
import { useFormatters } from '../../hooks/useFormatters';
import { getErrorMessage } from '../../i18n';
import { spacing } from '../../theme';
import {
  NO_PROGRESS,
  type RecordingSession,
  type RecordingState,
} from '../../usecases/audio/RecordingSession';
import { isStorageLow } from '../../usecases/storage/isStorageLow';
import { LevelMeter } from './LevelMeter';

interface RecordingViewProps {
  state: Exclude<RecordingState, { status: 'denied' | 'saved' | 'saveFailed' }>;
  session: RecordingSession;
  onDiscard(): void;
}

/** The recorder from before the start until the note is saved. */
export function RecordingView({
  state,
  session,
  onDiscard,
}: RecordingViewProps): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const { formatDuration } = useFormatters();
  const { data: showsStorageWarning } = useQuery({
    queryKey: ['isStorageLow'],
    queryFn: () => isStorageLow(context),
  });
  const { status } = state;
  const { elapsedMs, levelDb } = 'elapsedMs' in state ? state : NO_PROGRESS;
  const failure = status === 'idle' ? state.failure : undefined;
  const isRecording = status === 'recording';
  const hasStarted = status !== 'idle' && status !== 'starting';
  // An announcement during the recording would be recorded too.
  useAnnouncement(status === 'paused' ? t('voice.status.paused') : null);

  return (
    <Screen
      title={t('voice.note')}
      actions={
        hasStarted && (
          <Button
            variant="dangerText"
            size="small"
            label={t('common.discard')}
            disabled={status === 'saving'}
            onPress={onDiscard}
          />
        )
      }
      footer={
        hasStarted ? (
          <View style={styles.buttons}>
            <Button
              variant="secondary"
              icon={isRecording ? 'pause' : 'mic'}
              label={isRecording ? t('voice.pause') : t('voice.resume')}
              disabled={status === 'saving'}
              style={styles.button}
              onPress={() => (isRecording ? session.pause() : session.resume())}
            />
            <Button
              icon="stop"
              label={t('voice.stop')}
              loading={status === 'saving'}
              style={styles.button}
              onPress={() => session.stop('user')}
            />
          </View>
        ) : (
          <Button
            variant="danger"
            icon="mic"
            label={t('voice.record')}
            loading={status === 'starting'}
            onPress={() => session.start()}
          />
        )
      }
    >
      {failure !== undefined && (
        <Banner
          variant="error"
          message={
            typeof failure === 'string'
              ? t(`voice.problem.${failure}`)
              : getErrorMessage(t, failure)
          }
        />
      )}
      {showsStorageWarning && failure === undefined && (
        <Banner variant="warning" message={t('voice.lowStorage')} />
      )}
      <View style={styles.display}>
        <View style={styles.status}>
          {isRecording && <Icon name="ellipse" size={12} tone="danger" />}
          <Text
            variant="bodyStrong"
            tone={isRecording ? 'danger' : 'muted'}
            style={styles.statusLabel}
          >
            {t(`voice.status.${status}`)}
          </Text>
        </View>
        <Text align="center" maxFontSizeMultiplier={1.3} style={styles.time}>
          {formatDuration(elapsedMs / 1000)}
        </Text>
        <LevelMeter
          elapsedMs={elapsedMs}
          levelDb={levelDb}
          isActive={isRecording}
        />
        <Text variant="detail" tone="muted" align="center">
          {t('voice.limit')}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  display: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  statusLabel: { flexShrink: 1 },
  time: {
    fontSize: 64,
    lineHeight: 76,
    fontWeight: '600',
    fontVariant: ['tabular-nums'],
  },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flexGrow: 1, flexBasis: '45%' },
});
