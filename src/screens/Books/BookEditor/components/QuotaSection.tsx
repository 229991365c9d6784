import { useFormContext, useWatch } from 'react-hook-form';
import { Caption } from '../../../../components/atoms/Caption';
import { Card } from '../../../../components/atoms/Card';
import { Chip } from '../../../../components/atoms/Chip';
import { ChipGroup } from '../../../../components/molecules/ChipGroup';
import { DividedList } from '../../../../components/molecules/DividedList';
import { FormTextField } from '../../../../components/molecules/FormTextField';
import { Notice } from '../../../../components/molecules/Notice';
import { DateRow } from '../../../../components/organisms/DateRow';
import { WeekdayPicker } from '../../../../components/organisms/WeekdayPicker';
import { useAppData } from '../../../../context/StoreContext';
import { useToday } from '../../../../context/TodayContext';
import { getCurrentPass } from '../../../../domain/books/book';
import type { BookDraft } from '../../../../domain/books/bookDraft';
import {
  getStartDateLimits,
  suggestFormQuota,
  type BookFormInput,
} from '../../../../domain/books/bookForm';
import { hasQuotaHistory } from '../../../../domain/books/quotaRules';
import { addDays, type LocalDate } from '../../../../domain/dates/localDate';
import { parseNumberInput } from '../../../../domain/input/numberInput';
import { useCountdowns } from '../../../../hooks/useCountdowns';
import { useFieldProps } from '../../../../hooks/useFieldProps';
import { useLocale } from '../../../../i18n/LocaleContext';
import { useBookFormatters } from '../../../../i18n/bookFormatters';
import { formatDetails } from '../../../../i18n/formatters';

const MAX_EXAM_DATE_COUNT = 6;

function QuotaSuggestion({ draft }: { draft: BookDraft }) {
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

function ExamDateChips({
  value,
  onChange,
}: {
  value: LocalDate | null;
  onChange(date: LocalDate): void;
}) {
  const { formatShortDate } = useBookFormatters();
  const today = useToday();
  const countdowns = useCountdowns()
    .filter(({ date }) => date > today)
    .slice(0, MAX_EXAM_DATE_COUNT);

  return countdowns.length === 0 ? null : (
    <ChipGroup isScrollable>
      {countdowns.map(({ id, label, date }) => (
        <Chip
          key={id}
          label={formatDetails([label, formatShortDate(date, today)])}
          isSelected={date === value}
          onPress={() => onChange(date)}
        />
      ))}
    </ChipGroup>
  );
}

export function QuotaSection({ draft }: { draft: BookDraft }) {
  const { t } = useLocale();
  const today = useToday();
  const { control } = useFormContext<BookFormInput>();
  const hasQuota = useWatch({ control, name: 'dailyQuota' }).trim() !== '';
  const weekdaysField = useFieldProps(control, 'weekdays');
  const startField = useFieldProps(control, 'quotaStart', ['finishByDate']);
  const finishByField = useFieldProps(control, 'finishByDate');
  const { book, pass } = draft;
  const startRow = (
    <DateRow label={t('books.editor.quotaStart')} {...getStartDateLimits(draft)} {...startField} />
  );
  const hasHistory = hasQuotaHistory(pass, today);
  const addsPastDays =
    startField.value !== pass.quotaStart &&
    startField.value < (hasHistory ? pass.quotaStart : today);
  const pastStartHint = hasQuota && addsPastDays && (
    <Caption>{t('books.editor.pastStartHint')}</Caption>
  );

  // A quota change applies from today, which is after the end of an earlier pass.
  if (pass !== getCurrentPass(book)) {
    return (
      <Card>
        {startRow}
        {pastStartHint}
      </Card>
    );
  }
  return (
    <Card>
      <FormTextField
        control={control}
        name="dailyQuota"
        label={t('books.quota.title')}
        placeholder={t('books.editor.optional')}
        inputMode="numeric"
      />
      {(hasQuota || finishByField.value !== null || weekdaysField.value.length === 0) && (
        <WeekdayPicker label={t('books.editor.weekdays')} {...weekdaysField} />
      )}
      {hasHistory && <Caption>{t('books.editor.changeHint')}</Caption>}
      <DividedList>
        {startRow}
        <DateRow
          label={t('books.editor.finishBy')}
          minDate={today}
          onClear={() => finishByField.onChange(null)}
          {...finishByField}
        />
      </DividedList>
      <ExamDateChips value={finishByField.value} onChange={finishByField.onChange} />
      <QuotaSuggestion draft={draft} />
      {hasQuota &&
        pass.quotaStart === addDays(today, 1) &&
        startField.value === pass.quotaStart && (
          <Notice
            tone="neutral"
            message={t('books.editor.startsTomorrow')}
            action={{
              label: t('books.editor.startToday'),
              onPress: () => startField.onChange(today),
            }}
          />
        )}
      {pastStartHint}
    </Card>
  );
}
