import { buildAppData, buildStudyRecord, YESTERDAY } from '../../../test/builders';
import { buildBook, buildBookRecord } from '../../../test/builders/books';
import { changeTargetSubject, getSubjectTarget } from './timerTarget';

const BOOKS = [buildBook(), buildBook({ id: 'algebra' })];

describe('getSubjectTarget', () => {
  it.each([
    ['the latest book', [buildBookRecord(), buildBookRecord({ bookId: 'algebra' })], 'algebra'],
    [
      'the latest book by date after a back-filled record',
      [buildBookRecord(), buildBookRecord({ bookId: 'algebra', date: YESTERDAY })],
      'calculus',
    ],
    [
      'a book of an earlier month',
      [buildBookRecord({ date: '2026-11-20' }), buildStudyRecord()],
      'calculus',
    ],
    ['no finished book', [buildBookRecord({ unitCount: 300 })], null],
    ['no book that has no record', [buildStudyRecord()], null],
  ])('selects %s', (_, records, expectedBookId) => {
    expect(getSubjectTarget(buildAppData({ books: BOOKS, records }), 'math').bookId).toBe(
      expectedBookId,
    );
  });

  it('selects no book that has moved to another subject', () => {
    const data = buildAppData({
      books: [buildBook({ subjectId: 'english' })],
      records: [buildBookRecord()],
    });

    expect(getSubjectTarget(data, 'math').bookId).toBeNull();
  });
});

describe('changeTargetSubject', () => {
  const data = buildAppData({ books: BOOKS });
  const target = { subjectId: 'math', bookId: 'calculus', planId: 'integrals' };

  it('clears the book and the plan for a different subject', () => {
    expect(changeTargetSubject(data, target, 'english')).toEqual({
      subjectId: 'english',
      bookId: null,
      planId: null,
    });
  });

  it('keeps the book and the plan for the same subject', () => {
    expect(changeTargetSubject(data, target, 'math')).toEqual(target);
  });
});
