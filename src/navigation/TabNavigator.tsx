import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { TabBar } from './TabBar';
import { TABS } from './tabs';
import type { TabParamList } from './types';
import { useNotificationNavigation } from './useNotificationNavigation';
import { useTimerResultNavigation } from './useTimerResultNavigation';

const Tab = createBottomTabNavigator<TabParamList>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function TabNavigator() {
  // The tabs are the root of the stack, so these stay mounted under every other screen.
  useTimerResultNavigation();
  useNotificationNavigation();

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
