import { getComparisonRange, getPeriodRange } from './period';

it.each([
  ['week', '2027-01-06', '2026-12-28', '2026-12-30'],
  ['month', '2027-01-08', '2026-12-01', '2026-12-08'],
  ['month', '2027-03-30', '2027-02-01', '2027-02-28'],
  ['year', '2028-02-29', '2027-01-01', '2027-02-28'],
  ['year', '2028-03-01', '2027-01-01', '2027-03-01'],
])('compares the %s in progress on %s with %s to %s', (kind, today, startDate, endDate) => {
  const range = getPeriodRange(kind, today, 1);

  expect(getComparisonRange({ kind, range }, today)).toEqual({ startDate, endDate });
});

it('compares a finished February with the whole of January', () => {
  const range = getPeriodRange('month', '2027-02-10', 1);

  expect(getComparisonRange({ kind: 'month', range }, '2027-03-01')).toEqual({
    startDate: '2027-01-01',
    endDate: '2027-01-31',
  });
});
