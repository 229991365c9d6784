import type { AmountMode, AmountTarget } from '../domain/books/amountInput';
import type { UnitLabel } from '../domain/books/book';
import { countUnitsThrough, getBookStatus, type BookProgress } from '../domain/books/bookProgress';
import { countMissingUnits, type QuotaDay } from '../domain/books/quotaDays';
import { getLatestRule } from '../domain/books/quotaRules';
import { getYear, type LocalDate } from '../domain/dates/localDate';
import { useLocale } from './LocaleContext';

const NO_BREAK_SPACE = '\u00A0';

export function useBookFormatters() {
  const { t, formatDate } = useLocale();

  /** Formats as `10 pages`. */
  function formatUnits(count: number, unitLabel: UnitLabel): string {
    return t(`books.units.${unitLabel}.count`, { count });
  }

  /** Formats as `4 of 10`, or with `unitLabel` as `4 of 10 pages`. */
  function formatRatio(done: number, total: number, unitLabel?: UnitLabel): string {
    return t('books.ratio', { done, total: unitLabel ? formatUnits(total, unitLabel) : total });
  }

  function formatQuotaState(quotaDay: QuotaDay, today: LocalDate): string {
    return quotaDay.date === today && quotaDay.state === 'upcoming'
      ? t('books.quota.toGo', { count: countMissingUnits(quotaDay) })
      : t(`books.quota.states.${quotaDay.state}`);
  }

  /** Formats as `Jan 28`, with the year if it differs from that of `today`. */
  function formatShortDate(date: LocalDate, today: LocalDate): string {
    const format = getYear(date) === getYear(today) ? 'monthDay' : 'monthDayYear';
    return formatDate(date, format).replace(' ', NO_BREAK_SPACE);
  }

  /** Names the reason why `progress` has no quota day on `today`. */
  function formatNoQuotaReason(progress: BookProgress, today: LocalDate): string {
    const status = getBookStatus(progress);
    if (status !== 'inProgress') {
      return t(`books.statuses.${status}`);
    }
    if (getLatestRule(progress.pass).dailyQuota === null) {
      return t('books.quota.none');
    }
    return t(progress.pass.quotaStart > today ? 'books.quota.notStarted' : 'books.quota.restDay');
  }

  function formatAmountError(mode: AmountMode, { progress, date }: AmountTarget): string {
    if (mode === 'count') {
      return t('books.amount.countRange');
    }
    const unitsDone = countUnitsThrough(progress, date);
    const position = t(`books.units.${progress.book.unitLabel}.position`, { number: unitsDone });
    const limits = { min: unitsDone + 1, max: progress.pass.totalUnits };
    if (unitsDone === 0) {
      return t('books.amount.positionRange', limits);
    }
    return unitsDone === limits.max
      ? t('books.amount.positionAtEnd', { position })
      : t('books.amount.positionAfter', { position, ...limits });
  }

  return {
    formatUnits,
    formatRatio,
    formatQuotaState,
    formatShortDate,
    formatNoQuotaReason,
    formatAmountError,
  };
}
