import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Lock from 'lucide-react-native/icons/lock';
import { Button } from '../../../../components/atoms/Button';
import { Caption } from '../../../../components/atoms/Caption';
import { Card } from '../../../../components/atoms/Card';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { CardHeader } from '../../../../components/molecules/CardHeader';
import { EmptyState } from '../../../../components/molecules/EmptyState';
import { PagedList } from '../../../../components/molecules/PagedList';
import { ComparisonMeter } from '../../../../components/organisms/ComparisonMeter';
import { useToday } from '../../../../context/TodayContext';
import type { DateRange } from '../../../../domain/dates/dateRange';
import { listSubjectReports, sumComparisons } from '../../../../domain/plans/planComparison';
import { useIsPlusActive } from '../../../../hooks/useIsPlusActive';
import { usePlanData } from '../../../../hooks/usePlanData';
import { useSubjectLookup } from '../../../../hooks/useSubjectLookup';
import { useLocale } from '../../../../i18n/LocaleContext';
import { PlanReportCell } from './PlanReportCell';

interface PlanReportProps {
  range: DateRange;
  subjectId: string | null;
}

function PlanReport({ range, subjectId }: PlanReportProps) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const today = useToday();
  const reports = listSubjectReports(usePlanData(), range, useSubjectLookup()).filter(
    ({ subject }) => subjectId === null || subject.id === subjectId,
  );

  if (sumComparisons(reports).plannedMinutes === 0) {
    return (
      <EmptyState icon={CalendarPlus} message={t('plans.report.empty')}>
        <Button
          variant="secondary"
          label={t('plans.add')}
          onPress={() => navigation.navigate('PlanEditor', { date: today })}
        />
      </EmptyState>
    );
  }
  return (
    <Stack gap="lg">
      <PagedList items={reports}>
        {visibleReports =>
          visibleReports.map(({ days, ...total }) => (
            <Stack key={total.subject.id} gap="sm">
              <ComparisonMeter {...total} />
              <Row gap="none" align="stretch">
                {days.map(day => (
                  <PlanReportCell key={day.date} subject={total.subject} day={day} today={today} />
                ))}
              </Row>
            </Stack>
          ))
        }
      </PagedList>
      <Caption>{t('plans.report.legend')}</Caption>
    </Stack>
  );
}

export function PlanReportCard(props: PlanReportProps) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const isPlus = useIsPlusActive();

  return (
    <Card>
      <CardHeader title={t('plans.report.title')} />
      {isPlus ? (
        <PlanReport {...props} />
      ) : (
        <EmptyState icon={Lock} message={t('plans.report.locked')}>
          <Button label={t('plans.seePlus')} onPress={() => navigation.navigate('Purchase')} />
        </EmptyState>
      )}
    </Card>
  );
}
