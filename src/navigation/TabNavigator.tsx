import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useAccess } from '../hooks/useAccess';
import { CustomerListScreen } from '../screens/customers/CustomerListScreen';
import { EquipmentListScreen } from '../screens/equipment/EquipmentListScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { TabRoutes } from './routes';
import { renderScreenLayout } from './screenLayouts';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  const { isPro, showsCustomers } = useAccess();
  return (
    <Tab.Navigator
      initialRouteName={isPro ? 'Customers' : 'Records'}
      backBehavior="initialRoute"
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false }}
      tabBar={renderTabBar}
    >
      {showsCustomers && (
        <Tab.Screen name="Customers" component={CustomerListScreen} />
      )}
      <Tab.Screen name="Records" component={HomeScreen} />
      <Tab.Screen name="Equipment" component={EquipmentListScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
