import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RecordingProgress } from '../../services/audio';
import { createThemedStyles, radius } from '../../theme';

const BAR_COUNT = 36;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 88;
/** Room noise is below this level, and speech is above it. */
const FLOOR_DB = -55;

interface LevelMeterProps extends RecordingProgress {
  isActive: boolean;
}

/** The microphone level over the last few seconds, newest last. */
export function LevelMeter({
  elapsedMs,
  levelDb,
  isActive,
}: LevelMeterProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const silence = Array<number>(BAR_COUNT).fill(0);
  const [history, setHistory] = useState({ elapsedMs, levels: silence });
  const level = Math.min(1, Math.max(0, 1 - levelDb / FLOOR_DB));
  if (elapsedMs !== history.elapsedMs) {
    const levels =
      elapsedMs === 0 ? silence : [...history.levels.slice(1), level];
    setHistory({ elapsedMs, levels });
  }

  return (
    <View role="img" aria-label={t('voice.level')} style={styles.meter}>
      {history.levels.map((barLevel, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            isActive && barLevel > 0 && styles.activeBar,
            { height: Math.max(MIN_BAR_HEIGHT, barLevel * MAX_BAR_HEIGHT) },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  meter: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    height: MAX_BAR_HEIGHT,
  },
  bar: {
    width: 4,
    borderRadius: radius.full,
    backgroundColor: colors.borderStrong,
  },
  activeBar: { backgroundColor: colors.dangerText },
}));
