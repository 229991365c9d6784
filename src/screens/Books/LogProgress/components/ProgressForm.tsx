import { zodResolver } from '@hookform/resolvers/zod';
import Clock from 'lucide-react-native/icons/clock';
import { useForm } from 'react-hook-form';
import { Caption } from '../../../../components/atoms/Caption';
import { Card } from '../../../../components/atoms/Card';
import { Divider } from '../../../../components/atoms/Divider';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { Text } from '../../../../components/atoms/Text';
import { RowGroup } from '../../../../components/molecules/RowGroup';
import { SwitchRow } from '../../../../components/molecules/SwitchRow';
import { AmountField } from '../../../../components/organisms/AmountField';
import { BookCover } from '../../../../components/organisms/BookCover';
import { DateRow } from '../../../../components/organisms/DateRow';
import { DurationField } from '../../../../components/organisms/DurationField';
import { EditorScreen } from '../../../../components/templates/EditorScreen';
import { useAppStore } from '../../../../context/StoreContext';
import { useToast } from '../../../../context/ToastContext';
import { useToday } from '../../../../context/TodayContext';
import { calculateBookProgress, type BookProgress } from '../../../../domain/books/bookProgress';
import {
  applyProgressForm,
  createProgressFormSchema,
  findExistingRecord,
  getDefaultAmount,
  type ProgressFormValues,
} from '../../../../domain/books/progressForm';
import type { LocalDate } from '../../../../domain/dates/localDate';
import { useEditor } from '../../../../hooks/useEditor';
import { useFieldProps } from '../../../../hooks/useFieldProps';
import { useLocale } from '../../../../i18n/LocaleContext';
import { useBookFormatters } from '../../../../i18n/bookFormatters';
import { saveRecord } from '../../../../stores/recordActions';

interface ProgressFormProps {
  progress: BookProgress;
  /** Defaults to today. */
  initialDate?: LocalDate;
}

export function ProgressForm({ progress, initialDate }: ProgressFormProps) {
  const { t, formatDuration } = useLocale();
  const { formatAmountError, formatRatio } = useBookFormatters();
  const store = useAppStore();
  const showToast = useToast();
  const today = useToday();
  const { book, pass, unitsDone } = progress;

  const minutesMessage = t('records.errors.minutesRange');
  const form = useForm<ProgressFormValues>({
    resolver: zodResolver(
      createProgressFormSchema({ progress, minutesMessage, formatAmountError }),
    ),
    defaultValues: {
      date: initialDate ?? today,
      amount: getDefaultAmount({ progress, date: initialDate ?? today }, today),
      isSeparateRecord: false,
      minutes: '',
    },
  });
  const { handleSave, handleClose } = useEditor({ form, onSave: saveForm });
  const amountField = useFieldProps(form.control, 'amount');
  const dateField = useFieldProps(form.control, 'date');
  const separateField = useFieldProps(form.control, 'isSeparateRecord');
  const minutesField = useFieldProps(form.control, 'minutes');
  const target = { progress, date: dateField.value };
  const existingRecord = findExistingRecord(target);

  function saveForm(values: ProgressFormValues) {
    saveRecord(store, applyProgressForm(store.getState(), progress, values, today));
    if (!progress.finishedAt && calculateBookProgress(book, store.getState().records).finishedAt) {
      showToast({ message: t('books.log.finished', { title: book.title }) });
    }
  }

  /** An amount that still has its prefilled value follows the date. */
  function handleDateChange(date: LocalDate) {
    if (amountField.value.text === getDefaultAmount(target, today).text) {
      amountField.onChange(getDefaultAmount({ progress, date }, today));
    }
    dateField.onChange(date);
  }

  return (
    <EditorScreen title={t('books.logProgress')} onClose={handleClose} onSave={handleSave}>
      <Card>
        <Row gap="md">
          <BookCover book={book} width={36} />
          <Stack fill>
            <Text preset="heading">{book.title}</Text>
            <Caption>{formatRatio(unitsDone, pass.totalUnits, book.unitLabel)}</Caption>
          </Stack>
        </Row>
        <Divider />
        <AmountField target={target} today={today} {...amountField} />
      </Card>
      <RowGroup>
        <DateRow
          label={t('common.date')}
          maxDate={today}

          {...dateField}
          onChange={handleDateChange}
        />
        {existingRecord && (
          <SwitchRow
            icon={Clock}
            label={t('books.log.separateRecord')}
            description={t('books.log.addsToRecord', {
              duration: formatDuration(existingRecord.minutes),
            })}
            value={separateField.value}
            onChange={separateField.onChange}
          />
        )}
      </RowGroup>
      {(!existingRecord || separateField.value) && (
        <Card>
          <DurationField {...minutesField} />
        </Card>
      )}
    </EditorScreen>
  );
}
