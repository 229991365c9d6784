import { useFocusEffect } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useCallback, useState } from 'react';
import { Deferred } from '../../../components/atoms/Deferred';
import { IconButton } from '../../../components/atoms/IconButton';
import { Screen } from '../../../components/templates/Screen';
import { useAppData } from '../../../context/StoreContext';
import { calculateBookProgress, isCurrentPass } from '../../../domain/books/bookProgress';
import { findById } from '../../../domain/collections/entity';
import { useBookRecords } from '../../../hooks/useBookRecords';
import { useLocale } from '../../../i18n/LocaleContext';
import type { StackScreenProps } from '../../../navigation/types';
import { BookActions } from './components/BookActions';
import { BookSummary } from './components/BookSummary';
import { CoverageCard } from './components/CoverageCard';
import { ForecastCard } from './components/ForecastCard';
import { HistoryCard } from './components/HistoryCard';
import { QuotaCard } from './components/QuotaCard';
import { StatusRows } from './components/StatusRows';

export function BookDetail({ navigation, route }: StackScreenProps<'BookDetail'>) {
  const { t } = useLocale();
  const { bookId } = route.params;
  const book = useAppData(data => findById(data.books, bookId));
  const records = useBookRecords();
  // Null follows the current pass, including one that starts while this screen is mounted.
  const [earlierPassId, setEarlierPassId] = useState<string | null>(null);

  // Book Editor returns here after it deletes the book.
  useFocusEffect(
    useCallback(() => {
      if (!book) {
        navigation.goBack();
      }
    }, [book, navigation]),
  );

  if (!book) {
    return null;
  }
  const progress = calculateBookProgress(book, records, findById(book.passes, earlierPassId));

  return (
    <Screen
      title={t('books.book')}
      onBack={navigation.goBack}
      actions={
        <IconButton
          icon={Pencil}
          label={t('books.edit')}
          onPress={() => navigation.navigate('BookEditor', { bookId, passId: progress.pass.id })}
        />
      }
      hero={<BookSummary progress={progress} onSelectPass={setEarlierPassId} />}
      footer={isCurrentPass(progress) && <BookActions progress={progress} />}
    >
      <ForecastCard key={progress.pass.id} progress={progress} />
      <Deferred>
        <CoverageCard progress={progress} />
        <QuotaCard progress={progress} />
        <HistoryCard progress={progress} />
        <StatusRows progress={progress} />
      </Deferred>
    </Screen>
  );
}
