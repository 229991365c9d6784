import { buildAppData, buildStudyRecord, MATH, TODAY } from '../../../test/builders';
import { buildBook } from '../../../test/builders/books';
import { buildImportedData } from '../../../test/builders/csvImport';
import { buildPlan } from '../../../test/builders/plans';
import { buildTimerSession } from '../../../test/builders/timer';
import { formatBackupFile, parseBackupFile } from '../backup/backupFile';
import { toRestoredData } from '../backup/replacement';
import { listAllItems, upsertItem } from '../collections/monthlyLists';
import { isPlanDone } from '../plans/planStatus';
import { listRecentSubjects } from '../records/recentSubjects';
import { listPastImports, removeImport } from './importHistory';

const TEXT = `start,subject,minutes\n${TODAY} 09:00,Math,90\n${TODAY} 09:30,Art,45`;
const OWN_RECORD = buildStudyRecord({ startAt: `${TODAY}T09:15` });

function importText(overrides = {}) {
  const data = buildAppData({ subjects: [MATH], records: [OWN_RECORD], ...overrides });
  return buildImportedData(TEXT, { data, importedAtMs: 1 });
}

async function importTwice() {
  const text = 'date,subject,minutes\n2025-03-04,Art,20';
  return buildImportedData(text, { data: await importText(), importedAtMs: 12 });
}

const listNames = ({ subjects }) => subjects.map(subject => subject.name);

describe('addImport', () => {
  it('keeps stored and overlapping records', async () => {
    const { records } = await importText();

    expect(listAllItems(records)).toMatchObject([
      OWN_RECORD,
      { minutes: 90, source: 'import' },
      { minutes: 45, source: 'import' },
    ]);
  });

  it('makes the first row of a newest-first file the most recent', async () => {
    const text = 'date,subject,minutes\n2025-03-05,Art,20\n2025-03-04,Math,30';
    const { subjects, records } = await buildImportedData(text);

    expect(listRecentSubjects(subjects, records)[0].name).toBe('Art');
  });

  it('completes no plan', async () => {
    const plan = buildPlan({ date: TODAY, subjectId: MATH.id, plannedMinutes: 60 });

    expect(isPlanDone(await importText({ plans: [plan] }), plan)).toBe(false);
  });
});

describe('removeImport', () => {
  it('leaves the records and subjects from before the import', async () => {
    const { records, subjects } = removeImport(await importText(), 1);

    expect([listAllItems(records), subjects]).toEqual([[OWN_RECORD], [MATH]]);
  });

  it('keeps an unused subject that the student created', async () => {
    expect(listNames(removeImport(await importText({ records: [] }), 1))).toEqual(['Math']);
  });

  it.each([
    [
      'a record',
      (data, subjectId) => ({ records: upsertItem(data.records, buildStudyRecord({ subjectId })) }),
    ],
    ['a book', (_, subjectId) => ({ books: [buildBook({ subjectId })] })],
    ['the timer', (_, subjectId) => ({ timerSession: buildTimerSession({ subjectId }) })],
  ])('keeps an imported subject that %s uses', async (_, getChanges) => {
    const data = await importText();
    const changedData = { ...data, ...getChanges(data, data.subjects[1].id) };

    expect(listNames(removeImport(changedData, 1))).toEqual(['Math', 'Art']);
  });

  it('removes a record that was moved to another month', async () => {
    const data = await importText();
    const movedRecord = { ...listAllItems(data.records)[1], date: '2025-03-04' };
    const { records } = removeImport(
      { ...data, records: upsertItem(data.records, movedRecord) },
      1,
    );

    expect(listAllItems(records)).toEqual([OWN_RECORD]);
  });

  it('finds the import in a restored backup', async () => {
    const text = formatBackupFile(await importText(), {}, { date: TODAY, missingSubjectName: '' });
    const { records, subjects } = removeImport(
      toRestoredData(parseBackupFile(text).backup, null),
      1,
    );

    expect([listAllItems(records), subjects]).toEqual([[OWN_RECORD], [MATH]]);
  });

  it('removes a subject of two imports with the last of them', async () => {
    const data = await importTwice();
    const remainingData = { ...data, ...removeImport(data, 1) };

    expect(listNames(remainingData)).toEqual(['Math', 'Art']);
    expect(listNames(removeImport(remainingData, 12))).toEqual(['Math']);
  });

  it('keeps a later import', async () => {
    const { records } = removeImport(await importTwice(), 1);

    expect(listPastImports(records)).toEqual([{ importedAtMs: 12, recordCount: 1, minutes: 20 }]);
  });
});

it('lists past imports newest first', async () => {
  expect(listPastImports((await importTwice()).records)).toEqual([
    { importedAtMs: 12, recordCount: 1, minutes: 20 },
    { importedAtMs: 1, recordCount: 2, minutes: 135 },
  ]);
});
