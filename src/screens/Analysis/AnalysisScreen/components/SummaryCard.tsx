import { Card } from '../../../../components/atoms/Card';
import { Divider } from '../../../../components/atoms/Divider';
import { DurationFigure } from '../../../../components/atoms/DurationFigure';
import { Row } from '../../../../components/atoms/Row';
import { StatRow } from '../../../../components/molecules/StatRow';
import { useToday } from '../../../../context/TodayContext';
import { summarizePeriod } from '../../../../domain/analysis/periodTotals';
import { isInRange } from '../../../../domain/dates/dateRange';
import { calculateStreaks } from '../../../../domain/records/streak';
import { useLocale } from '../../../../i18n/LocaleContext';
import type { AnalysisScope } from '../hooks/useAnalysisScope';
import { usePlanCompletionStat } from '../hooks/usePlanCompletionStat';
import { PeriodChange } from './PeriodChange';
import { PeriodChart } from './PeriodChart';
import { PeriodHeader } from './PeriodHeader';

interface SummaryCardProps {
  scope: AnalysisScope;
  onStep(offset: -1 | 1): void;
}

export function SummaryCard({ scope, onStep }: SummaryCardProps) {
  const { t, formatDuration } = useLocale();
  const today = useToday();
  const { period, records, subjectId } = scope;
  const { totalMinutes, dailyAverageMinutes, changeMinutes } = summarizePeriod(
    records,
    period,
    today,
  );
  const { currentDayCount } = calculateStreaks(records, today);
  const planCompletionStat = usePlanCompletionStat(period.range, subjectId);

  return (
    <Card isRaised>
      <PeriodHeader scope={scope} onStep={onStep} />
      <Row wrap gap="xs" justify="space-between">
        <DurationFigure
          role="heading"
          aria-label={t('analysis.total', { duration: formatDuration(totalMinutes) })}
          minutes={totalMinutes}
        />
        {period.kind !== 'all' && changeMinutes !== null && (
          <PeriodChange
            kind={period.kind}
            changeMinutes={changeMinutes}
            isInProgress={isInRange(today, period.range)}
          />
        )}
      </Row>
      <PeriodChart scope={scope} />
      <Divider />
      <StatRow
        stats={[
          { label: t('analysis.dailyAverage'), value: formatDuration(dailyAverageMinutes) },
          ...(planCompletionStat ? [planCompletionStat] : []),
          { label: t('analysis.streak'), value: t('common.dayCount', { count: currentDayCount }) },
        ]}
      />
    </Card>
  );
}
