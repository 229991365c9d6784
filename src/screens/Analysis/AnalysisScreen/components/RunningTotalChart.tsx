import { Stack } from '../../../../components/atoms/Stack';
import { Text } from '../../../../components/atoms/Text';
import { listBarAxisLabels } from '../../../../components/charts/BarPlot';
import { STROKES } from '../../../../components/charts/Drawing';
import { Legend } from '../../../../components/charts/Legend';
import { LinePlot } from '../../../../components/charts/LinePlot';
import { useColumnSelection } from '../../../../components/charts/TouchColumns';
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
  const { t, formatDuration, formatLabel } = useLocale();
  const { colors, isDark } = useTheme();
  const getSubject = useSubjectLookup();
  const selection = useColumnSelection();
  const {
    period: { kind },
    subjectId,
  } = scope;
  const points = listRunningTotals(scope, useStudyBars(scope));
  const selectedIndex = points.findIndex(point => point.key === selection.selectedKey);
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
      label: t(`analysis.priorPeriods.${isCalendarKind(kind) ? kind : 'custom'}`),
      lineStyle: { ...STROKES.reference, color: colors.textSecondary },
      values: points.map(point => point.priorMinutes),
    },
  ].filter(({ values }) => values.some(value => value !== null));
  const scale = useDurationScale(
    Math.max(...points.flatMap(point => [point.minutes ?? 0, point.priorMinutes ?? 0])),
    height,
  );
  const listValues = (index: number) =>
    series.flatMap(item => {
      const minutes = item.values[index] ?? null;
      return minutes === null ? [] : { ...item, value: formatDuration(minutes) };
    });

  return (
    <Stack gap="sm">
      <LinePlot
        scale={scale}
        axisLabels={listBarAxisLabels(points)}
        columns={points.map(({ key, title }, index) => ({
          key,
          position: getColumnPosition(index, points.length),
          label: `${title}: ${formatLabel(listValues(index).map(({ label, value }) => `${label} ${value}`))}`,
        }))}
        series={series}
        selection={selection}
      />
      {selectedIndex >= 0 && (
        <Text preset="captionStrong" align="center">
          {points[selectedIndex]?.title}
        </Text>
      )}
      <Legend items={selectedIndex >= 0 ? listValues(selectedIndex) : series} />
    </Stack>
  );
}
