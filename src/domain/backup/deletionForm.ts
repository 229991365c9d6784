import { z } from 'zod';
import { normalizeText } from '../input/textInput';

/**
 * Each word is accepted in every language, because the keyboard need not match the app's language.
 * さくじょ is 削除 before its conversion to kanji.
 */
const CONFIRMATION_WORDS = ['delete', '削除', 'さくじょ'];

export function createDeletionFormSchema(mismatchMessage: string) {
  return z.object({
    confirmation: z
      .string()
      .refine(text => CONFIRMATION_WORDS.includes(normalizeText(text)), mismatchMessage),
  });
}
