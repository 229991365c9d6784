import { useState } from 'react';
import { View } from 'react-native';
import { Stack } from '../../../../../components/atoms/Stack';
import { WidthMeasurer } from '../../../../../components/atoms/WidthMeasurer';
import { useToday } from '../../../../../context/TodayContext';
import type { BookProgress } from '../../../../../domain/books/bookProgress';
import { buildProgressSeries } from '../../../../../domain/books/progressSeries';
import type { LocalDate } from '../../../../../domain/dates/localDate';
import { useSubjectLookup } from '../../../../../hooks/useSubjectLookup';
import { useTheme } from '../../../../../theme';
import { ChartAxes } from './ChartAxes';
import { ChartLegend } from './ChartLegend';
import { ChartLines } from './ChartLines';
import { PointColumns } from './PointColumns';
import { CHART_HEIGHT, createChartLayout, getLineStyles } from './chartLayout';

/** Cumulative units against the quota, with the forecast. Tapping a date shows its values. */
export function ProgressChart({ progress }: { progress: BookProgress }) {
  const { colors } = useTheme();
  const today = useToday();
  const getSubject = useSubjectLookup();
  const [selectedDate, setSelectedDate] = useState<LocalDate>();
  const series = buildProgressSeries(progress, today);
  const lineStyles = getLineStyles(getSubject(progress.book.subjectId).color, colors.textSecondary);

  return (
    <Stack gap="xs">
      <WidthMeasurer>
        {width => {
          const layout = createChartLayout(series.range, progress.pass.totalUnits, width);
          return (
            <View style={{ height: CHART_HEIGHT }}>
              <ChartAxes layout={layout} />
              <PointColumns
                points={series.points}
                layout={layout}
                selectedDate={selectedDate}
                onSelect={date => setSelectedDate(date === selectedDate ? undefined : date)}
              />
              <ChartLines points={series.points} layout={layout} lineStyles={lineStyles} />
            </View>
          );
        }}
      </WidthMeasurer>
      <ChartLegend points={series.points} selectedDate={selectedDate} lineStyles={lineStyles} />
    </Stack>
  );
}
