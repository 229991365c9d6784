import { buildPreview, listPreviewRows, readImportFixture } from '../../../test/builders/csvImport';

const LIMITS = ['2025-03-04', '2025-03-04T09:05', 'Math', 90, 'Limits'];
const ESSAY = ['2025-03-14', '2025-03-14T20:00', 'English', 45, 'Essay'];

const EXPECTED_ROWS = {
  forest: [
    ['2025-03-04', '2025-03-04T09:05', 'Math', 50, 'Integrals'],
    ['2025-03-04', '2025-03-04T23:40', 'Other', 25, ''],
  ],
  'forest-android': [
    ['2025-03-04', '2025-03-04T09:05', 'Math', 50, 'Integrals'],
    ['2025-03-14', '2025-03-14T20:00', 'English', 25, ''],
  ],
  toggl: [
    ['2025-03-04', '2025-03-04T09:05', 'Math', 90, 'Limits, part 2'],
    ['2025-03-14', '2025-03-14T23:50', 'Other', 21, 'Flash cards'],
  ],
  'toggl-newer': [LIMITS],
  clockify: [LIMITS, ESSAY],
  'clockify-day-first': [['2025-03-04', '2025-03-04T00:05', 'Math', 90, 'Limits'], ESSAY],
  pomofocus: [
    ['2025-03-04', '2025-03-04T09:05', 'Math', 50, 'Limits'],
    ['2025-03-14', '2025-03-14T20:00', 'English', 25, 'Essay'],
  ],
  'pomofocus-tabs': [
    ['2025-03-04', null, 'Math', 20, ''],
    ['2025-03-14', null, 'English', 5, ''],
  ],
  'atimelogger-ja': [
    ['2025-03-04', '2025-03-04T09:05', '数学', 90, '極限'],
    ['2025-03-04', '2025-03-04T23:30', '睡眠', 420, ''],
  ],
  atimelogger: [
    ['2025-03-04', '2025-03-04T09:05', 'Math', 120, 'Limits'],
    ['2025-03-04', '2025-03-04T20:30', 'Sleep', 810, ''],
  ],
  'simple-time-tracker': [
    ['2025-03-04', '2025-03-04T09:05', 'Math', 65, 'Limits'],
    ['2025-03-13', '2025-03-13T21:00', 'English', 21, ''],
  ],
  goodtime: [
    ['2025-03-04', '2025-03-04T10:10', 'Math', 25, 'Limits'],
    ['2025-03-04', '2025-03-04T23:20', 'English', 50, ''],
  ],
  'sheet-hours': [
    ['2023-08-21', null, 'Math', 90, 'Limits'],
    ['2023-09-01', null, 'Français', 15, ''],
    ['2023-09-12', null, 'Math', 120, 'Series'],
  ],
  'sheet-two-columns': [
    ['2026-09-27', '2026-09-27T14:24', 'Math', 90, ''],
    ['2026-09-28', '2026-09-28T08:00', 'English', 45, ''],
  ],
  'sheet-ja': [
    ['2024-10-24', '2024-10-24T09:00', '数学', 90, '二次関数'],
    ['2024-10-25', '2024-10-25T23:30', '英語', 45, '単語'],
    ['2024-10-26', null, '数学', 40, ''],
  ],
  'sheet-subject-columns': [
    ['2025-03-04', null, 'Math', 90, ''],
    ['2025-03-05', null, 'English', 45, ''],
    ['2025-03-14', null, 'Math', 30, ''],
    ['2025-03-14', null, 'English', 20, ''],
  ],
  'sheet-daily-totals': [
    ['2024-10-24', null, 'Other', 120, ''],
    ['2024-10-26', null, 'Other', 45, ''],
  ],
};

describe.each(Object.entries(EXPECTED_ROWS))('%s.csv', (name, expectedRows) => {
  it('needs no change to the suggested mapping', async () => {
    expect(await listPreviewRows(readImportFixture(name))).toEqual(expectedRows);
  });

  it('has no unreadable line', async () => {
    expect((await buildPreview(readImportFixture(name))).unreadableLineNumbers).toEqual([]);
  });
});

describe('a variant of a clean file', () => {
  const CLEAN = 'Date,Subject,Hours\n2025-03-04,Math,1.5\n2025-03-05,Art,2\n';
  const SEMICOLONS = CLEAN.replace(/,/g, ';');

  it.each([
    ['semicolons', SEMICOLONS],
    ['tabs', CLEAN.replace(/,/g, '\t')],
    ['a BOM', `\uFEFF${CLEAN}`],
    ['CRLF', CLEAN.replace(/\n/g, '\r\n')],
    ['CR', CLEAN.replace(/\n/g, '\r')],
    ['mixed line ends', CLEAN.replace('\n', '\r\n')],
    ['quoted fields', CLEAN.replace(/[^,\n]+/g, '"$&"')],
    ['quoted fields after spaces', CLEAN.replace(/[^,\n]+/g, ' "$&"')],
    ['an upper-case header', CLEAN.replace(/.+/, header => header.toUpperCase())],
    ['spaces', CLEAN.replace(/,/g, ' , ')],
    [
      'full-width characters',
      'Ｄａｔｅ,Subject,Ｈｏｕｒｓ\n２０２５／３／４,Math,１．５\n2025-03-05,Art,２',
    ],
    ['serial dates', 'Date,Subject,Hours\n45720,Math,1.5\n45721,Art,2'],
    ['serial dates and a column per subject', 'Date,Math,Art\n45720,1.5,\n45721,,2'],
    ['a decimal comma', SEMICOLONS.replace('.', ',')],
    ['empty rows', CLEAN.replace(/\n/g, '\n\n,,\n')],
    ['empty trailing columns', CLEAN.replace(/\d\n/g, text => text.replace('\n', ',,\n'))],
    ['a title', `Study log, spring\nExported;2025-04-01\n\n${SEMICOLONS}`],
    ['a total', `${CLEAN}Total,,3.5\n`],
    ['a Japanese total', `${CLEAN},合計,3.5\n`],
    ['a total without a label', `${CLEAN},,3.5\n`],
  ])('gives the same result with %s', async (_, text) => {
    expect(await listPreviewRows(text)).toEqual([
      ['2025-03-04', null, 'Math', 90, ''],
      ['2025-03-05', null, 'Art', 120, ''],
    ]);
    expect((await buildPreview(text)).skipCounts).toEqual(new Map());
  });
});
