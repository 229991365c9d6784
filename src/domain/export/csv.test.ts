import fc from 'fast-check';
import Papa from 'papaparse';
import { formatCsv } from './csv';

/** Returns the field that a CSV parser reads for `cell`. */
function readCell(cell) {
  const csv = formatCsv({ cell: 'Cell', last: 'Last' }, [{ cell, last: 1 }]);
  return Papa.parse(csv, { header: true, delimiter: ',', newline: '\r\n' }).data[0].Cell;
}

it('writes a BOM, then the columns in header order with CRLF line ends', () => {
  const csv = formatCsv({ subject: '科目', minutes: 'Minutes' }, [
    { minutes: 45, subject: '数学' },
  ]);

  expect(csv).toBe('\ufeff科目,Minutes\r\n数学,45');
});

it('keeps a comma, quotes, a line break and Japanese text in one identical field', () => {
  const note = 'Vectors, "part 2"\n数学の復習';

  expect(readCell(note)).toBe(note);
});

it.each([
  '=1+1',
  '+x',
  '-x',
  '@x',
  '=1+1\nsecond line',
  '- first\n- second',
  ' =1',
  '\t=1',
  '＝1＋1',
])('escapes the formula %j', text => {
  expect(readCell(text)).toBe(`'${text}`);
});

it.each([
  ...['007', '12', '1e5', '50%', '(5)', '.5', '1,200', '¥500', 'TRUE', '#N/A', "'quoted'"],
  ...['12/240', '3-5', '１２／２４０', '10:30', '3 PM', 'May 5', 'September 2026'],
  ...['2027-01-08', '2027-01-08T19:00', '5月3日', '令和8年5月3日', 'R8.5.3'],
])('escapes %j, which a spreadsheet would convert', text => {
  expect(readCell(text)).toBe(`'${text}`);
});

it.each([
  'Math',
  'May',
  'A',
  '12th',
  '3位',
  'p.12-20',
  '2026 mock exam',
  '1学期中間',
  'x=1',
  '#12',
  '',
])('leaves the text %j unchanged', text => {
  expect(readCell(text)).toBe(text);
});

it('writes a number without an escape', () => {
  expect(readCell(57.3)).toBe('57.3');
});

it.each([
  ['2027-01-08', '2027-01-08'],
  ['2027-01-08T19:00', '2027-01-08 19:00'],
  [null, ''],
])('writes the date %j as %j', (date, expectedField) => {
  expect(readCell({ date })).toBe(expectedField);
});

it('gives back any text once one leading apostrophe is removed', () => {
  const unit = fc.constantFrom(...',"\'\n\r\t =+-@/019a数😀');

  fc.assert(
    fc.property(fc.string({ unit }), text => {
      expect(readCell(text).replace(/^'/, '')).toBe(text);
    }),
  );
});
