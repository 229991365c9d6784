import { useState } from 'react';
import { useAppStore } from '../../../context/StoreContext';
import { calculateBookProgress } from '../../../domain/books/bookProgress';
import { findById } from '../../../domain/collections/entity';
import type { StackScreenProps } from '../../../navigation/types';
import { ProgressForm } from './components/ProgressForm';

export function LogProgress({ route }: StackScreenProps<'LogProgress'>) {
  const store = useAppStore();
  // Read once: the form keeps rendering during its exit transition, after the amount is saved.
  const [progress] = useState(() => {
    const { books, records } = store.getState();
    const book = findById(books, route.params.bookId);
    return book && calculateBookProgress(book, records);
  });

  return progress ? <ProgressForm progress={progress} initialDate={route.params.date} /> : null;
}
