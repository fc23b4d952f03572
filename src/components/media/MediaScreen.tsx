import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { mediaColors, sizes, spacing } from '../../theme';
import { IconButton, Text } from '../ui';

interface MediaScreenProps {
  title?: string;
  backIcon: 'back' | 'close';
  /** One round button at the end of the bar. */
  action?: ReactNode;
  children?: ReactNode;
}

/** The black frame of the camera and the photo viewer. */
export function MediaScreen({
  title,
  backIcon,
  action,
  children,
}: MediaScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}>
      <View style={styles.bar}>
        <IconButton
          variant="media"
          icon={backIcon === 'back' ? 'chevron-back' : 'close'}
          label={backIcon === 'back' ? t('common.back') : t('common.close')}
          onPress={() => navigation.goBack()}
        />
        <View style={styles.title}>
          {!!title && (
            <Text
              role="heading"
              variant="bodyStrong"
              color={mediaColors.text}
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={1.5}
            >
              {title}
            </Text>
          )}
        </View>
        <View style={styles.action}>{action}</View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: mediaColors.background },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.appBar + spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  title: { flex: 1 },
  action: { minWidth: sizes.touchTarget },
});
