import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AudioNote } from '../../domain/audioNote';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import { STOPPED_PLAYBACK } from '../../usecases/audio/PlaybackSession';
import { DirectionView, IconButton, Text, useShowError } from '../ui';
import { SeekBar, SKIP_INTERVAL_MS } from './SeekBar';
import type { Playback } from './usePlayback';

interface VoiceNotePlayerProps {
  note: AudioNote;
  playback: Playback;
  /** Adds the buttons that seek without a drag. */
  showsSkipButtons?: boolean;
}

export function VoiceNotePlayer({
  note,
  playback: { state, session },
  showsSkipButtons = false,
}: VoiceNotePlayerProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const showError = useShowError();
  const { status, positionMs } =
    state.noteId === note.id ? state : STOPPED_PLAYBACK;
  const isPlaying = status === 'playing' || status === 'loading';

  function seekTo(targetMs: number): void {
    session.seekTo(note, targetMs).catch(showError);
  }

  return (
    <DirectionView direction="ltr" style={styles.player}>
      <View style={styles.buttons}>
        {showsSkipButtons && (
          <IconButton
            icon="play-back"
            iconSize={18}
            tone="secondary"
            label={t('voice.skipBack')}
            onPress={() => seekTo(positionMs - SKIP_INTERVAL_MS)}
          />
        )}
        <IconButton
          variant="primary"
          icon={isPlaying ? 'pause' : 'play'}
          iconSize={20}
          label={isPlaying ? t('voice.pause') : t('voice.play')}
          aria-busy={status === 'loading'}
          onPress={() => session.togglePlayback(note).catch(showError)}
        />
        {showsSkipButtons && (
          <IconButton
            icon="play-forward"
            iconSize={18}
            tone="secondary"
            label={t('voice.skipForward')}
            onPress={() => seekTo(positionMs + SKIP_INTERVAL_MS)}
          />
        )}
      </View>
      <SeekBar
        positionMs={positionMs}
        durationMs={note.durationSec * 1000}
        onSeek={seekTo}
      />
      <Text
        variant="label"
        tone="secondary"
        maxFontSizeMultiplier={1.5}
        style={styles.time}
      >
        {formatDuration(
          status === 'stopped' ? note.durationSec : positionMs / 1000,
        )}
      </Text>
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  player: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  buttons: { flexDirection: 'row' },
  time: { fontVariant: ['tabular-nums'] },
});
