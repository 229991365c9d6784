import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AnalysisScreen } from '../screens/Analysis/AnalysisScreen';
import { AnalysisShare } from '../screens/Analysis/AnalysisShare';
import { BookDetail } from '../screens/Books/BookDetail';
import { BookEditor } from '../screens/Books/BookEditor';
import { BookQuotaDays } from '../screens/Books/BookQuotaDays';
import { LogProgress } from '../screens/Books/LogProgress';
import { DeleteAllDataScreen } from '../screens/Data/DeleteAllDataScreen';
import { ExportScreen } from '../screens/Data/ExportScreen';
import { ImportScreen } from '../screens/Data/ImportScreen';
import { RestoreScreen } from '../screens/Data/RestoreScreen';
import { GoalEditor } from '../screens/Goals/GoalEditor';
import { GoalsScreen } from '../screens/Goals/GoalsScreen';
import { DayReview } from '../screens/Plans/DayReview';
import { PlanEditor } from '../screens/Plans/PlanEditor';
import { LegalScreen } from '../screens/Plus/LegalScreen';
import { PurchaseScreen } from '../screens/Plus/PurchaseScreen';
import { HistoryScreen } from '../screens/Records/HistoryScreen';
import { RecordEditor } from '../screens/Records/RecordEditor';
import { SubjectTrend } from '../screens/Scores/SubjectTrend';
import { TestEditor } from '../screens/Scores/TestEditor';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { SubjectEditor } from '../screens/Subjects/SubjectEditor';
import { SubjectsScreen } from '../screens/Subjects/SubjectsScreen';
import { useReducedMotion, useTheme } from '../theme';
import { TabNavigator } from './TabNavigator';
import { renderScreenLayout } from './screenLayout';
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
        screenLayout={renderScreenLayout}
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Subjects" component={SubjectsScreen} />
        <Stack.Screen name="Analysis" component={AnalysisScreen} />
        <Stack.Screen name="AnalysisShare" component={AnalysisShare} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="Goals" component={GoalsScreen} />
        <Stack.Screen name="BookDetail" component={BookDetail} />
        <Stack.Screen name="BookQuotaDays" component={BookQuotaDays} />
        <Stack.Screen name="DayReview" component={DayReview} />
        <Stack.Screen name="SubjectTrend" component={SubjectTrend} />
        <Stack.Screen name="Legal" component={LegalScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
        <Stack.Screen name="DeleteAllData" component={DeleteAllDataScreen} />
        {/* Editors are pushed, not presented: an iOS modal screen would cover toasts and dialogs. */}
        <Stack.Group screenOptions={{ animation: isMotionReduced ? 'fade' : 'slide_from_bottom' }}>
          <Stack.Screen name="RecordEditor" component={RecordEditor} />
          <Stack.Screen name="SubjectEditor" component={SubjectEditor} />
          <Stack.Screen name="GoalEditor" component={GoalEditor} />
          <Stack.Screen name="BookEditor" component={BookEditor} />
          <Stack.Screen name="LogProgress" component={LogProgress} />
          <Stack.Screen name="PlanEditor" component={PlanEditor} />
          <Stack.Screen name="TestEditor" component={TestEditor} />
          <Stack.Screen name="Purchase" component={PurchaseScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
