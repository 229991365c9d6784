import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/templates/Screen';
import type { StackScreenProps } from '../../../navigation/types';
import { DisplaySection } from './components/DisplaySection';
import { StudySection } from './components/StudySection';

export function SettingsScreen({ navigation }: StackScreenProps<'Settings'>) {
  const { t } = useTranslation();

  return (
    <Screen title={t('settings.title')} onBack={navigation.goBack}>
      <StudySection />
      <DisplaySection />
    </Screen>
  );
}
