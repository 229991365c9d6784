import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { ListRow } from '../../../../components/molecules/ListRow';
import { RowGroup } from '../../../../components/molecules/RowGroup';
import { useLocale } from '../../../../i18n/LocaleContext';

export function AboutSection() {
  const { t } = useLocale();
  const navigation = useNavigation();

  return (
    <RowGroup title={t('plus.settings.about')}>
      <ListRow
        icon={FileText}
        label={t('plus.legal.terms.title')}
        onPress={() => navigation.navigate('Legal', { page: 'terms' })}
      />
      <ListRow
        icon={ShieldCheck}
        label={t('plus.legal.privacy.title')}
        onPress={() => navigation.navigate('Legal', { page: 'privacy' })}
      />
    </RowGroup>
  );
}
