import { useNavigation } from '@react-navigation/native';
import { Timeline } from '../../../../components/charts/Timeline';
import { useAppData } from '../../../../context/StoreContext';
import type { AnalysisScope } from '../../../../domain/analysis/scope';
import { listItemsOnDate } from '../../../../domain/collections/monthlyLists';
import { listDates } from '../../../../domain/dates/dateRange';
import { getTime } from '../../../../domain/dates/localTime';
import { listTimelineBlocks } from '../../../../domain/plans/dayTimeline';
import { sortRecordsByStart, type StudyRecord } from '../../../../domain/records/studyRecord';
import { useSubjectLookup } from '../../../../hooks/useSubjectLookup';
import { useLocale } from '../../../../i18n/LocaleContext';
import { useHourBars } from '../hooks/useHourBars';
import { PeakCard } from './PeakCard';

/** A row per day, with each session at its time. Tapping a row opens that day's review. */
export function WeekTimelineCard({ scope }: { scope: AnalysisScope }) {
  const { t, formatDate, formatDuration, formatLabel, formatTime } = useLocale();
  const navigation = useNavigation();
  const getSubject = useSubjectLookup();
  const dayStartHour = useAppData(data => data.settings.dayStartHour);
  const { bars, untimedNote } = useHourBars(scope);

  const formatSession = ({ subjectId, startAt, minutes }: StudyRecord) =>
    startAt &&
    t('analysis.session', {
      subject: getSubject(subjectId).name,
      duration: formatDuration(minutes),
      time: formatTime(getTime(startAt)),
    });

  const rows = listDates(scope.period.range).map(date => {
    const records = sortRecordsByStart(listItemsOnDate(scope.records, date));
    return {
      label: formatDate(date, 'weekday'),
      isEmphasized: date === scope.today,
      blocks: listTimelineBlocks(records, dayStartHour),
      link: {
        label: formatLabel([formatDate(date, 'long'), ...records.map(formatSession)]),
        onPress: () => navigation.navigate('DayReview', { date }),
      },
    };
  });

  return (
    <PeakCard
      scope={scope}
      title={t('analysis.yourWeek')}
      bars={bars}
      formatPeak={hours => t('analysis.peakHour', { hours })}
      footnote={untimedNote}
      emptyReason={untimedNote}
    >
      <Timeline rows={rows} dayStartHour={dayStartHour} getSubject={getSubject} />
    </PeakCard>
  );
}
