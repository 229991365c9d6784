import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useMemo, useState } from 'react';
import { Divider } from '../../../components/atoms/Divider';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { Notice } from '../../../components/molecules/Notice';
import { SegmentedControl } from '../../../components/molecules/SegmentedControl';
import { QuotaDayRow } from '../../../components/organisms/QuotaDayRow';
import { ListScreen } from '../../../components/templates/ListScreen';
import { useAppData } from '../../../context/StoreContext';
import { useToday } from '../../../context/TodayContext';
import { calculateBookProgress } from '../../../domain/books/bookProgress';
import { listQuotaHistory } from '../../../domain/books/quotaDays';
import { findById } from '../../../domain/collections/entity';
import type { LocalDate } from '../../../domain/dates/localDate';
import { useBookRecords } from '../../../hooks/useBookRecords';
import { useLocale } from '../../../i18n/LocaleContext';
import type { StackScreenProps } from '../../../navigation/types';

type DayFilter = 'all' | 'incomplete';

export function BookQuotaDays({ navigation, route }: StackScreenProps<'BookQuotaDays'>) {
  const { t } = useLocale();
  const today = useToday();
  const { bookId, passId } = route.params;
  const book = useAppData(data => findById(data.books, bookId));
  const records = useBookRecords();
  const [filter, setFilter] = useState<DayFilter>('all');

  const quotaDays = useMemo(
    () =>
      book
        ? listQuotaHistory(
            calculateBookProgress(book, records, findById(book.passes, passId)),
            today,
          )
        : [],
    [book, passId, records, today],
  );
  const incompleteDays = quotaDays.filter(day => day.state === 'incomplete');
  const handleLog = (date: LocalDate) =>
    navigation.navigate('LogProgress', { bookId, passId, date });

  return (
    <ListScreen
      title={book?.title ?? t('books.quota.title')}
      onBack={navigation.goBack}
      list={{
        data: filter === 'all' ? quotaDays : incompleteDays,
        initialNumToRender: 16,
        keyExtractor: day => day.date,
        renderItem: ({ item }) => <QuotaDayRow quotaDay={item} today={today} onLog={handleLog} />,
        ItemSeparatorComponent: Divider,
        ListEmptyComponent: (
          <EmptyState
            icon={CalendarCheck}
            message={t(filter === 'all' ? 'books.quota.noDays' : 'books.quota.noIncompleteDays')}
          />
        ),
      }}
    >
      <SegmentedControl<DayFilter>
        label={t('books.quota.filter')}
        options={[
          { value: 'all', label: t('books.quota.allDays') },
          {
            value: 'incomplete',
            label: t('books.quota.incompleteCount', { count: incompleteDays.length }),
          },
        ]}
        value={filter}
        onChange={setFilter}
      />
      {incompleteDays.length > 0 && (
        <Notice tone="neutral" message={t('books.quota.incompleteHint')} />
      )}
    </ListScreen>
  );
}
