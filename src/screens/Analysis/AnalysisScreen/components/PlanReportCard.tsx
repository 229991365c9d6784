import type { DateRange } from '../../../../domain/dates/dateRange';

export function PlanReportCard(_props: { range: DateRange; subjectId: string | null }) {
  return null;
}
