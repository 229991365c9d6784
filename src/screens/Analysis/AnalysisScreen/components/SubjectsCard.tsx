import { Card } from '../../../../components/atoms/Card';
import { CardHeader } from '../../../../components/molecules/CardHeader';
import { EmptyChart } from '../../../../components/molecules/EmptyChart';
import { MeterRow } from '../../../../components/molecules/MeterRow';
import { Notice } from '../../../../components/molecules/Notice';
import { PagedList } from '../../../../components/molecules/PagedList';
import { useAppData } from '../../../../context/StoreContext';
import { findIdleSubject } from '../../../../domain/analysis/idleSubject';
import { listSubjectShares } from '../../../../domain/analysis/periodTotals';
import type { AnalysisScope } from '../../../../domain/analysis/scope';
import { isInRange } from '../../../../domain/dates/dateRange';
import { usePeriodFormatters } from '../../../../hooks/usePeriodFormatters';
import { useSubjectLookup } from '../../../../hooks/useSubjectLookup';
import { useLocale } from '../../../../i18n/LocaleContext';
import { formatRatio } from '../formatRatio';

const INITIAL_ROW_COUNT = 8;

export function SubjectsCard({ scope }: { scope: AnalysisScope }) {
  const { t, formatDuration } = useLocale();
  const { formatEmptyReason } = usePeriodFormatters(scope);
  const subjects = useAppData(data => data.subjects);
  const getSubject = useSubjectLookup();
  const { records, countedRange, today } = scope;
  const shares = listSubjectShares(records, countedRange);
  const idleSubject = isInRange(today, countedRange) && findIdleSubject(subjects, records, today);

  return (
    <Card>
      <CardHeader title={t('analysis.bySubject')} />
      {shares.length === 0 && <EmptyChart reason={formatEmptyReason()} />}
      <PagedList items={shares} initialCount={INITIAL_ROW_COUNT}>
        {visibleShares =>
          visibleShares.map(({ subjectId, minutes, ratio }) => {
            const { name, color } = getSubject(subjectId);
            return (
              <MeterRow
                key={subjectId}
                label={name}
                color={color}
                value={formatDuration(minutes)}
                detail={formatRatio(ratio)}
                progress={ratio}
              />
            );
          })
        }
      </PagedList>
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
