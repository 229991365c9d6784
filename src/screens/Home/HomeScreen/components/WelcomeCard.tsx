import { useNavigation } from '@react-navigation/native';
import Sprout from 'lucide-react-native/icons/sprout';
import { Button } from '../../../../components/atoms/Button';
import { Card } from '../../../../components/atoms/Card';
import { EmptyState } from '../../../../components/molecules/EmptyState';
import { useLocale } from '../../../../i18n/LocaleContext';

export function WelcomeCard() {
  const { t } = useLocale();
  const navigation = useNavigation();

  return (
    <Card isRaised>
      <EmptyState icon={Sprout} title={t('home.welcomeTitle')} message={t('home.welcomeMessage')}>
        <Button label={t('home.firstRecord')} onPress={() => navigation.navigate('RecordEditor')} />
        <Button
          variant="link"
          label={t('data.restore.title')}
          onPress={() => navigation.navigate('Restore')}
        />
        <Button
          variant="link"
          label={t('csvImport.title')}
          onPress={() => navigation.navigate('Import')}
        />
      </EmptyState>
    </Card>
  );
}
