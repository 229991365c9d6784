import { fitTitle } from './titleLayout';

it('keeps the font size of a title whose words fit', () => {
  expect(fitTitle('Calculus Drills', 98, 15)).toEqual({ text: 'Calculus Drills', fontSize: 15 });
});

it('shrinks a title until its longest word fits', () => {
  expect(fitTitle('Reading Comprehension', 98, 15)).toEqual({
    text: 'Reading Comprehension',
    fontSize: 12,
  });
});

it('truncates a word that does not fit at the smallest size', () => {
  expect(fitTitle('Electromagnetism II', 76, 15)).toEqual({ text: 'Electroma… II', fontSize: 11 });
});

it('lets a Japanese title wrap at full size', () => {
  expect(fitTitle('システム英単語ベーシック改訂版', 76, 15).fontSize).toBe(15);
});

it('joins the last two characters of a Japanese title', () => {
  expect(fitTitle('システム英単語', 90, 15).text).toBe('システム英単\u2060語');
});
