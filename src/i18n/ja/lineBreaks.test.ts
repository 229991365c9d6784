import { createLocale } from '..';

const { t } = createLocale({ language: 'ja', isDayFirst: false, uses24HourClock: true });

const showWordJoiners = text => text.replaceAll('\u2060', '+');

it('joins a formatted number to its unit', () => {
  const text = t('books.units.pages.count', { count: 1200 });

  expect(showWordJoiners(text)).toBe('1,200+ペ+ー+ジ');
});

it('joins only the ending of each sentence', () => {
  const text = t('books.editor.deleteDialog.message');

  expect(showWordJoiners(text)).toBe(
    '進捗、ノルマ、表紙が消えま+す+。記録した勉強時間は残りま+す+。',
  );
});
