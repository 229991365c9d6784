import { Screen } from '../../../components/templates/Screen';
import { useLocale } from '../../../i18n/LocaleContext';
import type { StackScreenProps } from '../../../navigation/types';

export function ImportScreen({ navigation }: StackScreenProps<'Import'>) {
  const { t } = useLocale();
  return <Screen title={t('csvImport.title')} onBack={navigation.goBack} />;
}
