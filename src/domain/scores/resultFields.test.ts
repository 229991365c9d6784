import { listVisibleFields } from './resultFields';

it.each([
  ['regular', false, ['score', 'maxScore', 'targetScore', 'classAverage', 'deviation', 'rank']],
  ['pastPaper', false, ['score', 'maxScore', 'targetScore']],
  ['regular', true, ['maxScore', 'targetScore']],
  ['mock', true, ['maxScore', 'targetScore', 'targetDeviation']],
])('gives the type %s, with isFutureTest %p, the fields %j', (type, isFutureTest, expected) => {
  expect(listVisibleFields(type, isFutureTest, {})).toEqual(expected);
});

it('adds a field that holds a value', () => {
  expect(listVisibleFields('pastPaper', false, { deviation: '', rank: '12' })).toEqual([
    'score',
    'maxScore',
    'targetScore',
    'rank',
  ]);
});

it('keeps the score of a future test whose rank requires one', () => {
  expect(listVisibleFields('regular', true, { rank: '12' })).toContain('score');
});
