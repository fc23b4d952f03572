import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SEVERITIES, type Severity } from '../../domain/record';
import {
  createThemedStyles,
  radius,
  SEVERITY_ICONS,
  spacing,
  useTheme,
} from '../../theme';
import { Icon, Pressable, Text } from '../ui';

interface SeverityPickerProps {
  value: Severity;
  onChange(severity: Severity): void;
}

export function SeverityPicker({
  value,
  onChange,
}: SeverityPickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={t('severity.label')}
      style={styles.track}
    >
      {SEVERITIES.map(severity => {
        const isSelected = severity === value;
        const { accent, background, foreground } = colors.severity[severity];
        return (
          <Pressable
            key={severity}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(severity)}
            style={[
              styles.option,
              isSelected && {
                backgroundColor: background,
                borderColor: accent,
              },
            ]}
          >
            <Icon
              name={SEVERITY_ICONS[severity]}
              size={18}
              color={isSelected ? foreground : accent}
            />
            <Text
              variant="captionStrong"
              color={isSelected ? foreground : colors.textSecondary}
              align="center"
            >
              {t(`severity.${severity}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: radius.md,
    backgroundColor: colors.surfaceMuted,
  },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: 54,
    padding: spacing.xs,
    borderWidth: 1.5,
    borderColor: colors.surfaceMuted,
    borderRadius: radius.search,
  },
}));
