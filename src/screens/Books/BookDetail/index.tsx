import { useFocusEffect } from '@react-navigation/native';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import { useCallback, useState } from 'react';
import { IconButton } from '../../../components/atoms/IconButton';
import { RowGroup } from '../../../components/molecules/RowGroup';
import { SwitchRow } from '../../../components/molecules/SwitchRow';
import { Screen } from '../../../components/templates/Screen';
import { useAppData, useAppStore } from '../../../context/StoreContext';
import { useToday } from '../../../context/TodayContext';
import {
  calculateBookProgress,
  getBookStatus,
  getPassEndDate,
  isCurrentPass,
} from '../../../domain/books/bookProgress';
import { findById } from '../../../domain/collections/entity';
import { useLocale } from '../../../i18n/LocaleContext';
import type { StackScreenProps } from '../../../navigation/types';
import { setBookPaused } from '../../../stores/bookActions';
import { BookActions } from './components/BookActions';
import { BookSummary } from './components/BookSummary';
import { ForecastCard } from './components/ForecastCard';
import { HistoryCard } from './components/HistoryCard';
import { QuotaCard } from './components/QuotaCard';

export function BookDetail({ navigation, route }: StackScreenProps<'BookDetail'>) {
  const { t } = useLocale();
  const store = useAppStore();
  const today = useToday();
  const { bookId } = route.params;
  const book = useAppData(data => findById(data.books, bookId));
  const records = useAppData(data => data.records);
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
          onPress={() => navigation.navigate('BookEditor', { bookId })}
        />
      }
      hero={<BookSummary progress={progress} onSelectPass={setEarlierPassId} />}
      footer={isCurrentPass(progress) && <BookActions progress={progress} />}
    >
      <ForecastCard key={progress.pass.id} progress={progress} />
      <QuotaCard progress={progress} />
      <HistoryCard progress={progress} />
      {getPassEndDate(progress) === null && (
        <RowGroup>
          <SwitchRow
            icon={Pause}
            label={t('books.detail.pause')}
            description={t('books.detail.pauseHint')}
            value={getBookStatus(progress) === 'paused'}
            onChange={paused => setBookPaused(store, book, paused, today)}
          />
        </RowGroup>
      )}
    </Screen>
  );
}
