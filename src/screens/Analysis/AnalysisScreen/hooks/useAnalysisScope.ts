import { useState } from 'react';
import { useAppData } from '../../../../context/StoreContext';
import { useToday } from '../../../../context/TodayContext';
import { getPeriodRange, type PeriodKind } from '../../../../domain/analysis/period';
import { createAnalysisScope, type AnalysisScope } from '../../../../domain/analysis/scope';
import type { DateRange } from '../../../../domain/dates/dateRange';
import type { LocalDate } from '../../../../domain/dates/localDate';
import { getHistoryRange } from '../../../../domain/records/recordSelection';
import { useWeekStart } from '../../../../hooks/useWeekStart';

/** Without a `date`, a week, month or year is the one that contains today. */
type PeriodSelection =
  { kind: PeriodKind; date?: LocalDate } | { kind: 'custom'; range: DateRange };

export interface PeriodControlProps {
  scope: AnalysisScope;
  onSelectPeriod(selection: PeriodSelection): void;
}

export function useAnalysisScope(initialKind: PeriodKind) {
  const today = useToday();
  const weekStartsOn = useWeekStart();
  const records = useAppData(data => data.records);
  const [selection, selectPeriod] = useState<PeriodSelection>({ kind: initialKind });
  const [subjectId, selectSubject] = useState<string | null>(null);

  function getRange(): DateRange {
    switch (selection.kind) {
      case 'custom':
        return selection.range;
      case 'all':
        return getHistoryRange(records, today);
      default:
        return getPeriodRange(selection.kind, selection.date ?? today, weekStartsOn);
    }
  }

  const period = { kind: selection.kind, range: getRange() };
  return {
    scope: createAnalysisScope(records, { period, subjectId }, today),
    selectPeriod,
    selectSubject,
  };
}
