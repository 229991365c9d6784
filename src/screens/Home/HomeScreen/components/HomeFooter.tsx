import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/atoms/Button';
import { styles } from '../styles';

export function HomeFooter() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Button
      label={t('home.addRecord')}
      size="large"
      onPress={() => navigation.navigate('RecordEditor')}
      style={styles.recordButton}
    />
  );
}
