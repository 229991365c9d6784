import type { DateRange } from '../../../../domain/dates/dateRange';

export function BooksCard(_props: { range: DateRange; subjectId: string | null }) {
  return null;
}
