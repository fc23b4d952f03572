import { NavigationContext } from '@react-navigation/native';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, sizes, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface AppBarProps {
  title: string;
  /** A tab's first screen: a large title and no back button. */
  isTabRoot?: boolean;
  /** Replaces `navigation.goBack`. */
  onBack?(): void;
  backIcon?: 'back' | 'close';
  /** Buttons or text at the end of the bar. */
  actions?: ReactNode;
  /** Fixed content below the title, such as a search field and filters. It brings its own padding. */
  header?: ReactNode;
}

export function AppBar({
  title,
  isTabRoot = false,
  onBack,
  backIcon = 'back',
  actions,
  header,
}: AppBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // Absent in the screens that are shown before the navigator.
  const navigation = useContext(NavigationContext);
  const goBack = isTabRoot ? undefined : (onBack ?? navigation?.goBack);

  return (
    <View style={[styles.bar, { paddingTop: insets.top }]}>
      <View style={[styles.row, goBack && styles.rowWithBack]}>
        {goBack && (
          <IconButton
            icon={backIcon === 'back' ? 'chevron-back' : 'close'}
            iconSize={24}
            label={backIcon === 'back' ? t('common.back') : t('common.close')}
            onPress={() => goBack()}
          />
        )}
        <Text
          role="heading"
          variant={isTabRoot ? 'largeTitle' : 'headline'}
          numberOfLines={isTabRoot ? 2 : 1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.5}
          style={styles.title}
        >
          {title}
        </Text>
        {!!actions && <View style={styles.actions}>{actions}</View>}
      </View>
      {header}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.appBar,
    paddingStart: spacing.gutter,
    paddingEnd: spacing.xs,
  },
  rowWithBack: { paddingStart: spacing.xs },
  title: { flex: 1, minWidth: 0 },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    flexWrap: 'wrap',
    maxWidth: '65%',
  },
}));
