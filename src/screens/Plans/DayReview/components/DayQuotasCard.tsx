import type { LocalDate } from '../../../../domain/dates/localDate';

export function DayQuotasCard(_props: { date: LocalDate }) {
  return null;
}
