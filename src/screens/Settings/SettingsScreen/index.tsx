import { CrashCard, ErrorBoundary } from '../../../components/organisms/ErrorBoundary';
import { Screen } from '../../../components/templates/Screen';
import { useLocale } from '../../../i18n/LocaleContext';
import type { StackScreenProps } from '../../../navigation/types';
import { AboutSection } from './components/AboutSection';
import { DataSection } from './components/DataSection';
import { DisplaySection } from './components/DisplaySection';
import { PlusSection } from './components/PlusSection';
import { ReminderSection } from './components/ReminderSection';
import { StudySection } from './components/StudySection';
import { TimerSection } from './components/TimerSection';

export function SettingsScreen({ navigation }: StackScreenProps<'Settings'>) {
  const { t } = useLocale();

  return (
    <Screen title={t('settings.title')} onBack={navigation.goBack}>
      {/* A crash in these sections leaves Back up and Undo restore. */}
      <ErrorBoundary Fallback={CrashCard}>
        <PlusSection />
        <StudySection />
        <TimerSection />
        <ReminderSection />
        <DisplaySection />
      </ErrorBoundary>
      <DataSection />
      <AboutSection />
    </Screen>
  );
}
