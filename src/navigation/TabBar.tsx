import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Pressable, Text } from '../components/ui';
import { createThemedStyles, sizes, spacing, useTheme } from '../theme';
import type { TabRoutes } from './routes';

const TABS = {
  Customers: { labelKey: 'customers', icon: 'people' },
  Records: { labelKey: 'records', icon: 'document-text' },
  Equipment: { labelKey: 'equipment', icon: 'hardware-chip' },
  Settings: { labelKey: 'settings', icon: 'settings' },
} as const satisfies Record<keyof TabRoutes, unknown>;

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { labelKey, icon } = TABS[route.name as keyof TabRoutes];
        const isSelected = index === state.index;
        const color = isSelected ? colors.primaryText : colors.textMuted;

        function selectTab(): void {
          // Lists listen to this event to scroll to the top.
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isSelected && !event.defaultPrevented) {
            navigation.navigate(route.name);
          }
        }

        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={selectTab}
            style={styles.tab}
          >
            <Icon
              name={isSelected ? icon : `${icon}-outline`}
              size={24}
              color={color}
            />
            <Text
              variant="captionStrong"
              color={color}
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.4}
            >
              {t(`shell.tabs.${labelKey}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // A long label takes width from the short ones.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 64,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: sizes.tabBar,
    paddingVertical: spacing.xs,
  },
}));
