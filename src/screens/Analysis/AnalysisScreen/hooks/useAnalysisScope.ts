import { useState } from 'react';
import { useAppData } from '../../../../context/StoreContext';
import { useToday } from '../../../../context/TodayContext';
import { getPeriodRange, type Period, type PeriodKind } from '../../../../domain/analysis/period';
import type { MonthlyLists } from '../../../../domain/collections/monthlyLists';
import type { DateRange } from '../../../../domain/dates/dateRange';
import { addDays, type LocalDate } from '../../../../domain/dates/localDate';
import { getHistoryRange, selectSubjectRecords } from '../../../../domain/records/recordSelection';
import type { StudyRecord } from '../../../../domain/records/studyRecord';
import { useSubjectLookup } from '../../../../hooks/useSubjectLookup';
import { useWeekStart } from '../../../../hooks/useWeekStart';
import { useTheme } from '../../../../theme';

/** The selection that every card of Analysis reports on. */
export interface AnalysisScope {
  period: Period;
  /** Null selects all subjects. */
  subjectId: string | null;
  /** The records of `subjectId`, on all dates. */
  records: MonthlyLists<StudyRecord>;
  /** Contains today and the records of all subjects. */
  historyRange: DateRange;
  /** The colour of charts that are not split by subject. */
  color: string;
}

export function useAnalysisScope() {
  const { colors } = useTheme();
  const today = useToday();
  const weekStartsOn = useWeekStart();
  const allRecords = useAppData(data => data.records);
  const getSubject = useSubjectLookup();
  // Without a `date`, the period is the one that contains `today`.
  const [{ kind, date }, setSelection] = useState<{ kind: PeriodKind; date?: LocalDate }>({
    kind: 'week',
  });
  const [subjectId, selectSubject] = useState<string | null>(null);

  const historyRange = getHistoryRange(allRecords, today);
  const range = kind === 'all' ? historyRange : getPeriodRange(kind, date ?? today, weekStartsOn);
  const scope: AnalysisScope = {
    period: { kind, range },
    subjectId,
    records: selectSubjectRecords(allRecords, subjectId),
    historyRange,
    color: subjectId ? getSubject(subjectId).color : colors.accent,
  };

  return {
    scope,
    selectSubject,
    selectKind: (nextKind: PeriodKind) => setSelection({ kind: nextKind }),
    stepPeriod: (offset: -1 | 1) =>
      setSelection({ kind, date: addDays(offset === 1 ? range.endDate : range.startDate, offset) }),
  };
}
