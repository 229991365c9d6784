import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useAppData } from '../context/StoreContext';
import type { AppData } from '../domain/appData';
import { includeSessionRecord } from '../domain/books/sessionRecord';

/** Returns the records that a book's progress is shown from: the stored ones and the timed session. */
export function useBookRecords(): AppData['records'] {
  const data = useAppData(
    useShallow(({ books, records, settings, timerSession }) => ({
      books,
      records,
      settings,
      timerSession: timerSession?.progressEntries.length ? timerSession : null,
    })),
  );
  return useMemo(() => includeSessionRecord(data), [data]);
}
