// Work that is logged while a book's timer runs waits in the session until its record is saved.
import type { AppData } from '../appData';
import { findById } from '../collections/entity';
import { upsertItem } from '../collections/monthlyLists';
import type { StudyRecord } from '../records/studyRecord';
import { getSessionDate } from '../timer/timerResult';
import { getSessionStartAt } from '../timer/timerSession';
import { getPassOnDate } from './book';

export const SESSION_RECORD_ID = 'timerSession';

type SessionData = Pick<AppData, 'books' | 'records' | 'timerSession' | 'settings'>;

/** Returns the running or paused session of a book as a record with no minutes. It is never stored. */
export function findSessionRecord({
  books,
  timerSession,
  settings,
}: SessionData): StudyRecord | undefined {
  const book = findById(books, timerSession?.bookId);
  if (!book || !timerSession || timerSession.status === 'stopped') {
    return undefined;
  }
  const date = getSessionDate(timerSession, settings.dayStartHour);
  return {
    id: SESSION_RECORD_ID,
    subjectId: book.subjectId,
    date,
    startAt: getSessionStartAt(timerSession),
    minutes: 0,
    bookId: book.id,
    bookPassId: getPassOnDate(book, date).id,
    progressEntries: timerSession.progressEntries,
    note: '',
    planId: null,
    source: 'timer',
  };
}

/** Returns the stored records, plus the session's record if it holds any work. */
export function includeSessionRecord(data: SessionData): AppData['records'] {
  const record = findSessionRecord(data);
  return record?.progressEntries.length ? upsertItem(data.records, record) : data.records;
}
