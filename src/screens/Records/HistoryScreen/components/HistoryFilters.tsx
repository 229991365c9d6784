import X from 'lucide-react-native/icons/x';
import { Chip } from '../../../../components/atoms/Chip';
import { Stack } from '../../../../components/atoms/Stack';
import { ChipGroup } from '../../../../components/molecules/ChipGroup';
import { FilterChip } from '../../../../components/organisms/FilterChip';
import { SubjectFilter } from '../../../../components/organisms/SubjectFilter';
import { useAppData } from '../../../../context/StoreContext';
import type { HistoryFilter } from '../../../../domain/records/history';
import { useRangeFormatter } from '../../../../hooks/useRangeFormatter';
import { useSubjectLookup } from '../../../../hooks/useSubjectLookup';
import { useLocale } from '../../../../i18n/LocaleContext';
import { SearchField } from './SearchField';

interface HistoryFiltersProps {
  filter: HistoryFilter;
  onChange(filter: HistoryFilter): void;
}

export function HistoryFilters({ filter, onChange }: HistoryFiltersProps) {
  const { t } = useLocale();
  const formatRange = useRangeFormatter();
  const subjects = useAppData(data => data.subjects);
  const books = useAppData(data => data.books);
  const getSubject = useSubjectLookup();
  const bookOptions = [
    { value: null, label: t('history.allBooks') },
    ...books.map(book => ({
      value: book.id,
      label: book.title,
      dotColor: getSubject(book.subjectId).color,
    })),
  ];

  return (
    <Stack gap="xs">
      <SearchField value={filter.query} onChange={query => onChange({ ...filter, query })} />
      <ChipGroup>
        {filter.range && (
          <Chip
            label={formatRange(filter.range)}
            aria-label={t('common.clearField', { label: formatRange(filter.range) })}
            trailingIcon={X}
            onPress={() => onChange({ ...filter, range: undefined })}
          />
        )}
        <SubjectFilter
          subjects={subjects}
          value={filter.subjectId}
          onChange={subjectId => onChange({ ...filter, subjectId })}
        />
        {books.length > 0 && (
          <FilterChip
            label={t('history.book')}
            options={bookOptions}
            value={filter.bookId}
            onChange={bookId => onChange({ ...filter, bookId })}
          />
        )}
      </ChipGroup>
    </Stack>
  );
}
