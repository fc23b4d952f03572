import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles, radius, sizes } from '../../theme';

export const SKIP_INTERVAL_MS = 10_000;

const THUMB_SIZE = 16;

interface SeekBarProps {
  positionMs: number;
  durationMs: number;
  onSeek(positionMs: number): void;
}

/** Runs left to right in every language, as media timelines do. */
export function SeekBar({
  positionMs,
  durationMs,
  onSeek,
}: SeekBarProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const styles = useStyles();
  const bounds = useRef({ startX: 0, width: 1 });
  const [dragPositionMs, setDragPositionMs] = useState<number | null>(null);
  const shownMs = Math.min(dragPositionMs ?? positionMs, durationMs);

  function getTouchPosition({ nativeEvent }: GestureResponderEvent): number {
    const { startX, width } = bounds.current;
    const fraction = (nativeEvent.pageX - startX) / width;
    return durationMs * Math.min(1, Math.max(0, fraction));
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={t('voice.position')}
      aria-valuemin={0}
      aria-valuemax={Math.round(durationMs / 1000)}
      aria-valuenow={Math.floor(shownMs / 1000)}
      aria-valuetext={t('voice.positionValue', {
        position: formatDuration(shownMs / 1000),
        duration: formatDuration(durationMs / 1000),
      })}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        onSeek(
          positionMs + (actionName === 'increment' ? 1 : -1) * SKIP_INTERVAL_MS,
        )
      }
      onLayout={({ nativeEvent }) => {
        bounds.current.width = nativeEvent.layout.width;
      }}
      onStartShouldSetResponder={() => true}
      onResponderGrant={event => {
        // Android's locationX changes its origin when a drag leaves the view.
        const { pageX, locationX } = event.nativeEvent;
        bounds.current.startX = pageX - locationX;
        setDragPositionMs(getTouchPosition(event));
      }}
      onResponderMove={event => setDragPositionMs(getTouchPosition(event))}
      onResponderRelease={event => {
        setDragPositionMs(null);
        onSeek(getTouchPosition(event));
      }}
      onResponderTerminate={() => setDragPositionMs(null)}
      style={styles.bar}
    >
      <View style={styles.line}>
        <View style={[styles.track, styles.played, { flexGrow: shownMs }]} />
        <View style={styles.thumb} />
        <View style={[styles.track, { flexGrow: durationMs - shownMs }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
  line: { flexDirection: 'row', alignItems: 'center', pointerEvents: 'none' },
  track: {
    height: 4,
    borderRadius: radius.full,
    backgroundColor: colors.border,
  },
  played: { backgroundColor: colors.primaryText },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.full,
    backgroundColor: colors.primaryText,
  },
}));
