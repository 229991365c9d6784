import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Caption } from '../../../../components/atoms/Caption';
import { Row } from '../../../../components/atoms/Row';
import { useFormatters } from '../../../../i18n/formatters';
import { createThemedStyles } from '../../../../theme';

interface GoalLegendProps {
  goalMinutes: number;
  metDayCount: number;
}

export function GoalLegend({ goalMinutes, metDayCount }: GoalLegendProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const styles = useStyles();
  const duration = formatDuration(goalMinutes);

  return (
    <Row justify="center">
      <Row gap="xs">
        <View style={styles.dash} />
        <View style={styles.dash} />
        <View style={styles.dash} />
      </Row>
      <Caption>
        {metDayCount > 0
          ? t('analysis.goalLineMet', { duration, count: metDayCount })
          : t('analysis.goalLine', { duration })}
      </Caption>
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  dash: { width: 4, height: 1, backgroundColor: colors.textSecondary },
}));
