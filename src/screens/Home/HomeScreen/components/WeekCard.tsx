import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue } from 'react';
import { Card } from '../../../../components/atoms/Card';
import { StudyBarChart } from '../../../../components/charts/StudyBarChart';
import { CardHeader } from '../../../../components/molecules/CardHeader';
import { EmptyChart } from '../../../../components/molecules/EmptyChart';
import { useAppData } from '../../../../context/StoreContext';
import { useToday } from '../../../../context/TodayContext';
import type { AppData } from '../../../../domain/appData';
import { sumBy } from '../../../../domain/collections/aggregate';
import { getTrailingRange } from '../../../../domain/dates/dateRange';
import { DAYS_PER_WEEK } from '../../../../domain/dates/timeUnits';
import { findLastStudyDate } from '../../../../domain/records/studyTotals';
import { useStudyBars } from '../../../../hooks/useStudyBars';
import { useLocale } from '../../../../i18n/LocaleContext';

const CHART_HEIGHT = 96;

const WeekSummary = memo(function WeekSummaryContent({ records }: Pick<AppData, 'records'>) {
  const { t, formatDuration, formatRelativeDate } = useLocale();
  const navigation = useNavigation();
  const today = useToday();
  const range = getTrailingRange(today, DAYS_PER_WEEK);
  const bars = useStudyBars({ records, period: { kind: 'custom', range }, subjectId: null });
  const totalMinutes = sumBy(bars, bar => bar.totalMinutes);
  const duration = formatDuration(totalMinutes);

  function formatEmptyReason(): string {
    const lastStudyDate = findLastStudyDate(records, today);
    return lastStudyDate
      ? t('home.lastStudied', { date: formatRelativeDate(lastStudyDate, today) })
      : t('analysis.emptyReasons.noRecords');
  }

  return (
    <Card isRaised gap="sm">
      <CardHeader
        title={t('home.lastSevenDays')}
        detail={duration}
        link={{
          label: t('home.openAnalysis', { duration }),
          onPress: () => navigation.navigate('Analysis'),
        }}
      />
      {totalMinutes === 0 ? (
        <EmptyChart reason={formatEmptyReason()} />
      ) : (
        <StudyBarChart
          bars={bars}
          height={CHART_HEIGHT}
          getLinks={bar => [
            {
              label: t('analysis.reviewDay'),
              onPress: () => navigation.navigate('DayReview', { date: bar.range.startDate }),
            },
          ]}
        />
      )}
    </Card>
  );
});

/** Redraws in a background render, so that saving a record does not wait for the chart. */
export function WeekCard() {
  const records = useDeferredValue(useAppData(data => data.records));
  return <WeekSummary records={records} />;
}
