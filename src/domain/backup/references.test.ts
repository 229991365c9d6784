import fc from 'fast-check';
import { buildStudyRecord, MATH } from '../../../test/builders';
import { buildBook, buildBookRecord } from '../../../test/builders/books';
import { buildBackupText, buildEditedBackupText, COMPLETE_DATA } from '../../../test/builders/data';
import { buildMinutesGoal } from '../../../test/builders/goals';
import { buildPlan, buildPlanSeries } from '../../../test/builders/plans';
import { buildTestResult } from '../../../test/builders/scores';
import { ENTITY_LIST_NAMES } from './backup';
import { parseBackupFile } from './backupFile';

const MISSING_SUBJECT = { subjectId: 'missing' };

/** Writes a backup of COMPLETE_DATA with `lists` replaced, and reads it back. */
function writeAndParseBackup(lists) {
  return parseBackupFile(buildBackupText({ ...COMPLETE_DATA, ...lists }));
}

describe.each([
  ["a record's subject is missing", { records: [buildStudyRecord(MISSING_SUBJECT)] }],
  ["a record's book is missing", { records: [buildStudyRecord({ bookId: 'missing' })] }],
  ["a record's pass is missing", { records: [buildBookRecord({ bookPassId: 'missing' })] }],
  ["a record's plan is missing", { plans: [] }],
  ["a plan's subject is missing", { plans: [buildPlan({ id: 'plan', ...MISSING_SUBJECT })] }],
  ["a plan's series is missing", { plans: [buildPlan({ id: 'plan', seriesId: 'missing' })] }],
  ["a series' subject is missing", { planSeries: [buildPlanSeries(MISSING_SUBJECT)] }],
  [
    "an earlier series version's subject is missing",
    { planSeries: [buildPlanSeries({ earlierVersions: [buildPlanSeries(MISSING_SUBJECT)] })] },
  ],
  ["a book's subject is missing", { books: [buildBook(MISSING_SUBJECT)] }],
  ["a book's cover is missing", { books: [buildBook({ coverFileName: 'missing.jpg' })] }],
  ["a goal's subject is missing", { goals: [buildMinutesGoal(MISSING_SUBJECT)] }],
  ["a result's subject is missing", { testResults: [buildTestResult(MISSING_SUBJECT)] }],
  ["a result's test is missing", { tests: [] }],
  ['an id occurs twice', { subjects: [MATH, MATH] }],
])('when %s', (_description, lists) => {
  it('the reader rejects the file', () => {
    expect(parseBackupFile(buildEditedBackupText({ lists }))).toMatchObject({ error: 'corrupted' });
  });

  it('the writer produces a file that the reader accepts', () => {
    expect(writeAndParseBackup(lists)).toHaveProperty('backup');
  });
});

it('writes a readable file after the loss of any set of lists', () => {
  fc.assert(
    fc.property(fc.subarray(ENTITY_LIST_NAMES), missingNames => {
      const lists = Object.fromEntries(missingNames.map(name => [name, []]));

      expect(writeAndParseBackup(lists)).toHaveProperty('backup');
    }),
  );
});

it('writes a missing subject as an archived subject with the same id', () => {
  const { backup } = writeAndParseBackup({ subjects: [] });

  expect(backup.lists.subjects).toMatchObject([
    { id: MATH.id, name: 'Unknown subject 1', archived: true },
  ]);
});

it('keeps the minutes of a record whose book and plan are missing', () => {
  const { backup } = writeAndParseBackup({ books: [], plans: [] });

  expect(backup.lists.records).toEqual([buildStudyRecord({ id: 'record', minutes: 45 })]);
});

it('keeps a book whose cover file is missing', () => {
  const { backup } = writeAndParseBackup({ books: [buildBook({ coverFileName: 'missing.jpg' })] });

  expect(backup.lists.books).toEqual([buildBook({ coverFileName: null })]);
});
