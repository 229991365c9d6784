import { buildBackupText } from '../../../test/builders/data';
import { readTable } from './importFile';

const readText = text => readTable(new Uint8Array(Buffer.from(text)), 'UTF-8');
const buildBytes = subjectBytes =>
  new Uint8Array([...Buffer.from('date,minutes,subject\n2025-03-04,30,'), ...subjectBytes]);
const encodeUtf16 = text => new Uint8Array(Buffer.from(text, 'utf16le'));

describe.each([
  ['Shift_JIS', buildBytes([0x90, 0x94, 0x8a, 0x77]), '数学'],
  ['Windows-1252', buildBytes([0x43, 0x61, 0x66, 0xe9]), 'Café'],
  ['UTF-16', encodeUtf16('\uFEFFdate\tminutes\tsubject\n2025-03-04\t30\t数学'), '数学'],
  ['UTF-16', encodeUtf16('date,minutes,subject\n2025-03-04,30,No BOM'), 'No BOM'],
])('a file in %s', (encoding, bytes, subject) => {
  it('is rejected as UTF-8', () => {
    expect(readTable(bytes, 'UTF-8')).toEqual({ error: 'wrongEncoding' });
  });

  it(`decodes "${subject}" in that encoding`, () => {
    expect(readTable(bytes, encoding).rows[0].cells[2]).toBe(subject);
  });
});

describe('readTable', () => {
  const buildRows = rowCount => `date,minutes\n${'2025-03-04,30\n'.repeat(rowCount)}`;

  it.each([
    ['workbook', 'PK\x03\x04\x14\x00'],
    ['workbook', [0xd0, 0xcf, 0x11, 0xe0, 0xa1]],
    ['backup', buildBackupText({})],
    ['missingHeader', '2025-03-04,Math,30\n2025-03-05,Art,45\nTotal,,75'],
    ['missingHeader', '2025-03-04,Math,30\nTotal,,30\n2025-03-11,Art,45'],
    ['noRows', ''],
    ['noRows', 'date,subject,minutes\n'],
    ['tooManyRows', buildRows(100_001)],
  ])('reports %s (case %#)', (error, content) => {
    expect(readText(content)).toEqual({ error });
  });

  it('does not take a subtotal as the header', () => {
    const { headers } = readText(',Math,Art\n2025-03-04,30,40\nWeek 1,30,40\n2025-03-11,30,40');

    expect(headers.map(header => header.text)).toEqual(['', 'Math', 'Art']);
  });

  it.each([
    [' "Limits, series"', 'Limits, series'],
    ['"Read, ""Hamlet"", twice"', 'Read, "Hamlet", twice'],
    [' "Hamlet" act 2', ' "Hamlet" act 2'],
  ])('reads the cell %j as %j', (cell, expected) => {
    const { rows } = readText(`date,minutes,note\n2025-03-04,30,${cell}`);

    expect(rows[0].cells).toEqual(['2025-03-04', '30', expected]);
  });

  it('accepts 100,000 rows', () => {
    expect(readText(buildRows(100_000)).rows).toHaveLength(100_000);
  });

  it('names the line of a quote that would absorb the later rows', () => {
    const text = 'date,minutes,note\n2025-03-04,30,\n2025-03-05,30,"Hamlet\n2025-03-06,30,';

    expect(readText(text)).toEqual({ error: 'unclosedQuote', lineNumber: 3 });
  });
});
