import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { RecordEditor } from '../screens/Records/RecordEditor';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { SubjectEditor } from '../screens/Subjects/SubjectEditor';
import { SubjectsScreen } from '../screens/Subjects/SubjectsScreen';
import { useReducedMotion, useTheme } from '../theme';
import { TabNavigator } from './TabNavigator';
import type { StackParamList } from './types';

const Stack = createNativeStackNavigator<StackParamList>();

export function RootNavigator() {
  const { colors, isDark } = useTheme();
  const isMotionReduced = useReducedMotion();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Subjects" component={SubjectsScreen} />
        {/* Editors are pushed, not presented: an iOS modal screen would cover toasts and dialogs. */}
        <Stack.Group screenOptions={{ animation: isMotionReduced ? 'fade' : 'slide_from_bottom' }}>
          <Stack.Screen name="RecordEditor" component={RecordEditor} />
          <Stack.Screen name="SubjectEditor" component={SubjectEditor} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
