import { useNavigation } from '@react-navigation/native';
import { useAppData } from '../context/StoreContext';
import { findById } from '../domain/collections/entity';
import type { StudyRecord } from '../domain/records/studyRecord';
import { useSubjectLookup } from './useSubjectLookup';

/** Returns a function that builds the props that connect a `RecordRow` to the store. */
export function useRecordRowProps() {
  const navigation = useNavigation();
  const books = useAppData(data => data.books);
  const getSubject = useSubjectLookup();

  return (record: StudyRecord) => ({
    record,
    subject: getSubject(record.subjectId),
    book: findById(books, record.bookId),
    onPress: () => navigation.navigate('RecordEditor', { recordId: record.id }),
  });
}
