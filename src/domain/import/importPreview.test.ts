import { buildAppData, buildStudyRecord, ENGLISH, MATH } from '../../../test/builders';
import { buildImportedData, buildPreview, listPreviewRows } from '../../../test/builders/csvImport';
import { summarizeEntries } from './importPreview';

const buildCsv = (...rows) => ['date,subject,minutes,note', ...rows].join('\n');
const buildSubjectCsv = (...names) => buildCsv(...names.map(name => `2025-03-04,${name},30`));
const LONG_NAMES = ['A', 'B'].map(
  part => `Introduction to Machine Learning ${part}, spring semester`,
);

async function listSubjectNames(text, options = {}) {
  return (await buildPreview(text, options)).subjectTotals.map(({ subject }) => subject.name);
}

describe('rows left out', () => {
  it.each([
    ['tooShort', '2025-03-04,Math,0.4'],
    ['tooShort', '2025-03-04,,'],
    ['tooLong', '2025-03-04,Math,1441'],
    ['future', '2027-01-09,Math,30'],
    ['unreadable', '2025-02-30,Math,30'],
    ['unreadable', '2025-03-04,Math,'],
    ['unreadable', ',Math,30'],
    ['unreadable', ',,30'],
    ['unreadable', ',Math,30,Sum of a series'],
    ['unreadable', '2025-03-04,Math,1,5,Limits'],
  ])('counts as %s: %s', async (reason, row) => {
    const { skipCounts } = await buildPreview(buildCsv('2027-01-08,Math,1440', row));

    expect(skipCounts).toEqual(new Map([[reason, 1]]));
  });

  it.each(['Is Success\n2025-03-04,30,False', 'is_break\n2025-03-04,30,TRUE'])(
    'counts a break or a failed session (case %#)',
    async text => {
      expect((await buildPreview(`date,minutes,${text}`)).skipCounts.get('notStudy')).toBe(1);
    },
  );

  it('numbers unreadable lines as in the file', async () => {
    const text = `My log\n${buildCsv('2025-03-04,Math,30,"Two\nlines"', '', 'someday,Math,30')}`;

    expect((await buildPreview(text)).unreadableLineNumbers).toEqual([6]);
  });
});

describe('subjects', () => {
  it('matches a stored subject regardless of case and width', async () => {
    const data = buildAppData({ subjects: [MATH] });
    const { subjectTotals } = await buildPreview(buildSubjectCsv('MATH', 'ｍａｔｈ'), { data });

    expect(subjectTotals).toEqual([{ subject: MATH, minutes: 60, isNew: false }]);
  });

  it('creates one subject for names that differ in case', async () => {
    expect(await listSubjectNames(buildSubjectCsv('Art', 'art'))).toEqual(['Art']);
  });

  it('keeps shortened names distinct', async () => {
    expect(await listSubjectNames(buildSubjectCsv(...LONG_NAMES.map(name => `"${name}"`)))).toEqual(
      ['Introduction to Mach… semester', 'Introduction to Mach…ester (2)'],
    );
  });

  it('finds the subject of a shortened name in a later file', async () => {
    const data = await buildImportedData(buildSubjectCsv(...LONG_NAMES.map(name => `"${name}"`)));

    expect(await listSubjectNames(buildCsv(`2025-04-01,"${LONG_NAMES[1]}",30`), { data })).toEqual([
      'Introduction to Mach…ester (2)',
    ]);
  });

  it('puts rows without a subject in defaultSubjectId', async () => {
    const options = { data: buildAppData({ subjects: [MATH] }), defaultSubjectId: MATH.id };

    expect(await listSubjectNames(buildSubjectCsv(''), options)).toEqual(['Math']);
  });

  it('rejects more than 200 names', async () => {
    const names = Array.from({ length: 201 }, (_, index) => `Page ${index}`);

    expect(await buildPreview(buildSubjectCsv(...names))).toEqual({ error: 'tooManySubjects' });
  });
});

describe('notes', () => {
  const readNote = async cell =>
    (await listPreviewRows(buildCsv(`2025-03-04,Math,30,${cell}`)))[0][4];

  it('shortens a note to 500 code points', async () => {
    expect(await readNote('📘'.repeat(501))).toBe(`${'📘'.repeat(499)}…`);
  });

  it.each([
    ["'=1+1", '=1+1'],
    ["''Tis", "'Tis"],
    ["'Tis", "'Tis"],
    ['-', ''],
    ["'-", '-'],
  ])('reads %j as %j', async (cell, expected) => {
    expect(await readNote(cell)).toBe(expected);
  });
});

describe('duplicates', () => {
  const ROW = '2025-03-04,Math,30';
  const countEntries = async (text, options) => (await buildPreview(text, options)).entries.length;

  it('keeps two identical rows', async () => {
    expect(await countEntries(buildCsv(ROW, ROW))).toBe(2);
  });

  it('adds nothing from the same file', async () => {
    const data = await buildImportedData(buildCsv(ROW, ROW));

    expect(await buildPreview(buildCsv(ROW, ROW), { data })).toMatchObject({
      entries: [],
      skipCounts: new Map([['duplicate', 2]]),
    });
  });

  it('matches each stored record once', async () => {
    const data = buildAppData({
      subjects: [MATH],
      records: [buildStudyRecord({ date: '2025-03-04' })],
    });

    expect(await countEntries(buildCsv(ROW, ROW), { data })).toBe(1);
  });

  it('adds nothing after the subject is renamed', async () => {
    const data = await buildImportedData(buildCsv(ROW));
    data.subjects = [{ ...data.subjects[0], name: 'Calculus' }];

    expect(await countEntries(buildCsv(ROW), { data })).toBe(0);
  });

  it('adds nothing after the day start is changed', async () => {
    const text = 'start,minutes\n2025-03-04 01:00,30';

    expect(await countEntries(text, { data: await buildImportedData(text), dayStartHour: 4 })).toBe(
      0,
    );
  });

  describe('of rows without a subject that were imported into Math', () => {
    const text = buildSubjectCsv('');
    const importIntoMath = () =>
      buildImportedData(text, {
        data: buildAppData({ subjects: [MATH, ENGLISH] }),
        defaultSubjectId: MATH.id,
      });

    it('adds nothing if no subject is picked', async () => {
      expect(await countEntries(text, { data: await importIntoMath() })).toBe(0);
    });

    it('adds the rows to another picked subject', async () => {
      expect(
        await countEntries(text, { data: await importIntoMath(), defaultSubjectId: ENGLISH.id }),
      ).toBe(1);
    });
  });
});

it('summarizes unsorted entries', async () => {
  const { entries } = await buildPreview(
    buildCsv('2025-03-09,Math,30', '2024-12-31,Art,45', '2025-01-01,Art,5'),
  );

  expect(summarizeEntries(entries)).toEqual({
    minutes: 80,
    range: { startDate: '2024-12-31', endDate: '2025-03-09' },
  });
});

it('reports the progress of a long file', async () => {
  const onProgress = jest.fn();

  await buildPreview(buildCsv(...Array(10_000).fill('2025-03-04,Math,30')), { onProgress });

  expect(onProgress.mock.calls).toEqual([[0.25], [0.5], [0.75]]);
});
