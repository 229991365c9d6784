import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../../components/atoms/Badge';
import { Caption } from '../../../../components/atoms/Caption';
import { Card } from '../../../../components/atoms/Card';
import { Divider } from '../../../../components/atoms/Divider';
import { DurationFigure } from '../../../../components/atoms/DurationFigure';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { EmptyChart } from '../../../../components/molecules/EmptyChart';
import { summarizePeriod } from '../../../../domain/analysis/periodTotals';
import type { AnalysisScope } from '../../../../domain/analysis/scope';
import { usePeriodFormatters } from '../../../../hooks/usePeriodFormatters';
import { useLocale } from '../../../../i18n/LocaleContext';
import { textPresets, useContentWidth } from '../../../../theme';
import type { PeriodControlProps } from '../hooks/useAnalysisScope';
import { ChartViewToggle, type ChartView } from './ChartViewToggle';
import { PeriodChart } from './PeriodChart';
import { PeriodHeader } from './PeriodHeader';
import { RunningTotalChart } from './RunningTotalChart';
import { SummaryStats } from './SummaryStats';

const CHART_HEIGHT = 140;
/** From 100 hours, or on a narrow screen, the total needs smaller digits to fit beside the toggle. */
const MIN_LONG_TOTAL_MINUTES = 6000;
const MIN_REGULAR_WIDTH = 375;

function PeriodChange({ scope, changeMinutes }: { scope: AnalysisScope; changeMinutes: number }) {
  const { change, comparison } = usePeriodFormatters(scope).formatChange(changeMinutes);

  return (
    <Row accessible role="group" aria-label={`${change} ${comparison}`}>
      <Badge label={change} tone={changeMinutes > 0 ? 'success' : 'neutral'} />
      <Caption>{comparison}</Caption>
    </Row>
  );
}

export function SummaryCard(props: PeriodControlProps) {
  const { scope } = props;
  const { t, formatDuration } = useLocale();
  const { formatEmptyReason } = usePeriodFormatters(scope);
  const isNarrow = useContentWidth() < MIN_REGULAR_WIDTH;
  const [chartView, setChartView] = useState<ChartView>('bars');
  const summary = summarizePeriod(scope);
  const { totalMinutes, changeMinutes } = summary;
  const Chart = chartView === 'bars' ? PeriodChart : RunningTotalChart;

  return (
    <Card isRaised>
      <PeriodHeader {...props} />
      <Stack>
        <Row wrap gap="xs">
          <DurationFigure
            role="heading"
            aria-label={t('analysis.total', { duration: formatDuration(totalMinutes) })}
            minutes={totalMinutes}
            style={(isNarrow || totalMinutes >= MIN_LONG_TOTAL_MINUTES) && styles.compactTotal}
          />
          {totalMinutes > 0 && <ChartViewToggle value={chartView} onChange={setChartView} />}
        </Row>
        {changeMinutes !== null && <PeriodChange scope={scope} changeMinutes={changeMinutes} />}
      </Stack>
      {totalMinutes > 0 ? (
        <Chart {...props} height={CHART_HEIGHT} />
      ) : (
        <EmptyChart reason={formatEmptyReason()} />
      )}
      <Divider />
      <SummaryStats scope={scope} summary={summary} />
    </Card>
  );
}

const styles = StyleSheet.create({
  compactTotal: { fontSize: 0.75 * textPresets.figure.fontSize },
});
