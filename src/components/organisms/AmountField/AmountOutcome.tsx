import {
  parseAmountInput,
  type AmountInput,
  type AmountTarget,
} from '../../../domain/books/amountInput';
import { countMissingUnits, findQuotaDay } from '../../../domain/books/quotaDays';
import type { LocalDate } from '../../../domain/dates/localDate';
import { useLocale } from '../../../i18n/LocaleContext';
import { useBookFormatters } from '../../../i18n/bookFormatters';
import { formatDetails } from '../../../i18n/formatters';
import { Caption } from '../../atoms/Caption';

interface AmountOutcomeProps {
  amount: AmountInput;
  target: AmountTarget;
  today: LocalDate;
}

/** States the quota and the progress that saving `amount` would give. */
export function AmountOutcome({ amount, target, today }: AmountOutcomeProps) {
  const { t } = useLocale();
  const { formatRatio, formatUnits } = useBookFormatters();
  const { progress, date } = target;
  const { totalUnits } = progress.pass;
  const addedUnits = parseAmountInput(amount, target) ?? 0;
  const unitsDone = Math.min(totalUnits, progress.unitsDone + addedUnits);
  const missingUnits = countMissingUnits(findQuotaDay(progress, date, today));

  function describeEffect(): { text?: string; isSuccess?: boolean } {
    if (unitsDone === totalUnits && !progress.finishedAt) {
      return { text: t('books.amount.finishesBook'), isSuccess: true };
    }
    if (missingUnits === 0) {
      return {};
    }
    const count = missingUnits - addedUnits;
    return count <= 0
      ? {
          text: t(date === today ? 'books.amount.completesToday' : 'books.amount.completesDay'),
          isSuccess: true,
        }
      : {
          text: t('books.amount.missing', {
            count,
            units: formatUnits(count, progress.book.unitLabel),
          }),
        };
  }

  const { text, isSuccess } = describeEffect();
  const parts = [
    amount.mode === 'position' &&
      addedUnits > 0 &&
      formatUnits(addedUnits, progress.book.unitLabel),
    text,
    formatRatio(unitsDone, totalUnits),
  ];

  return <Caption color={isSuccess ? 'success' : 'textSecondary'}>{formatDetails(parts)}</Caption>;
}
