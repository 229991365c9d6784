import { useServices } from '../context/ServicesContext';
import type { Book } from '../domain/books/book';
import { useSubjectLookup } from './useSubjectLookup';

/** Returns a function that resolves the `BookCover` props of a book. */
export function useCoverLookup() {
  const { coverStorage } = useServices();
  const getSubject = useSubjectLookup();

  return ({
    title,
    subjectId,
    coverFileName,
  }: Pick<Book, 'title' | 'subjectId' | 'coverFileName'>) => ({
    title,
    color: getSubject(subjectId).color,
    uri: coverFileName && coverStorage.getCoverUri(coverFileName),
  });
}
