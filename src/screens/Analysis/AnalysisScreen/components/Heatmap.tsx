import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Caption } from '../../../../components/atoms/Caption';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { WidthMeasurer } from '../../../../components/atoms/WidthMeasurer';
import { ChartDetails } from '../../../../components/charts/ChartDetails';
import { useToday } from '../../../../context/TodayContext';
import type { HeatmapWeek } from '../../../../domain/analysis/heatmap';
import { isInRange } from '../../../../domain/dates/dateRange';
import { getMonth } from '../../../../domain/dates/localDate';
import { useRangeFormatter } from '../../../../hooks/useRangeFormatter';
import { useLocale } from '../../../../i18n/LocaleContext';
import { HEAT_LEVELS } from '../../../../theme';
import type { AnalysisScope } from '../hooks/useAnalysisScope';
import { useHeatmapColor } from '../hooks/useHeatmapColor';
import { HeatmapColumn } from './HeatmapColumn';

/** More weeks are split into two rows, which keeps the cells legible. */
const MAX_COLUMN_COUNT = 31;

/** Returns whether `week` contains the 7th, which makes it the first whole week of its month. */
function isFirstWeekOfMonth({ range }: HeatmapWeek): boolean {
  return isInRange(`${getMonth(range.startDate)}-07`, range);
}

/** A column of days for each of `weeks`. Tapping a column shows its values. */
export function Heatmap({ weeks, scope }: { weeks: readonly HeatmapWeek[]; scope: AnalysisScope }) {
  const { t, formatDate, formatDuration, formatRelativeDate } = useLocale();
  const getColor = useHeatmapColor();
  const formatRange = useRangeFormatter();
  const navigation = useNavigation();
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState<string>();
  const selectedWeek = weeks.find(week => week.range.startDate === selectedDate);

  const columnCount = weeks.length > MAX_COLUMN_COUNT ? Math.ceil(weeks.length / 2) : weeks.length;

  return (
    <Stack gap="sm">
      <WidthMeasurer>
        {width =>
          [weeks.slice(0, columnCount), weeks.slice(columnCount)].map((rowWeeks, rowIndex) => (
            <Row key={rowIndex} gap="none" align="flex-start">
              {rowWeeks.map(week => (
                <HeatmapColumn
                  key={week.range.startDate}
                  week={week}
                  title={formatRange(week.range)}
                  axisLabel={
                    isFirstWeekOfMonth(week) ? formatDate(week.range.startDate, 'month') : undefined
                  }
                  width={width / columnCount}
                  lastDate={scope.historyRange.endDate}
                  isSelected={week === selectedWeek}

                  onPress={() =>
                    setSelectedDate(week === selectedWeek ? undefined : week.range.startDate)
                  }
                />
              ))}
            </Row>
          ))
        }
      </WidthMeasurer>
      <Row aria-hidden wrap gap="md" justify="flex-end" style={styles.legend}>
        {HEAT_LEVELS.map(({ minMinutes }) => (
          <Row key={minMinutes} gap="xs">
            <View style={[styles.swatch, { backgroundColor: getColor(minMinutes) }]} />
            <Caption preset="axis">
              {t('analysis.atLeast', { duration: formatDuration(minMinutes) })}
            </Caption>
          </Row>
        ))}
      </Row>
      {selectedWeek && (
        <ChartDetails
          title={formatRange(selectedWeek.range)}
          totalMinutes={selectedWeek.totalMinutes}
          rows={selectedWeek.days.map(({ date, totalMinutes }) => ({
            key: date,
            label: formatRelativeDate(date, today),
            color: getColor(totalMinutes),
            minutes: totalMinutes,
          }))}
          links={[
            {
              label: t('analysis.seeRecords'),
              onPress: () =>
                navigation.navigate('History', {
                  range: selectedWeek.range,
                  subjectId: scope.subjectId ?? undefined,
                }),
            },
          ]}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  legend: { rowGap: 0 },
  swatch: { width: 12, height: 12, borderRadius: 3 },
});
