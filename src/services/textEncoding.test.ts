import { countUtf8Bytes, decodeUtf8, encodeTextAsBase64 } from './textEncoding';

it('keeps the BOM that a spreadsheet needs', () => {
  expect(encodeTextAsBase64('\ufeff数学')).toBe('77u/5pWw5a2m');
});

it('writes half of an emoji as U+FFFD', () => {
  expect(encodeTextAsBase64('\ud83d')).toBe('77+9');
});

it('decodes Shift_JIS bytes without throwing', () => {
  expect(decodeUtf8(Uint8Array.of(0x90, 0x94, 0x2c))).toBe('\ufffd\ufffd,');
});

it('counts bytes rather than characters', () => {
  expect(countUtf8Bytes('aé数😀')).toBe(10);
});
