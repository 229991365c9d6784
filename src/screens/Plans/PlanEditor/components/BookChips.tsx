import { useState } from 'react';
import { Caption } from '../../../../components/atoms/Caption';
import { Chip } from '../../../../components/atoms/Chip';
import { Stack } from '../../../../components/atoms/Stack';
import { ChipGroup } from '../../../../components/molecules/ChipGroup';
import { useAppData } from '../../../../context/StoreContext';
import { listSelectableBooks } from '../../../../domain/books/bookProgress';
import { useLocale } from '../../../../i18n/LocaleContext';

interface BookChipsProps {
  subjectId: string;
  value: string | null;
  onChange(bookId: string | null): void;
}

/** Renders nothing if the subject has no book to pick. */
export function BookChips({ subjectId, value, onChange }: BookChipsProps) {
  const { t } = useLocale();
  const allBooks = useAppData(data => data.books);
  const records = useAppData(data => data.records);
  // A finished book stays selectable while the editor that opened with it is mounted.
  const [initialId] = useState(value);
  const subjectBooks = allBooks.filter(book => book.subjectId === subjectId);
  const books = listSelectableBooks(subjectBooks, records, subjectId, initialId ?? value);

  if (books.length === 0) {
    return null;
  }
  return (
    <Stack gap="xs">
      <Caption>{t('books.book')}</Caption>
      <ChipGroup>
        {[{ id: null, title: t('common.none') }, ...books].map(({ id, title }) => (
          <Chip
            key={String(id)}
            label={title}
            isSelected={id === value}
            onPress={() => onChange(id)}
          />
        ))}
      </ChipGroup>
    </Stack>
  );
}
