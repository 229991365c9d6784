import { buildRecordLists, ENGLISH, MATH, TODAY, YESTERDAY } from '../../../test/builders';
import { buildBook } from '../../../test/builders/books';
import { EMPTY_HISTORY_FILTER, listHistoryDays } from './history';

const listDays = (overridesList, filter = {}) =>
  listHistoryDays(
    { records: buildRecordLists(overridesList), subjects: [MATH, ENGLISH], books: [buildBook()] },
    { ...EMPTY_HISTORY_FILTER, ...filter },
  );

it('lists days newest first, whatever the order of entry', () => {
  const days = listDays([{ date: YESTERDAY }, { date: '2026-12-31' }, { date: TODAY }]);

  expect(days.map(day => day.date)).toEqual([TODAY, YESTERDAY, '2026-12-31']);
});

it("lists a day's records latest first", () => {
  const [day] = listDays([
    { startAt: `${TODAY}T20:00`, minutes: 20 },
    { startAt: `${TODAY}T07:00`, minutes: 7 },
    { startAt: `${TODAY}T22:00`, minutes: 22 },
  ]);

  expect(day.records.map(record => record.minutes)).toEqual([22, 20, 7]);
});

it.each([
  [' VECTORS ', 'Vectors in space'],
  ['space\u3000vectors', 'Vectors in space'],
  ['ｐ．１２', 'p.12'],
  ['ﾍﾞｸﾄﾙ', '空間ベクトル'],
  ['べくとる', '空間ベクトル'],
  ['resume', 'Résumé'],
  ["Ohm's", 'Ohm’s law'],
  ['(x+', 'f(x+1)'],
])('matches the query %j with the note %j only', (query, note) => {
  expect(listDays([{ note }, { note: 'Limits' }], { query })).toMatchObject([
    { records: [{ note }] },
  ]);
});

it.each([
  ['english', 'english-record'],
  ['drills', 'book-record'],
  ['math limits', 'book-record'],
])('matches the query %j with the subject or the book of %s', (query, id) => {
  const records = [
    { id: 'english-record', subjectId: ENGLISH.id, note: 'Limits' },
    { id: 'book-record', bookId: 'calculus', note: 'Limits' },
  ];

  expect(listDays(records, { query })).toMatchObject([{ records: [{ id }] }]);
});

it.each(['\n', '\r\n', '\u2028'])(
  'finds the note that follows one with the line break %j',
  lineBreak => {
    const multilineNote = `Limits${lineBreak}Series`;
    const records = [{ note: multilineNote }, { note: 'Vectors' }, { note: multilineNote }];

    expect(listDays(records, { query: 'vectors' })).toMatchObject([
      { records: [{ note: 'Vectors' }] },
    ]);
  },
);

it('matches words on different lines of one note', () => {
  expect(listDays([{ note: 'Limits\nSeries' }], { query: 'series limits' })).toHaveLength(1);
});

it('does not match words that are in different notes', () => {
  expect(listDays([{ note: 'Limits' }, { note: 'Series' }], { query: 'series limits' })).toEqual(
    [],
  );
});

it('lists matching records newest first', () => {
  const days = listDays(
    [
      { date: TODAY, startAt: `${TODAY}T20:00`, minutes: 20 },
      { date: '2026-12-31', minutes: 31 },
      { date: YESTERDAY, minutes: 45 },
      { date: TODAY, startAt: `${TODAY}T22:00`, minutes: 22 },
    ],
    { query: 'math' },
  );

  expect(days.map(day => day.records.map(record => record.minutes))).toEqual([
    [22, 20],
    [45],
    [31],
  ]);
});

it('distinguishes a voiced kana from the unvoiced one', () => {
  expect(listDays([{ note: 'ガス' }], { query: 'か' })).toEqual([]);
});

it('totals only the matching records of a day', () => {
  const [day] = listDays([{ minutes: 45 }, { subjectId: 'english' }], { subjectId: 'math' });

  expect(day.totalMinutes).toBe(45);
});
