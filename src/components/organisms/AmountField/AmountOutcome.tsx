import { useToday } from '../../../context/TodayContext';
import { findAmountError } from '../../../domain/books/amountError';
import { parseAmountInput, type AmountInput } from '../../../domain/books/amountInput';
import { previewProgress, type AmountTarget } from '../../../domain/books/amountTarget';
import { applyEntries } from '../../../domain/books/coverage';
import { countMissingUnits, findQuotaDay } from '../../../domain/books/quotaDays';
import { sumRangeSizes } from '../../../domain/books/unitRange';
import { useLocale } from '../../../i18n/LocaleContext';
import { useBookFormatters } from '../../../i18n/bookFormatters';
import { formatDetails } from '../../../i18n/formatters';
import { Caption } from '../../atoms/Caption';

/** States the quota and the progress that saving `amount` would give. */
export function AmountOutcome({ amount, target }: { amount: AmountInput; target: AmountTarget }) {
  const { t } = useLocale();
  const { formatRatio, formatUnits, formatReviewShare } = useBookFormatters();
  const today = useToday();
  const { date } = target.record;
  const typedEntries = parseAmountInput(amount, target);
  const entries = findAmountError(typedEntries, target) ? [] : typedEntries;
  const change = applyEntries(target.coverage, entries);
  const workedUnits = sumRangeSizes(change.ranges);
  const progress = previewProgress(target, entries);
  const { unitLabel } = progress.book;
  const quotaDay = findQuotaDay(progress, date, today);

  function describeEffect(): { text?: string; isSuccess?: boolean } {
    if (progress.finishedAt && !target.progress.finishedAt) {
      return { text: t('books.amount.finishesBook'), isSuccess: true };
    }
    const count = countMissingUnits(quotaDay);
    if (count > 0) {
      return { text: t('books.amount.missing', { count, units: formatUnits(count, unitLabel) }) };
    }
    return countMissingUnits(findQuotaDay(target.progress, date, today)) > 0
      ? {
          text: t(date === today ? 'books.amount.completesToday' : 'books.amount.completesDay'),
          isSuccess: true,
        }
      : {};
  }

  const { text, isSuccess } = describeEffect();
  const parts = [
    entries.some(entry => entry.kind !== 'amount') && formatUnits(workedUnits, unitLabel),
    workedUnits > change.newUnits && formatReviewShare(change),
    text,
    formatRatio(progress.unitsDone, progress.pass.totalUnits),
  ];

  return <Caption color={isSuccess ? 'success' : 'textSecondary'}>{formatDetails(parts)}</Caption>;
}
