import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { Icon } from '../../../../components/atoms/Icon';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { Touchable } from '../../../../components/atoms/Touchable';
import { useLocale } from '../../../../i18n/LocaleContext';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '../../../../theme';

const OPTIONS = [
  { view: 'bars', icon: ChartColumn },
  { view: 'runningTotal', icon: ChartLine },
] as const;

export type ChartView = (typeof OPTIONS)[number]['view'];

export function ChartViewToggle({
  value,
  onChange,
}: {
  value: ChartView;
  onChange(view: ChartView): void;
}) {
  const { t } = useLocale();
  const styles = useStyles();

  return (
    <Row role="radiogroup" aria-label={t('analysis.chartView')} gap="none" style={styles.track}>
      {OPTIONS.map(({ view, icon }) => (
        <Touchable
          key={view}
          role="radio"
          aria-label={t(`analysis.chartViews.${view}`)}
          aria-checked={view === value}
          onPress={() => onChange(view)}
          style={styles.target}
        >
          <Stack fill align="center" justify="center" style={view === value && styles.selected}>
            <Icon source={icon} color={view === value ? 'onSelected' : 'text'} size={18} />
          </Stack>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: { marginLeft: 'auto', borderRadius: radii.pill, backgroundColor: colors.muted },
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: spacing.xs },
  selected: { borderRadius: radii.pill, backgroundColor: colors.selected },
}));
