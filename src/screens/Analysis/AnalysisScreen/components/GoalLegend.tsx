import { Caption } from '../../../../components/atoms/Caption';
import { LineSample } from '../../../../components/atoms/LineSample';
import { Row } from '../../../../components/atoms/Row';
import { useLocale } from '../../../../i18n/LocaleContext';
import { useTheme } from '../../../../theme';

interface GoalLegendProps {
  goalMinutes: number;
  metDayCount: number;
}

export function GoalLegend({ goalMinutes, metDayCount }: GoalLegendProps) {
  const { t, formatDuration } = useLocale();
  const { colors } = useTheme();
  const duration = formatDuration(goalMinutes);

  return (
    <Row justify="center">
      <LineSample color={colors.textSecondary} thickness={1} dashArray={[4, 4]} />
      <Caption>
        {metDayCount > 0
          ? t('analysis.goalLineMet', { duration, count: metDayCount })
          : t('analysis.goalLine', { duration })}
      </Caption>
    </Row>
  );
}
