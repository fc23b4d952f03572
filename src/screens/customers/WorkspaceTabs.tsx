import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SegmentedControl } from '../../components/ui';
import { createThemedStyles, spacing } from '../../theme';
import { EquipmentTab } from './EquipmentTab';
import { HistoryTab } from './HistoryTab';
import { RecordsTab } from './RecordsTab';
import type { WorkspaceProps } from './useWorkspace';

const TAB_NAMES = ['equipment', 'records', 'history'] as const;

const Tab =
  createBottomTabNavigator<Record<(typeof TAB_NAMES)[number], undefined>>();

function WorkspaceTabBar({
  state,
  navigation,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <SegmentedControl
        role="tablist"
        label={t('customers.customer')}
        options={TAB_NAMES.map(value => ({
          value,
          label: t(`customers.workspace.tabs.${value}`),
        }))}
        value={TAB_NAMES[state.index]}
        onChange={name => navigation.navigate(name)}
      />
    </View>
  );
}

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <WorkspaceTabBar {...props} />;
}

export function WorkspaceTabs(props: WorkspaceProps): ReactElement {
  return (
    <Tab.Navigator
      initialRouteName="records"
      backBehavior="none"
      screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
      tabBar={renderTabBar}
    >
      <Tab.Screen name="equipment">
        {() => <EquipmentTab {...props} />}
      </Tab.Screen>
      <Tab.Screen name="records">{() => <RecordsTab {...props} />}</Tab.Screen>
      <Tab.Screen name="history">{() => <HistoryTab {...props} />}</Tab.Screen>
    </Tab.Navigator>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}));
