import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/atoms/Card';
import { Row } from '../../../components/atoms/Row';
import { SegmentedControl } from '../../../components/molecules/SegmentedControl';
import { StatRow } from '../../../components/molecules/StatRow';
import { SubjectFilter } from '../../../components/organisms/SubjectFilter';
import { Screen } from '../../../components/templates/Screen';
import { useAppData } from '../../../context/StoreContext';
import { PERIOD_KINDS } from '../../../domain/analysis/period';
import type { StackScreenProps } from '../../../navigation/types';
import { BooksCard } from './components/BooksCard';
import { PeriodHeader } from './components/PeriodHeader';
import { PlanReportCard } from './components/PlanReportCard';
import { useAnalysisScope } from './hooks/useAnalysisScope';
import { usePlanCompletionStat } from './hooks/usePlanCompletionStat';

export function AnalysisScreen({ navigation }: StackScreenProps<'Analysis'>) {
  const { t } = useTranslation();
  const subjects = useAppData(data => data.subjects);
  const { scope, selectKind, selectSubject, stepPeriod } = useAnalysisScope();
  const { period, subjectId } = scope;
  const planStat = usePlanCompletionStat(period.range, subjectId);

  return (
    <Screen
      title={t('analysis.title')}
      onBack={navigation.goBack}
      hero={
        <>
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
            <SubjectFilter subjects={subjects} value={subjectId} onChange={selectSubject} />
          </Row>
        </>
      }
    >
      <Card isRaised>
        <PeriodHeader scope={scope} onStep={stepPeriod} />
        {planStat && <StatRow stats={[planStat]} />}
      </Card>
      {period.kind === 'week' && <PlanReportCard range={period.range} subjectId={subjectId} />}
      <BooksCard range={period.range} subjectId={subjectId} />
    </Screen>
  );
}
