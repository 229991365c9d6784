import { useAppData } from '../context/StoreContext';
import { getPlanTitle, type PlanTemplate } from '../domain/plans/plan';
import { useSubjectLookup } from './useSubjectLookup';

/** Returns a function that names a plan, whether or not it has a title of its own. */
export function usePlanTitle(): (plan: PlanTemplate) => string {
  const books = useAppData(data => data.books);
  const getSubject = useSubjectLookup();
  return plan => getPlanTitle(plan, books, getSubject(plan.subjectId).name);
}
