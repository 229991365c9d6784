import { toBase64 } from '@exodus/bytes/base64.js';
// Not `encoding.js`, whose `TextDecoder` loads the multi-byte encodings.
import { utf8toStringLoose } from '@exodus/bytes/utf8.js';

/** Hermes has it, but React Native's types do not declare it. */
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

/**
 * Not @exodus/bytes: it treats a `TextEncoder` with a JavaScript constructor, as in recent Hermes, as a
 * polyfill, and then converts each character in JavaScript.
 */
function encodeUtf8(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

/** Returns the base64 of `text` in UTF-8. An unpaired surrogate becomes U+FFFD. */
export function encodeTextAsBase64(text: string): string {
  return toBase64(encodeUtf8(text));
}

/** A sequence that is not UTF-8 becomes U+FFFD. */
export function decodeUtf8(bytes: Uint8Array): string {
  return utf8toStringLoose(bytes);
}

export function countUtf8Bytes(text: string): number {
  return encodeUtf8(text).length;
}
