import { BACKUP_FORMAT } from '../backup/backup';
import { parseTable, type CsvTable, type TableError } from './csvTable';

export const MAX_IMPORT_MEGABYTES = 20;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1_000_000;

/** Labels of the WHATWG Encoding Standard, which are also the names that a student sees. */
export const DEFAULT_ENCODING = 'UTF-8';
export const OTHER_ENCODINGS = ['Shift_JIS', 'Windows-1252', 'UTF-16'] as const;

export type Encoding = typeof DEFAULT_ENCODING | (typeof OTHER_ENCODINGS)[number];

export interface FileError extends Omit<TableError, 'error'> {
  error: TableError['error'] | 'tooLarge' | 'workbook' | 'backup' | 'wrongEncoding';
}

/** The first bytes of a ZIP archive (.xlsx, .numbers, .ods) and of an .xls file. */
const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];

const BACKUP_START = new RegExp(`^\\s*\\{\\s*"format":\\s*"${BACKUP_FORMAT}"`);

/** The library's own declaration depends on Node's types. */
interface EncodingModule {
  TextDecoder: new (
    encoding: Encoding,
    options: { fatal: boolean },
  ) => { decode(bytes: Uint8Array): string };
}

/** Returns null if `bytes` are not valid in `encoding`. */
function decodeText(bytes: Uint8Array, encoding: Encoding): string | null {
  // The module holds the tables of every encoding, which only an import needs.
  const { TextDecoder }: EncodingModule = require('@exodus/bytes/encoding.js');
  const decoder = new TextDecoder(encoding, { fatal: true });
  try {
    return decoder.decode(bytes);
  } catch {
    return null;
  }
}

export function readTable(bytes: Uint8Array, encoding: Encoding): CsvTable | FileError {
  if (WORKBOOK_SIGNATURES.some(start => start.every((byte, index) => bytes[index] === byte))) {
    return { error: 'workbook' };
  }
  const text = decodeText(bytes, encoding);
  // ASCII text in UTF-16 is valid in the other encodings, with a NUL after each character.
  if (text === null || text.includes('\0')) {
    return { error: 'wrongEncoding' };
  }
  return BACKUP_START.test(text) ? { error: 'backup' } : parseTable(text);
}
