import BookOpen from 'lucide-react-native/icons/book-open';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../../../components/molecules/RowGroup';
import { AmountField } from '../../../../components/organisms/AmountField';
import { SelectRow } from '../../../../components/organisms/SelectRow';
import { useAppData } from '../../../../context/StoreContext';
import { useToday } from '../../../../context/TodayContext';
import { findAmountTarget, listRecordBooks } from '../../../../domain/books/recordBookInput';
import type { RecordDraft } from '../../../../domain/records/newRecord';
import { getRecordBookContext, type RecordFormInput } from '../../../../domain/records/recordForm';
import { useFieldProps } from '../../../../hooks/useFieldProps';
import { useLocale } from '../../../../i18n/LocaleContext';
import { spacing } from '../../../../theme';

/** Renders nothing if the selected subject has no book to pick. */
export function BookSection({ draft }: { draft: RecordDraft }) {
  const { t } = useLocale();
  const today = useToday();
  const data = useAppData(appData => appData);
  const { control } = useFormContext<RecordFormInput>();
  const [subject, date, startTime] = useWatch({ control, name: ['subject', 'date', 'startTime'] });
  const { value: bookId, onChange: onBookChange } = useFieldProps(control, 'book.bookId');
  const amountField = useFieldProps(control, 'book.amount');

  const context = getRecordBookContext(draft, { subject, date, startTime }, data);
  const selectableBooks = listRecordBooks(context);
  const target = findAmountTarget({ bookId, amount: amountField.value }, context);
  const progress = target?.progress;

  if (selectableBooks.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      <SelectRow
        icon={BookOpen}
        label={t('books.book')}
        description={
          progress && progress.book.passes.length > 1
            ? t('books.pass', { number: progress.passNumber })
            : undefined
        }
        options={[
          { value: null, label: t('common.none') },
          ...selectableBooks.map(book => ({ value: book.id, label: book.title })),
        ]}
        value={target ? bookId : null}
        onChange={onBookChange}
      />
      {target && (
        <View style={styles.amount}>
          <AmountField target={target} today={today} {...amountField} />
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ amount: { paddingTop: spacing.sm, paddingBottom: spacing.md } });
