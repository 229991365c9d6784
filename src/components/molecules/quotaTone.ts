import type { QuotaDay } from '../../domain/books/quotaDays';
import type { LocalDate } from '../../domain/dates/localDate';
import type { Tone } from '../atoms/tones';

export function getQuotaTone({ date, state }: QuotaDay, today: LocalDate): Tone {
  if (state === 'upcoming') {
    return date === today ? 'warning' : 'neutral';
  }
  return state === 'done' ? 'success' : 'danger';
}
