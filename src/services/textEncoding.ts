import { toBase64 } from '@exodus/bytes/base64.js';
// Not `encoding.js`, whose `TextDecoder` loads the multi-byte encodings.
import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';

/** Returns the base64 of `text` in UTF-8. An unpaired surrogate becomes U+FFFD. */
export function encodeTextAsBase64(text: string): string {
  return toBase64(utf8fromStringLoose(text));
}

/** A sequence that is not UTF-8 becomes U+FFFD. */
export function decodeUtf8(bytes: Uint8Array): string {
  return utf8toStringLoose(bytes);
}

export function countUtf8Bytes(text: string): number {
  return utf8fromStringLoose(text).length;
}
