import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { ThemeContext } from '../theme';
import { TabBar } from './TabBar';
import { renderScreenLayout } from './screenLayout';
import { TABS } from './tabs';
import type { TabParamList } from './types';
import { useNotificationNavigation } from './useNotificationNavigation';
import { useTimerResultNavigation } from './useTimerResultNavigation';

const Tab = createBottomTabNavigator<TabParamList>();

/** The Timer tab is navy down to the bottom edge, behind the tab bar too. */
function ThemedTabBar(props: BottomTabBarProps) {
  const themeName = useContext(ThemeContext);

  return (
    <ThemeContext value={TABS[props.state.index]?.name === 'Timer' ? 'navy' : themeName}>
      <TabBar {...props} />
    </ThemeContext>
  );
}

const renderTabBar = (props: BottomTabBarProps) => <ThemedTabBar {...props} />;

/** Renders nothing, so that the state it reads does not re-render the tabs. */
function AutomaticNavigation() {
  useTimerResultNavigation();
  useNotificationNavigation();
  return null;
}

/** The root of the stack, which stays mounted under every other screen. */
export function TabNavigator() {
  return (
    <>
      <Tab.Navigator
        tabBar={renderTabBar}
        screenLayout={renderScreenLayout}
        screenOptions={{ headerShown: false }}
      >
        {TABS.map(({ name, component, options }) => (
          <Tab.Screen key={name} name={name} component={component} options={options} />
        ))}
      </Tab.Navigator>
      <AutomaticNavigation />
    </>
  );
}
