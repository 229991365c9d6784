import { Screen } from '../../../components/templates/Screen';
import { useLocale } from '../../../i18n/LocaleContext';
import type { StackScreenProps } from '../../../navigation/types';

export function AnalysisShare({ navigation }: StackScreenProps<'AnalysisShare'>) {
  const { t } = useLocale();
  return <Screen title={t('analysis.title')} onBack={navigation.goBack} />;
}
