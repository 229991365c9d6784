import { useState } from 'react';
import { useAppStore } from '../../../context/StoreContext';
import { findById } from '../../../domain/collections/entity';
import type { StackScreenProps } from '../../../navigation/types';
import { ProgressForm } from './components/ProgressForm';

export function LogProgress({ route: { params } }: StackScreenProps<'LogProgress'>) {
  const store = useAppStore();
  // Read once: if the book is deleted, the form keeps rendering during its exit transition.
  const [book] = useState(() => findById(store.getState().books, params.bookId));

  return book ? <ProgressForm initialBook={book} params={params} /> : null;
}
