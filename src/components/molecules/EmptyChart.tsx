import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useLocale } from '../../i18n/LocaleContext';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Caption } from '../atoms/Caption';
import { Icon } from '../atoms/Icon';
import { Row } from '../atoms/Row';
import { Stack } from '../atoms/Stack';

/** `reason` says why the chart is empty, or what would fill it. */
export function EmptyChart({ reason }: { reason?: string }) {
  const { t } = useLocale();
  const styles = useStyles();

  return (
    <Stack gap="xs" style={styles.container}>
      <Row justify="center">
        <Icon source={ChartColumn} color="textSecondary" size={18} />
        <Caption preset="captionStrong">{t('common.noData')}</Caption>
      </Row>
      {reason !== undefined && <Caption align="center">{reason}</Caption>}
    </Stack>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    paddingVertical: spacing.xl,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.muted,
  },
}));
