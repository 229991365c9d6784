import type { LocalDate } from '../domain/dates/localDate';
import { listSubjectComparisons, type SubjectComparison } from '../domain/plans/planComparison';
import { usePlanData } from './usePlanData';
import { useSubjectLookup } from './useSubjectLookup';

/** Returns the planned and actual minutes of each subject on `date`. */
export function useDayComparisons(date: LocalDate): SubjectComparison[] {
  const range = { startDate: date, endDate: date };
  return listSubjectComparisons(usePlanData(), range, useSubjectLookup());
}
