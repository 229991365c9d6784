import type { Stat } from '../../../../components/molecules/StatRow';
import type { DateRange } from '../../../../domain/dates/dateRange';

export function usePlanCompletionStat(_range: DateRange, _subjectId: string | null): Stat | null {
  return null;
}
