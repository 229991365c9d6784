import type { AmountError } from '../domain/books/amountError';
import type { AmountTarget } from '../domain/books/amountTarget';
import type { UnitLabel } from '../domain/books/book';
import { getBookStatus, type BookProgress } from '../domain/books/bookProgress';
import type { CoverageChange } from '../domain/books/coverage';
import type { ProgressEntry } from '../domain/books/progressEntry';
import { countMissingUnits, type QuotaDay } from '../domain/books/quotaDays';
import { getLatestRule } from '../domain/books/quotaRules';
import { getRangeSize, sumRangeSizes, type UnitRange } from '../domain/books/unitRange';
import { getYear, type LocalDate } from '../domain/dates/localDate';
import { useLocale } from './LocaleContext';
import { formatDetails } from './formatters';

const NO_BREAK_SPACE = '\u00A0';
const MAX_LISTED_RANGE_COUNT = 6;

export function useBookFormatters() {
  const { t, formatDate, formatLabel } = useLocale();

  /** Formats as `1,900`. */
  function formatNumber(value: number): string {
    return t('books.number', { value });
  }

  /** Formats as `10 pages`. */
  function formatUnits(count: number, unitLabel: UnitLabel): string {
    return t(`books.units.${unitLabel}.count`, { count });
  }

  /** Formats as `4 of 10`, or with `unitLabel` as `4 of 10 pages`. */
  function formatRatio(done: number, total: number, unitLabel?: UnitLabel): string {
    return t('books.ratio', {
      done,
      total: unitLabel ? formatUnits(total, unitLabel) : formatNumber(total),
    });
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

  /** Formats as `1–20, 31`, and counts the ranges after the first few. */
  function formatRanges(ranges: readonly UnitRange[]): string {
    const text = formatLabel(
      ranges
        .slice(0, MAX_LISTED_RANGE_COUNT)
        .map(({ startUnit, endUnit }) =>
          startUnit === endUnit ? String(startUnit) : t('books.range', { startUnit, endUnit }),
        ),
    );
    const count = ranges.length - MAX_LISTED_RANGE_COUNT;
    return count > 0 ? t('books.coverage.moreRanges', { ranges: text, count }) : text;
  }

  /** Formats as `page 40` or `pages 88–109`. */
  function formatUnitNumbers(unitLabel: UnitLabel, startUnit: number, endUnit = startUnit): string {
    const range = { startUnit, endUnit };
    return t(`books.units.${unitLabel}.numbers`, {
      count: getRangeSize(range),
      numbers: formatRanges([range]),
    });
  }

  function formatEntry(entry: ProgressEntry, unitLabel: UnitLabel): string {
    switch (entry.kind) {
      case 'amount':
        return formatUnits(entry.unitCount, unitLabel);
      case 'upTo':
        return t('books.upTo', { position: formatUnitNumbers(unitLabel, entry.endUnit) });
      case 'range':
        return formatUnitNumbers(unitLabel, entry.startUnit, entry.endUnit);
    }
  }

  /** Formats `entries` as they were stated: `10 pages, up to page 50, pages 88–109`. */
  function formatEntries(entries: readonly ProgressEntry[], unitLabel: UnitLabel): string {
    return formatLabel(entries.map(entry => formatEntry(entry, unitLabel)));
  }

  /** Formats as `20 new`, `Review` or `20 new · 30 review`. */
  function formatReviewShare({ ranges, newUnits }: CoverageChange): string {
    const reviewUnits = sumRangeSizes(ranges) - newUnits;
    return newUnits === 0
      ? t('books.coverage.review')
      : formatDetails([
          t('books.coverage.newCount', { count: newUnits }),
          reviewUnits > 0 && t('books.coverage.reviewCount', { count: reviewUnits }),
        ]);
  }

  function formatAmountError(error: AmountError, { progress, coverage }: AmountTarget): string {
    const { unitLabel } = progress.book;
    const { startUnit: min, endUnit: max } = coverage.bounds;
    if (error.code !== 'alreadyCovered') {
      const count = progress.pass.totalUnits;
      return t(`books.amount.errors.${error.code}`, {
        min,
        max,
        count,
        total: formatUnits(count, unitLabel),
      });
    }
    const position = formatUnitNumbers(unitLabel, error.reachedUnit);
    return error.reachedUnit === max
      ? t('books.amount.errors.alreadyAtEnd', { position })
      : t('books.amount.errors.alreadyCovered', { position, min: error.reachedUnit + 1, max });
  }

  return {
    formatNumber,
    formatUnits,
    formatRatio,
    formatRanges,
    formatEntries,
    formatReviewShare,
    formatQuotaState,
    formatShortDate,
    formatNoQuotaReason,
    formatAmountError,
  };
}
