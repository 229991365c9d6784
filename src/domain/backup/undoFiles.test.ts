import { formatUndoFileName, listExpiredUndoFiles, parseUndoFileNames } from './undoFiles';

it.each(['2026-12-24', null])('keeps lastBackupDate %s in the file name', lastBackupDate => {
  const file = { index: 3, restoredAtMs: 1_799_400_000_000, lastBackupDate };

  expect(parseUndoFileNames([formatUndoFileName(file)])).toEqual([file]);
});

it('orders the stack by index, whatever the clock read', () => {
  const files = parseUndoFileNames(['2_3000_.json', '10_1000_.json', '9_2000_.json']);

  expect(files.map(file => file.index)).toEqual([10, 9, 2]);
});

it('ignores a partial file', () => {
  expect(parseUndoFileNames(['partial'])).toEqual([]);
});

it.each([
  ['2027-01-31T00:00:00.000Z', 0],
  ['2027-01-31T00:00:00.001Z', 1],
])('at %s, lists %i expired files from January 1', (now, expectedCount) => {
  const files = [{ restoredAtMs: Date.parse('2027-01-01T00:00Z') }];

  expect(listExpiredUndoFiles(files, Date.parse(now))).toHaveLength(expectedCount);
});
