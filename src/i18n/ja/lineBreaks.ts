// Japanese text can break between almost any two characters. A word joiner has no width, and
// prevents the break at its position.
const WORD_JOINER = '\u2060';

const PLACEHOLDER_OR_CHARACTER = /\{\{.+?\}\}|./g;
const SENTENCE_ENDING = /(ください|ました|でした|ません|ます|です)。/g;

/** Keeps a short `message`, such as a number with its unit, on one line. */
export function preventLineBreaks(message: string): string {
  return (message.match(PLACEHOLDER_OR_CHARACTER) ?? []).join(WORD_JOINER);
}

/** Returns a copy of `messages` in which no sentence can leave only `す。` on its last line. */
export function joinSentenceEndings<Messages>(messages: Messages): Messages {
  return JSON.parse(JSON.stringify(messages).replace(SENTENCE_ENDING, preventLineBreaks));
}
