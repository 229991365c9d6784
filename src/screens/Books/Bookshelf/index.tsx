import { useNavigation } from '@react-navigation/native';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/atoms/Button';
import { Card } from '../../../components/atoms/Card';
import { Chip } from '../../../components/atoms/Chip';
import { IconButton } from '../../../components/atoms/IconButton';
import { ChipGroup } from '../../../components/molecules/ChipGroup';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { SubjectFilter } from '../../../components/organisms/SubjectFilter';
import { ListScreen } from '../../../components/templates/ListScreen';
import { Screen } from '../../../components/templates/Screen';
import { useAppData } from '../../../context/StoreContext';
import {
  BOOK_STATUSES,
  getBookStatus,
  listBookProgress,
  type BookStatus,
} from '../../../domain/books/bookProgress';
import { groupBy } from '../../../domain/collections/aggregate';
import { findById } from '../../../domain/collections/entity';
import { useBookRecords } from '../../../hooks/useBookRecords';
import { useLocale } from '../../../i18n/LocaleContext';
import { ShelfRow } from './components/ShelfRow';
import { useShelfLayout } from './hooks/useShelfLayout';
import { styles } from './styles';

export function Bookshelf() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const books = useAppData(data => data.books);
  const records = useBookRecords();
  const subjects = useAppData(data => data.subjects);
  const [selectedStatus, setSelectedStatus] = useState<BookStatus>();
  const [selectedSubjectId, setSelectedSubjectId] = useState<string | null>(null);

  const bookSubjects = subjects.filter(subject =>
    books.some(book => book.subjectId === subject.id),
  );
  // The filter is ignored when its subject has no book left.
  const subjectId = findById(bookSubjects, selectedSubjectId)?.id ?? null;
  const subjectBooks = books.filter(book => subjectId === null || book.subjectId === subjectId);
  const progressByStatus = groupBy(listBookProgress(subjectBooks, records), getBookStatus);
  const visibleStatus =
    selectedStatus ?? BOOK_STATUSES.find(status => progressByStatus.has(status)) ?? 'inProgress';
  const { rows, coverWidth } = useShelfLayout(progressByStatus.get(visibleStatus) ?? []);

  /** Clears the filters, so that they cannot hide the new book. */
  function handleAdd() {
    setSelectedStatus(undefined);
    setSelectedSubjectId(null);
    navigation.navigate('BookEditor');
  }

  if (books.length === 0) {
    return (
      <Screen title={t('common.tabs.Books')}>
        <Card>
          <EmptyState
            icon={LibraryBig}
            title={t('books.shelf.emptyTitle')}
            message={t('books.shelf.emptyMessage')}
          >
            <Button icon={Plus} label={t('books.add')} onPress={handleAdd} />
          </EmptyState>
        </Card>
      </Screen>
    );
  }
  return (
    <ListScreen
      title={t('common.tabs.Books')}
      actions={
        <>
          <View style={styles.subjectFilter}>
            <SubjectFilter
              subjects={bookSubjects}
              value={subjectId}
              onChange={setSelectedSubjectId}
            />
          </View>
          <IconButton icon={Plus} variant="primary" label={t('books.add')} onPress={handleAdd} />
        </>
      }
      list={{
        data: rows,
        initialNumToRender: 2,
        renderItem: ({ item }) => <ShelfRow progressList={item} coverWidth={coverWidth} />,
        ListEmptyComponent: (
          <Card style={styles.emptyCard}>
            <EmptyState icon={LibraryBig} message={t(`books.shelf.noMatches.${visibleStatus}`)} />
          </Card>
        ),
      }}
    >
      <ChipGroup isScrollable>
        {BOOK_STATUSES.map(status => (
          <Chip
            key={status}
            label={`${t(`books.statuses.${status}`)} ${progressByStatus.get(status)?.length ?? 0}`}
            isSelected={status === visibleStatus}
            onPress={() => setSelectedStatus(status)}
          />
        ))}
      </ChipGroup>
    </ListScreen>
  );
}
