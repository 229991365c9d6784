import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import House from 'lucide-react-native/icons/house';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Timer from 'lucide-react-native/icons/timer';
import type { ComponentType } from 'react';
import { Bookshelf } from '../screens/Books/Bookshelf';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { CalendarScreen } from '../screens/Plans/CalendarScreen';
import { TestsScreen } from '../screens/Scores/TestsScreen';
import { TimerScreen } from '../screens/Timer/TimerScreen';
import type { TabParamList } from './types';

interface TabDefinition {
  name: keyof TabParamList;
  icon: LucideIcon;
  component: ComponentType;
  options?: BottomTabNavigationOptions;
}

export const TABS: readonly TabDefinition[] = [
  { name: 'Home', icon: House, component: HomeScreen },
  { name: 'Calendar', icon: CalendarDays, component: CalendarScreen },
  // Mounted at launch, so that the first Start from any screen does not wait for it.
  { name: 'Timer', icon: Timer, component: TimerScreen, options: { lazy: false } },
  { name: 'Tests', icon: ClipboardCheck, component: TestsScreen },
  { name: 'Books', icon: LibraryBig, component: Bookshelf },
];
