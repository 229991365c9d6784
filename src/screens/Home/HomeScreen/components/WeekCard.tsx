import { useNavigation } from '@react-navigation/native';
import { Card } from '../../../../components/atoms/Card';
import { StudyBarChart } from '../../../../components/charts/StudyBarChart';
import { CardHeader } from '../../../../components/molecules/CardHeader';
import { useAppData } from '../../../../context/StoreContext';
import { useToday } from '../../../../context/TodayContext';
import { sumBy } from '../../../../domain/collections/aggregate';
import { getTrailingRange } from '../../../../domain/dates/dateRange';
import { DAYS_PER_WEEK } from '../../../../domain/dates/timeUnits';
import { useGoalTarget } from '../../../../hooks/useGoalTarget';
import { useStudyBars } from '../../../../hooks/useStudyBars';
import { useLocale } from '../../../../i18n/LocaleContext';

const CHART_HEIGHT = 96;

export function WeekCard() {
  const { t, formatDuration } = useLocale();
  const navigation = useNavigation();
  const today = useToday();
  const records = useAppData(data => data.records);
  const getGoalTarget = useGoalTarget('dailyMinutes', null);
  const bars = useStudyBars(records, getTrailingRange(today, DAYS_PER_WEEK), 'day');
  const duration = formatDuration(sumBy(bars, bar => bar.totalMinutes));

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
      <StudyBarChart
        bars={bars.map(bar => ({ ...bar, goalMinutes: getGoalTarget(bar.range.startDate) }))}
        height={CHART_HEIGHT}

        getLinks={({ range }) => [
          {
            label: t('analysis.reviewDay'),
            onPress: () => navigation.navigate('DayReview', { date: range.startDate }),
          },
        ]}
      />
    </Card>
  );
}
