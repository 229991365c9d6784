import { buildRecordLists, TODAY } from '../../../test/builders';
import { getYearRange, listDates } from '../dates/dateRange';
import { getHeatmapRange, listHeatmapWeeks } from './heatmap';

it.each([
  ['at least 18 weeks', TODAY, '2026-09-07'],
  ['every week since the first record', '2026-07-15', '2026-07-13'],
  ['at most 52 weeks', '2020-01-01', '2026-01-12'],
])('covers %s for All', (_description, firstRecordDate, expectedStartDate) => {
  const range = { startDate: firstRecordDate, endDate: TODAY };

  expect(getHeatmapRange({ kind: 'all', range }, TODAY, 1)).toEqual({
    startDate: expectedStartDate,
    endDate: '2027-01-10',
  });
});

it('lists each date of a leap year once', () => {
  const range = getYearRange('2028-01-01');
  const days = listHeatmapWeeks({}, range, 0).flatMap(week => week.days);

  expect(days.map(day => day.date)).toEqual(listDates(range));
});

it('cuts the first week at the start of the year', () => {
  const records = buildRecordLists([{ date: '2026-12-31' }, { date: '2027-01-01', minutes: 45 }]);

  expect(listHeatmapWeeks(records, getYearRange(TODAY), 1)[0]).toMatchObject({
    range: { startDate: '2027-01-01', endDate: '2027-01-03' },
    firstDayIndex: 4,
    totalMinutes: 45,
  });
});
