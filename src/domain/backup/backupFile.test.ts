import { buildStudyRecord } from '../../../test/builders';
import { buildBook } from '../../../test/builders/books';
import {
  BACKUP_DATE,
  buildBackupText,
  buildEditedBackupText,
  COMPLETE_DATA,
  COVERS,
} from '../../../test/builders/data';
import { parseBackupFile } from './backupFile';

describe('formatBackupFile', () => {
  it('writes no entitlement', () => {
    const settings = { entitlement: 'plusLifetime', lastEntitlementCheck: '2027-01-08T00:00:00Z' };

    expect(buildBackupText({ settings })).not.toMatch(/entitlement/i);
  });

  it('throws for an entity that the reader would reject', () => {
    expect(() => buildBackupText({ records: [buildStudyRecord({ minutes: 0 })] })).toThrow(
      /minutes/,
    );
  });
});

describe('parseBackupFile', () => {
  it('reads what formatBackupFile wrote', () => {
    expect(parseBackupFile(buildBackupText()).backup).toMatchObject({
      date: BACKUP_DATE,
      lists: COMPLETE_DATA,
      covers: COVERS,
    });
  });

  it('reads a file that an editor saved with a BOM, indentation and CRLF', () => {
    const text = JSON.stringify(JSON.parse(buildBackupText()), null, 2).replaceAll('\n', '\r\n');

    expect(parseBackupFile(`\ufeff${text}\r\n`).backup.lists).toEqual(COMPLETE_DATA);
  });

  it('reports a file truncated at any length as corrupted', () => {
    const text = buildBackupText();

    const errors = Array.from(text, (_, length) => parseBackupFile(text.slice(0, length)).error);

    expect(new Set(errors)).toEqual(new Set(['corrupted']));
  });

  it.each(['{"schemaVersion":99,"habits":[]}', '{"format":"other"}', '[]', 'null'])(
    'reports %s as the JSON of another app',
    text => {
      expect(parseBackupFile(text)).toEqual({ error: 'unknownFormat' });
    },
  );

  it.each([
    ['csv', '\ufeff"Date","Subject"\r\n2027-01-08,Math'],
    ['csv', '日付\t教科\n2027/1/8\t数学'],
    ['csv', ',Math,English\n2027-01-08,30,45'],
    ['corrupted', '%PDF-1.7\n1, 2'],
    ['corrupted', 'PK\u0003\u0004\0,'],
  ])('reports the error %s for %j', (error, text) => {
    expect(parseBackupFile(text)).toEqual({ error });
  });

  it('reports a newer schemaVersion whatever the shape of its content', () => {
    const text = '{"format":"kotsulog-backup","schemaVersion":99,"archive":[]}';

    expect(parseBackupFile(text)).toEqual({ error: 'newerVersion' });
  });

  it.each([
    ['no schemaVersion', { schemaVersion: undefined }],
    ['an impossible date', { date: '2027-02-30' }],
    ['a missing list', { lists: { goals: undefined } }],
    ['an invalid record', { lists: { records: [buildStudyRecord({ minutes: 0 })] } }],
    ['an invalid setting', { settings: { dayStartHour: 12 } }],
    ['a cover that is not base64', { covers: { 'calculus.jpg': '%%%%' } }],
  ])('reports a backup with %s as corrupted', (_description, edits) => {
    expect(parseBackupFile(buildEditedBackupText(edits))).toMatchObject({ error: 'corrupted' });
  });

  it.each(['../cover.jpg', '/cover.jpg', 'sub/cover.jpg', '..\\cover.jpg', '%2e%2e%2fa.jpg', '..'])(
    'rejects the cover name %s',
    coverFileName => {
      const text = buildEditedBackupText({
        lists: { books: [buildBook({ coverFileName })] },
        covers: { [coverFileName]: 'AAAA' },
      });

      expect(parseBackupFile(text)).toMatchObject({ error: 'corrupted' });
    },
  );
});
