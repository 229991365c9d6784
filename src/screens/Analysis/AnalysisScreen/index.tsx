import History from 'lucide-react-native/icons/history';
import Target from 'lucide-react-native/icons/target';
import { Chip } from '../../../components/atoms/Chip';
import { IconButton } from '../../../components/atoms/IconButton';
import { Row } from '../../../components/atoms/Row';
import { Stack } from '../../../components/atoms/Stack';
import { SegmentedControl } from '../../../components/molecules/SegmentedControl';
import { SubjectFilter } from '../../../components/organisms/SubjectFilter';
import { Screen } from '../../../components/templates/Screen';
import { useAppData } from '../../../context/StoreContext';
import { PERIOD_KINDS } from '../../../domain/analysis/period';
import { useLocale } from '../../../i18n/LocaleContext';
import type { StackScreenProps } from '../../../navigation/types';
import { BooksCard } from './components/BooksCard';
import { PlanReportCard } from './components/PlanReportCard';
import { StudyDaysCard } from './components/StudyDaysCard';
import { SubjectsCard } from './components/SubjectsCard';
import { SummaryCard } from './components/SummaryCard';
import { TimeOfDayCard } from './components/TimeOfDayCard';
import { WeekdaysCard } from './components/WeekdaysCard';
import { useAnalysisScope } from './hooks/useAnalysisScope';

export function AnalysisScreen({ navigation }: StackScreenProps<'Analysis'>) {
  const { t } = useLocale();
  const subjects = useAppData(data => data.subjects);
  const { scope, selectKind, selectSubject, stepPeriod } = useAnalysisScope();
  const { period, subjectId } = scope;

  return (
    <Screen
      title={t('analysis.title')}
      onBack={navigation.goBack}
      actions={
        <IconButton
          icon={History}
          label={t('history.title')}
          onPress={() => navigation.navigate('History', { subjectId: subjectId ?? undefined })}
        />
      }
      hero={
        <Stack gap="xs">
          <SegmentedControl
            label={t('analysis.period')}
            options={PERIOD_KINDS.map(kind => ({
              value: kind,
              label: t(`analysis.periods.${kind}`),
            }))}
            value={period.kind}
            onChange={selectKind}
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
      <SummaryCard scope={scope} onStep={stepPeriod} />
      <SubjectsCard scope={scope} />
      <StudyDaysCard scope={scope} />
      <TimeOfDayCard scope={scope} />
      <WeekdaysCard scope={scope} />
      <BooksCard range={period.range} subjectId={subjectId} />
      {period.kind === 'week' && <PlanReportCard range={period.range} subjectId={subjectId} />}
    </Screen>
  );
}
