import Clock from 'lucide-react-native/icons/clock';
import { Button } from '../../../../components/atoms/Button';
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
import { BookPassRow } from '../../../../components/organisms/BookPassRow';
import { DateRow } from '../../../../components/organisms/DateRow';
import { DurationField } from '../../../../components/organisms/DurationField';
import { EditorScreen } from '../../../../components/templates/EditorScreen';
import type { Book } from '../../../../domain/books/book';
import { resolveProgressForm } from '../../../../domain/books/progressForm';
import { SESSION_RECORD_ID } from '../../../../domain/books/sessionRecord';
import { useEditor } from '../../../../hooks/useEditor';
import { useFieldProps } from '../../../../hooks/useFieldProps';
import { useLocale } from '../../../../i18n/LocaleContext';
import { useBookFormatters } from '../../../../i18n/bookFormatters';
import type { StackParamList } from '../../../../navigation/types';
import { useProgressForm } from '../hooks/useProgressForm';

interface ProgressFormProps {
  initialBook: Book;
  params: StackParamList['LogProgress'];
}

export function ProgressForm({ initialBook, params }: ProgressFormProps) {
  const { t, formatDuration } = useLocale();
  const { formatEntries, formatRatio } = useBookFormatters();
  const { form, context, isDeleted, saveForm } = useProgressForm(initialBook, params);
  const { handleSave, handleClose, finishEditing } = useEditor({
    form,
    isDeleted,
    onSave: saveForm,
  });
  const amountField = useFieldProps(form.control, 'amount');
  const dateField = useFieldProps(form.control, 'date', ['amount', 'minutes']);
  const passField = useFieldProps(form.control, 'passId', ['amount']);
  const separateField = useFieldProps(form.control, 'isSeparateRecord');
  const minutesField = useFieldProps(form.control, 'minutes');
  const { book, timedRecord, today } = context;
  const { target, amount, existingRecord, isNewRecord } = resolveProgressForm(
    context,
    form.watch(),
  );
  const { record, progress } = target;

  return (
    <EditorScreen title={t('books.logProgress')} onClose={handleClose} onSave={handleSave}>
      <Card>
        <Row gap="md">
          <BookCover book={book} width={36} />
          <Stack fill>
            <Text preset="heading">{book.title}</Text>
            <Caption>
              {formatRatio(progress.unitsDone, progress.pass.totalUnits, book.unitLabel)}
            </Caption>
          </Stack>
        </Row>
        <Divider />
        {timedRecord && (
          <Row>
            <Text fill>
              {t('books.log.timedPrompt', { duration: formatDuration(timedRecord.minutes) })}
            </Text>
            <Button variant="secondary" label={t('books.log.skip')} onPress={finishEditing} />
          </Row>
        )}
        {record.progressEntries.length > 0 && (
          <Caption>
            {t('books.log.alreadyLogged', {
              entries: formatEntries(record.progressEntries, book.unitLabel),
            })}
          </Caption>
        )}
        <AmountField target={target} {...amountField} value={amount} />
      </Card>
      {!params.recordId && (
        <RowGroup>
          <DateRow label={t('common.date')} maxDate={today} {...dateField} />
          {book.passes.length > 1 && (
            <BookPassRow progress={progress} onChange={passField.onChange} />
          )}
          {existingRecord && (
            <SwitchRow
              icon={Clock}
              label={t('books.log.separateRecord')}
              description={
                existingRecord.id === SESSION_RECORD_ID
                  ? t('books.log.addsToTimer')
                  : t('books.log.addsToRecord', {
                      duration: formatDuration(existingRecord.minutes),
                    })
              }
              value={separateField.value}
              onChange={separateField.onChange}
            />
          )}
        </RowGroup>
      )}
      {isNewRecord && !params.recordId && (
        <Card>
          <DurationField {...minutesField} />
        </Card>
      )}
    </EditorScreen>
  );
}
