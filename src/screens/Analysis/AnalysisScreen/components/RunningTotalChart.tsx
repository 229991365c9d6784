import { listBarAxisLabels } from '../../../../components/charts/BarPlot';
import { STROKES } from '../../../../components/charts/Drawing';
import { LinePlot } from '../../../../components/charts/LinePlot';
import { getColumnPosition } from '../../../../components/charts/plotGeometry';
import { useDurationScale } from '../../../../components/charts/useDurationScale';
import { listRunningTotals } from '../../../../domain/analysis/buckets';
import { isCalendarKind } from '../../../../domain/analysis/period';
import type { AnalysisScope } from '../../../../domain/analysis/scope';
import { useStudyBars } from '../../../../hooks/useStudyBars';
import { useSubjectLookup } from '../../../../hooks/useSubjectLookup';
import { useLocale } from '../../../../i18n/LocaleContext';
import { useTheme } from '../../../../theme';

/** The period's cumulative study time against the prior period's. Tapping a point shows both. */
export function RunningTotalChart({ scope, height }: { scope: AnalysisScope; height: number }) {
  const { t, formatDuration } = useLocale();
  const { colors, isDark } = useTheme();
  const getSubject = useSubjectLookup();
  const { period, subjectId } = scope;
  const points = listRunningTotals(scope, useStudyBars(scope));
  // The accent is too pale for a line on a light card.
  const defaultColor = isDark ? colors.accent : colors.heatHighest;

  const series = [
    {
      name: 'total',
      label: t('analysis.chartViews.runningTotal'),
      lineStyle: {
        ...STROKES.actual,
        color: subjectId === null ? defaultColor : getSubject(subjectId).color,
      },
      values: points.map(point => point.minutes),
    },
    {
      name: 'prior',
      label: t(`analysis.priorPeriods.${isCalendarKind(period.kind) ? period.kind : 'custom'}`),
      lineStyle: { ...STROKES.reference, color: colors.textSecondary },
      values: points.map(point => point.priorMinutes),
    },
  ];
  const scale = useDurationScale(
    Math.max(...points.flatMap(point => [point.minutes ?? 0, point.priorMinutes ?? 0])),
    height,
  );

  return (
    <LinePlot
      scale={scale}
      axisLabels={listBarAxisLabels(points)}
      columns={points.map(({ key, title }, index) => ({
        key,
        title,
        position: getColumnPosition(index, points.length),
      }))}
      series={series}
      formatValue={formatDuration}
    />
  );
}
