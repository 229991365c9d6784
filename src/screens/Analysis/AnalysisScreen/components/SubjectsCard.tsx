import { Card } from '../../../../components/atoms/Card';
import { CardHeader } from '../../../../components/molecules/CardHeader';
import { EmptyChart } from '../../../../components/molecules/EmptyChart';
import { MeterRow } from '../../../../components/molecules/MeterRow';
import { Notice } from '../../../../components/molecules/Notice';
import { useAppData } from '../../../../context/StoreContext';
import { useToday } from '../../../../context/TodayContext';
import { findIdleSubject } from '../../../../domain/analysis/idleSubject';
import { listSubjectShares } from '../../../../domain/analysis/periodTotals';
import { useSubjectLookup } from '../../../../hooks/useSubjectLookup';
import { useLocale } from '../../../../i18n/LocaleContext';
import type { AnalysisScope } from '../hooks/useAnalysisScope';

function formatPercentage(ratio: number): string {
  return ratio < 0.01 ? '<1%' : `${Math.round(ratio * 100)}%`;
}

export function SubjectsCard({ scope }: { scope: AnalysisScope }) {
  const { t, formatDuration } = useLocale();
  const today = useToday();
  const subjects = useAppData(data => data.subjects);
  const getSubject = useSubjectLookup();
  const shares = listSubjectShares(scope.records, scope.period.range);
  const idleSubject = findIdleSubject(subjects, scope.records, today);

  return (
    <Card>
      <CardHeader title={t('analysis.bySubject')} />
      {shares.length === 0 && <EmptyChart />}
      {shares.map(({ subjectId, minutes, ratio }) => {
        const { name, color } = getSubject(subjectId);
        return (
          <MeterRow
            key={subjectId}
            label={name}
            color={color}
            value={formatDuration(minutes)}
            detail={formatPercentage(ratio)}
            progress={ratio}
          />
        );
      })}
      {idleSubject && (
        <Notice
          message={t('analysis.idleSubject', {
            name: idleSubject.subject.name,
            dayCount: idleSubject.idleDayCount,
          })}
        />
      )}
    </Card>
  );
}
