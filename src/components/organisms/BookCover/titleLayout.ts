import { sumBy } from '../../../domain/collections/aggregate';
import { clampNumber } from '../../../domain/input/numberInput';
import { preventLineBreaks } from '../../../i18n/ja/lineBreaks';

const MIN_FONT_SIZE = 11;
const ELLIPSIS = '…';
/** Japanese has no spaces, and may wrap between any two characters. */
const WORD = /[^\s\u3000-\u9FFF\uFF00-\uFFEF]+/g;
/** Joined, so that the last line has more than one character. */
const JAPANESE_ENDING = /[\u3000-\u9FFF]{2}$/;

/** Upper estimates of the cover font's character widths, in em. */
const CHARACTER_WIDTHS = [
  { pattern: /[ijlI.,:;!']/, widthEm: 0.3 },
  { pattern: /[frt-]/, widthEm: 0.44 },
  { pattern: /[a-ln-vx-z\d]/, widthEm: 0.63 },
  { pattern: /[A-LN-VX-Z]/, widthEm: 0.74 },
];

function estimateWidthEm(word: string): number {
  return sumBy(
    word,
    character => CHARACTER_WIDTHS.find(({ pattern }) => pattern.test(character))?.widthEm ?? 1,
  );
}

function truncateWord(word: string, maxWidthEm: number): string {
  if (estimateWidthEm(word) <= maxWidthEm) {
    return word;
  }
  const characters = [...word];
  while (characters.length > 1 && estimateWidthEm(characters.join('') + ELLIPSIS) > maxWidthEm) {
    characters.pop();
  }
  return characters.join('') + ELLIPSIS;
}

/** Shrinks `title` until its longest word fits `width`, and truncates a word that still does not. */
export function fitTitle(title: string, width: number, maxFontSize: number) {
  const longestEm = Math.max(1, ...(title.match(WORD) ?? []).map(estimateWidthEm));
  const fontSize = clampNumber(Math.floor(width / longestEm), MIN_FONT_SIZE, maxFontSize);
  const text = title.replace(WORD, word => truncateWord(word, width / fontSize));
  return { fontSize, text: text.replace(JAPANESE_ENDING, preventLineBreaks) };
}
