import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useLocale } from '../../i18n/LocaleContext';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Caption } from '../atoms/Caption';
import { Icon } from '../atoms/Icon';
import { Row } from '../atoms/Row';

export function EmptyChart() {
  const { t } = useLocale();

  return (
    <Row justify="center" style={useStyles().container}>
      <Icon source={ChartColumn} color="textSecondary" size={18} />
      <Caption>{t('common.noData')}</Caption>
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { padding: spacing.xl, borderRadius: radii.md, backgroundColor: colors.muted },
}));
