import History from 'lucide-react-native/icons/history';
import Share from 'lucide-react-native/icons/share';
import Target from 'lucide-react-native/icons/target';
import { Chip } from '../../../components/atoms/Chip';
import { Deferred } from '../../../components/atoms/Deferred';
import { IconButton } from '../../../components/atoms/IconButton';
import { Row } from '../../../components/atoms/Row';
import { Stack } from '../../../components/atoms/Stack';
import { SegmentedControl } from '../../../components/molecules/SegmentedControl';
import { SubjectFilter } from '../../../components/organisms/SubjectFilter';
import { Screen } from '../../../components/templates/Screen';
import { useAppData } from '../../../context/StoreContext';
import { PERIOD_KINDS, type PeriodKind } from '../../../domain/analysis/period';
import { calculateRangeTotal } from '../../../domain/records/studyTotals';
import { useLocale } from '../../../i18n/LocaleContext';
import type { StackScreenProps } from '../../../navigation/types';
import { BooksCard } from './components/BooksCard';
import { DistributionCards } from './components/DistributionCards';
import { ImplausibleDatesNotice } from './components/ImplausibleDatesNotice';
import { PlanReportCard } from './components/PlanReportCard';
import { StudyDaysCard } from './components/StudyDaysCard';
import { SubjectsCard } from './components/SubjectsCard';
import { SummaryCard } from './components/SummaryCard';
import { WeekTimelineCard } from './components/WeekTimelineCard';
import { useAnalysisScope } from './hooks/useAnalysisScope';

export function AnalysisScreen({ navigation, route }: StackScreenProps<'Analysis'>) {
  const { t } = useLocale();
  const subjects = useAppData(data => data.subjects);
  const { scope, selectPeriod, selectSubject } = useAnalysisScope(
    route.params?.periodKind ?? 'week',
  );
  const { period, subjectId } = scope;
  const isWeek = period.kind === 'week';

  return (
    <Screen
      title={t('analysis.title')}
      onBack={navigation.goBack}
      actions={
        <>
          <IconButton
            icon={Share}
            label={t('analysis.share.title')}
            disabled={calculateRangeTotal(scope.records, period.range).totalMinutes === 0}
            onPress={() => navigation.navigate('AnalysisShare', { period, subjectId })}
          />
          <IconButton
            icon={History}
            label={t('history.title')}
            onPress={() => navigation.navigate('History', { subjectId: subjectId ?? undefined })}
          />
        </>
      }
      hero={
        <Stack gap="xs">
          <SegmentedControl<PeriodKind | null>
            label={t('analysis.period')}
            options={PERIOD_KINDS.map(kind => ({
              value: kind,
              label: t(`analysis.periods.${kind}`),
            }))}
            value={period.kind === 'custom' ? null : period.kind}
            onChange={kind => kind && selectPeriod({ kind })}
          />
          <Row>
            <Row fill>
              <SubjectFilter subjects={subjects} value={subjectId} onChange={selectSubject} />
            </Row>
            <Chip
              icon={Target}
              label={t('goals.title')}
              onPress={() => navigation.navigate('Goals')}
            />
          </Row>
        </Stack>
      }
    >
      <SummaryCard scope={scope} onSelectPeriod={selectPeriod} />
      <Deferred>
        <ImplausibleDatesNotice />
        {isWeek && <WeekTimelineCard scope={scope} />}
        <SubjectsCard scope={scope} />
        <StudyDaysCard scope={scope} />
        {!isWeek && <DistributionCards scope={scope} />}
        <BooksCard scope={scope} />
        {isWeek && <PlanReportCard range={period.range} subjectId={subjectId} />}
      </Deferred>
    </Screen>
  );
}
