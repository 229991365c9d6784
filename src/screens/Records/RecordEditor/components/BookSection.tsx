import BookOpen from 'lucide-react-native/icons/book-open';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../../../components/molecules/RowGroup';
import { AmountField } from '../../../../components/organisms/AmountField';
import { SelectRow } from '../../../../components/organisms/SelectRow';
import { useAppData } from '../../../../context/StoreContext';
import { useToday } from '../../../../context/TodayContext';
import { listSelectableBooks } from '../../../../domain/books/bookProgress';
import {
  findAmountTarget,
  type RecordDraft,
  type RecordFormInput,
} from '../../../../domain/records/recordForm';
import { useFieldProps } from '../../../../hooks/useFieldProps';
import { spacing } from '../../../../theme';

/** Renders nothing if the selected subject has no book to pick. */
export function BookSection({ draft }: { draft: RecordDraft }) {
  const { t } = useTranslation();
  const today = useToday();
  const books = useAppData(data => data.books);
  const records = useAppData(data => data.records);
  const { control } = useFormContext<RecordFormInput>();
  const [subjectId, date] = useWatch({ control, name: ['subjectId', 'date'] });
  const { value: bookId, onChange: onBookChange } = useFieldProps(control, 'bookId');
  const amountField = useFieldProps(control, 'amount');
  const selectableBooks = listSelectableBooks(books, records, subjectId, draft.bookId);
  const target = findAmountTarget(draft, { subjectId, bookId, date }, { books, records });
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
