import { useFormContext } from 'react-hook-form';
import { Caption } from '../../../../components/atoms/Caption';
import { Card } from '../../../../components/atoms/Card';
import { DividedList } from '../../../../components/molecules/DividedList';
import { FormTextField } from '../../../../components/molecules/FormTextField';
import { Notice } from '../../../../components/molecules/Notice';
import { DateRow } from '../../../../components/organisms/DateRow';
import { WeekdayPicker } from '../../../../components/organisms/WeekdayPicker';
import { useAppData } from '../../../../context/StoreContext';
import { useToday } from '../../../../context/TodayContext';
import { getCurrentPass, type Book } from '../../../../domain/books/book';
import { suggestFormQuota, type BookFormInput } from '../../../../domain/books/bookForm';
import { hasQuotaHistory } from '../../../../domain/books/quotaRules';
import { parseNumberInput } from '../../../../domain/input/numberInput';
import { useFieldProps } from '../../../../hooks/useFieldProps';
import { useLocale } from '../../../../i18n/LocaleContext';
import { useBookFormatters } from '../../../../i18n/bookFormatters';

function QuotaSuggestion({ draft }: { draft: Book }) {
  const { t } = useLocale();
  const { formatUnits, formatShortDate } = useBookFormatters();
  const today = useToday();
  const records = useAppData(data => data.records);
  const { watch, setValue } = useFormContext<BookFormInput>();
  const input = watch();
  const quota = suggestFormQuota(draft, input, records, today);

  if (quota === null || input.finishByDate === null) {
    return null;
  }
  const isQuotaSufficient = parseNumberInput(input.dailyQuota) >= quota;
  const action = {
    label: t('books.editor.useSuggestion', { count: quota }),
    onPress: () =>
      setValue('dailyQuota', String(quota), { shouldDirty: true, shouldValidate: true }),
  };

  return (
    <Notice
      tone={isQuotaSufficient ? 'success' : 'warning'}
      message={t('books.editor.suggestion', {
        units: formatUnits(quota, input.unitLabel),
        date: formatShortDate(input.finishByDate, today),
      })}
      action={isQuotaSufficient ? undefined : action}
    />
  );
}

export function QuotaSection({ draft }: { draft: Book }) {
  const { t } = useLocale();
  const today = useToday();
  const { control } = useFormContext<BookFormInput>();
  const weekdaysField = useFieldProps(control, 'weekdays');
  const startField = useFieldProps(control, 'quotaStart');
  const finishByField = useFieldProps(control, 'finishByDate');
  const isStartFixed = hasQuotaHistory(getCurrentPass(draft), today);

  return (
    <Card>
      <FormTextField
        control={control}
        name="dailyQuota"
        label={t('books.quota.title')}
        placeholder={t('books.editor.optional')}
        inputMode="numeric"
      />
      <WeekdayPicker
        label={t('books.editor.weekdays')}

        {...weekdaysField}
      />
      <DividedList>
        {!isStartFixed && <DateRow label={t('books.editor.quotaStart')} {...startField} />}
        <DateRow
          label={t('books.editor.finishBy')}
          minDate={today}
          onClear={() => finishByField.onChange(null)}

          {...finishByField}
        />
      </DividedList>
      <QuotaSuggestion draft={draft} />
      {startField.value < today && (
        <Caption>
          {t(isStartFixed ? 'books.editor.changeHint' : 'books.editor.pastStartHint')}
        </Caption>
      )}
    </Card>
  );
}
