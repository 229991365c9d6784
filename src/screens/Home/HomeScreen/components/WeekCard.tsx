import { useTranslation } from 'react-i18next';
import { Card } from '../../../../components/atoms/Card';
import { CardHeader } from '../../../../components/molecules/CardHeader';
import { StudyBarChart, type StudyBar } from '../../../../components/organisms/StudyBarChart';
import { useAppData } from '../../../../context/StoreContext';
import { useToday } from '../../../../context/TodayContext';
import { sumBy } from '../../../../domain/collections/aggregate';
import { getTrailingRange } from '../../../../domain/dates/dateRange';
import { DAYS_PER_WEEK } from '../../../../domain/dates/localDate';
import { listDayTotals, listSubjectMinutes } from '../../../../domain/records/studyTotals';
import { useSubjectLookup } from '../../../../hooks/useSubjectLookup';
import { useFormatters } from '../../../../i18n/formatters';

const CHART_HEIGHT = 96;

export function WeekCard() {
  const { t } = useTranslation();
  const { formatDate, formatDuration, formatRelativeDate } = useFormatters();
  const today = useToday();
  const records = useAppData(data => data.records);
  const getSubject = useSubjectLookup();

  const bars = listDayTotals(records, getTrailingRange(today, DAYS_PER_WEEK)).map(
    (day): StudyBar => ({
      key: day.date,
      title: formatRelativeDate(day.date, today),
      axisLabel: formatDate(day.date, 'weekday'),
      isCurrent: day.date === today,
      totalMinutes: day.totalMinutes,
      segments: listSubjectMinutes(day, getSubject),
    }),
  );

  return (
    <Card isRaised gap="sm">
      <CardHeader
        title={t('home.lastSevenDays')}
        detail={formatDuration(sumBy(bars, bar => bar.totalMinutes))}
      />
      <StudyBarChart bars={bars} height={CHART_HEIGHT} />
    </Card>
  );
}
