import BookOpen from 'lucide-react-native/icons/book-open';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../../../components/molecules/RowGroup';
import { AmountField } from '../../../../components/organisms/AmountField';
import { BookPassRow } from '../../../../components/organisms/BookPassRow';
import { SelectRow } from '../../../../components/organisms/SelectRow';
import { useAppData } from '../../../../context/StoreContext';
import {
  findAmountTarget,
  getDraftAmount,
  listRecordBooks,
} from '../../../../domain/books/recordBookInput';
import { getRecordBookContext } from '../../../../domain/records/recordForm';
import { useFieldProps } from '../../../../hooks/useFieldProps';
import { useLocale } from '../../../../i18n/LocaleContext';
import { spacing } from '../../../../theme';
import type { RecordSectionProps } from '../hooks/useRecordForm';

/** Renders nothing if the selected subject has no book to pick. */
export function BookSection({ control, draft }: RecordSectionProps) {
  const { t } = useLocale();
  const data = useAppData(appData => appData);
  const [subject, date, startTime] = useWatch({ control, name: ['subject', 'date', 'startTime'] });
  const { value: bookId, onChange: onBookChange } = useFieldProps(control, 'book.bookId', [
    'book.amount',
  ]);
  const passField = useFieldProps(control, 'book.passId', ['book.amount']);
  const amountField = useFieldProps(control, 'book.amount');

  const context = getRecordBookContext(draft, { subject, date, startTime }, data);
  const selectableBooks = listRecordBooks(context);
  const target = findAmountTarget({ bookId, passId: passField.value }, context);

  if (selectableBooks.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      <SelectRow
        icon={BookOpen}
        label={t('books.book')}
        options={[
          { value: null, label: t('common.none') },
          ...selectableBooks.map(book => ({ value: book.id, label: book.title })),
        ]}
        value={target ? bookId : null}
        onChange={onBookChange}
      />
      {target && target.progress.book.passes.length > 1 && (
        <BookPassRow progress={target.progress} onChange={passField.onChange} />
      )}
      {target && (
        <View style={styles.amount}>
          <AmountField
            target={target}
            {...amountField}
            value={amountField.value ?? getDraftAmount(draft, target)}
          />
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ amount: { paddingTop: spacing.sm, paddingBottom: spacing.md } });
