import type { TestSheet } from '../../../../domain/scores/testHistory';
import { useSubjectLookup } from '../../../../hooks/useSubjectLookup';

/** Returns each result of `test` with its subject, in subject order. */
export function useSubjectResults(test: TestSheet) {
  const getSubject = useSubjectLookup();
  return test.results
    .map(result => ({ result, subject: getSubject(result.subjectId) }))
    .sort((first, second) => first.subject.order - second.subject.order);
}
