import type { ReactNode } from 'react';
import { Caption } from '../../../../components/atoms/Caption';
import { Card } from '../../../../components/atoms/Card';
import type { StudyBar } from '../../../../components/charts/BarPlot';
import { CardHeader } from '../../../../components/molecules/CardHeader';
import { EmptyChart } from '../../../../components/molecules/EmptyChart';
import type { AnalysisScope } from '../../../../domain/analysis/scope';
import { usePeriodFormatters } from '../../../../hooks/usePeriodFormatters';

interface PeakCardProps {
  scope: AnalysisScope;
  title: string;
  bars: readonly StudyBar[];
  /** Receives the title of the highest of `bars`. */
  formatPeak(barTitle: string): string;
  footnote?: string;
  /** Replaces the reason that applies to the whole period. */
  emptyReason?: string;
  children: ReactNode;
}

/** The card of a chart of when the student studies. Its header names the peak. */
export function PeakCard({
  scope,
  title,
  bars,
  formatPeak,
  footnote,
  emptyReason,
  children,
}: PeakCardProps) {
  const { formatEmptyReason } = usePeriodFormatters(scope);
  const peakBar = bars.reduce((peak, bar) => (bar.totalMinutes > peak.totalMinutes ? bar : peak));
  const hasData = peakBar.totalMinutes > 0;

  return (
    <Card gap={hasData ? 'sm' : 'md'}>
      <CardHeader title={title} detail={hasData ? formatPeak(peakBar.title) : undefined} />
      {hasData ? children : <EmptyChart reason={emptyReason ?? formatEmptyReason()} />}
      {hasData && footnote !== undefined && <Caption>{footnote}</Caption>}
    </Card>
  );
}
