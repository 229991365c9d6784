import { StyleSheet } from 'react-native';
import { Caption } from '../../../../components/atoms/Caption';
import { Card } from '../../../../components/atoms/Card';
import { DurationFigure } from '../../../../components/atoms/DurationFigure';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { ComparisonMeterList } from '../../../../components/organisms/ComparisonMeter';
import { CountdownLink } from '../../../../components/organisms/CountdownLink';
import { PlannedTimeBar } from '../../../../components/organisms/PlannedTimeBar';
import { useToday } from '../../../../context/TodayContext';
import type { LocalDate } from '../../../../domain/dates/localDate';
import { sumComparisons } from '../../../../domain/plans/planComparison';
import { useCountdowns } from '../../../../hooks/useCountdowns';
import { useDayComparisons } from '../../../../hooks/useDayComparisons';
import { useLocale } from '../../../../i18n/LocaleContext';

/** The headline is the studied time, or the planned time if `date` is in the future. */
export function DayComparisonCard({ date }: { date: LocalDate }) {
  const { t, formatDuration } = useLocale();
  const isFuture = date > useToday();
  const countdowns = useCountdowns().filter(countdown => countdown.date === date);
  const comparisons = useDayComparisons(date);
  const { plannedMinutes, actualMinutes } = sumComparisons(comparisons);

  return (
    <Card isRaised>
      <Stack>
        <Caption>{t(isFuture ? 'plans.review.planned' : 'plans.review.studied')}</Caption>
        <Row wrap align="baseline" style={styles.headline}>
          <DurationFigure minutes={isFuture ? plannedMinutes : actualMinutes} />
          {!isFuture && plannedMinutes > 0 && (
            <Caption>{t('plans.ofPlanned', { planned: formatDuration(plannedMinutes) })}</Caption>
          )}
        </Row>
      </Stack>
      {isFuture ? (
        <PlannedTimeBar comparisons={comparisons} />
      ) : (
        <ComparisonMeterList comparisons={comparisons} />
      )}
      {countdowns.map(countdown => (
        <CountdownLink key={countdown.id} countdown={countdown} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ headline: { rowGap: 0 } });
