import type { LucideIcon } from 'lucide-react-native';
import House from 'lucide-react-native/icons/house';
import type { ComponentType } from 'react';
import { HomeScreen } from '../screens/Home/HomeScreen';
import type { TabParamList } from './types';

interface TabDefinition {
  name: keyof TabParamList;
  icon: LucideIcon;
  component: ComponentType;
}

export const TABS: readonly TabDefinition[] = [
  { name: 'Home', icon: House, component: HomeScreen },
];
